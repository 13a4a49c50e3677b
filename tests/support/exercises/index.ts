import { requestRevealEndpoint } from '@carrel/common/api/reveal';
import { backend } from '../backend';
import { createChat } from '../chats';
import { createMember, VERIFIED, type MemberOptions } from '../members';
import { exerciseAccounts } from './accounts';
import { exerciseCalls } from './calls';
import { exerciseCoach } from './coach';
import { exerciseConnections, exerciseRevealRequest } from './connections';
import { exerciseMap } from './map';
import { exerciseMeetups } from './meetups';
import { exerciseModeration } from './moderation';
import { exerciseOfficeHours } from './officeHours';
import { exerciseOpenings } from './openings';
import type { Participants } from './participants';
import { exerciseProgress } from './progress';
import { exerciseTranslation } from './translation';

const ANONYMOUS_EXERCISES = [
  exerciseConnections,
  exerciseTranslation,
  exerciseCalls,
  exerciseOfficeHours,
  exerciseOpenings,
  exerciseMap,
  exerciseCoach,
  exerciseProgress,
  exerciseModeration,
  exerciseAccounts,
  exerciseRevealRequest,
];

export async function createParticipants(
  studentOptions: MemberOptions = {},
): Promise<Participants> {
  const { alice, bob, connectionId } = await createChat(
    { ...studentOptions, profile: VERIFIED },
    { role: 'professor', profile: VERIFIED },
  );
  return {
    student: alice,
    professor: bob,
    moderator: await createMember({ isModerator: true }),
    connectionId,
  };
}

export async function exerciseBeforeReveal(participants: Participants) {
  for (const runExercise of ANONYMOUS_EXERCISES) await runExercise(participants);
}

/** Calls every endpoint, and leaves every kind of document behind. */
export async function exerciseEveryEndpoint(participants: Participants) {
  await exerciseBeforeReveal(participants);
  await participants.student.call(requestRevealEndpoint, {
    connectionId: participants.connectionId,
  });
  await exerciseMeetups(participants);
  await backend.runDueJobs();
}
