import type { Query } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import { registerCleanup } from '../runner/shutdown';
import type { PersonClient } from './personClient';

const RESPONSE_DELAY_MS = 1200;

export interface Population {
  people: PersonClient[];
  getPerson: (userId: string) => PersonClient;
  /** Undefined for a developer's login and for anyone who signed up. */
  findSimulatedPerson: (userId: string) => PersonClient | undefined;
}

/** One product area's sample data and simulated behaviour. */
export interface Scenario {
  /** Runs once, on an empty database, after the scenarios before it. */
  seed?: (population: Population) => Promise<void>;
  /** Runs at every start, to make the simulated people respond. */
  simulate?: (population: Population) => void;
}

/** Calls `respond`, after a human-like delay, with the latest state of each changed document. */
export function respondToChanges<Entity>(
  query: Query<Entity>,
  respond: (entity: Entity) => Promise<unknown>,
): void {
  const unsubscribe = query.onSnapshot((snapshot) => {
    for (const { type, doc: document } of snapshot.docChanges()) {
      if (type === 'removed') continue;
      sleep(RESPONSE_DELAY_MS)
        .then(() => document.ref.get())
        .then(
          (latest) => latest.updateTime?.isEqual(document.updateTime) && respond(document.data()),
        )
        .catch((error: unknown) =>
          console.error(`Simulated response to ${document.ref.path} failed: ${String(error)}`),
        );
    }
  });
  registerCleanup(unsubscribe);
}
