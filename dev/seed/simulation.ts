import { getCollection, readDocument } from '@carrel/backend/models/database';
import type { StackAddresses } from '../addresses';
import { SEED_PEOPLE } from './people';
import { createPersonClient } from './personClient';
import type { Population } from './scenario';
import { accountsScenario } from './scenarios/accounts';
import { callsScenario } from './scenarios/calls';
import { chatScenario } from './scenarios/chat';
import { mapScenario } from './scenarios/map';
import { meetupsScenario } from './scenarios/meetups';
import { moderationScenario } from './scenarios/moderation';
import { officeHoursScenario } from './scenarios/officeHours';
import { openingsScenario } from './scenarios/openings';
import { progressScenario } from './scenarios/progress';

const SCENARIOS = [
  accountsScenario,
  chatScenario,
  moderationScenario,
  mapScenario,
  callsScenario,
  meetupsScenario,
  officeHoursScenario,
  openingsScenario,
  progressScenario,
];

function createPopulation(addresses: StackAddresses): Population {
  const people = SEED_PEOPLE.map((person) => createPersonClient(addresses, person));
  return {
    people,
    getPerson(userId) {
      const person = people.find((candidate) => candidate.userId === userId);
      if (!person) throw new Error(`No seeded person has userId "${userId}".`);
      return person;
    },
    findSimulatedPerson: (userId) =>
      people.find((person) => person.userId === userId && person.isSimulated),
  };
}

export async function startSimulation(addresses: StackAddresses): Promise<void> {
  const population = createPopulation(addresses);
  const marker = getCollection<{ isComplete: boolean }>('dev').doc('seed');
  const seedState = await readDocument(marker);
  if (seedState?.isComplete === false) {
    throw new Error(
      `Seeding was interrupted. Delete .local/${addresses.projectId} and start again.`,
    );
  }
  if (!seedState) {
    console.log(`Seeding ${population.people.length} people…`);
    await marker.set({ isComplete: false });
    for (const scenario of SCENARIOS) await scenario.seed?.(population);
    await marker.set({ isComplete: true });
  }
  for (const scenario of SCENARIOS) scenario.simulate?.(population);
}
