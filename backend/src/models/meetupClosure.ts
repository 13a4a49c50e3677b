import { ApiError } from '@carrel/common/api/endpoint';
import type { Meetup } from '@carrel/common/entities/meetup';
import type { Profile } from '@carrel/common/entities/profile';
import { isAdult } from '@carrel/common/rules/age';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { findConnection } from './connections';
import { readDocument, readQuery, runTransaction } from './database';
import { deleteCodes } from './meetupCodes';
import { addMeetupMessage, getMeetups, getOwnMeetup, queryOpenMeetups } from './meetups';
import { findProfiles } from './profiles';

type FinalState = 'declined' | 'cancelled' | 'completed';

interface Transition {
  fromStates: Meetup['state'][];
  /** The code of both the system message and the notice. */
  announcement?: 'meetupDeclined' | 'meetupCancelled';
}

const TRANSITIONS: Record<FinalState, Transition> = {
  declined: { fromStates: ['proposed'], announcement: 'meetupDeclined' },
  cancelled: { fromStates: ['proposed', 'accepted'], announcement: 'meetupCancelled' },
  completed: { fromStates: ['checkedIn'] },
};

function writeFinalState(transaction: Transaction, meetup: Meetup, state: FinalState): void {
  transaction.update(getMeetups().doc(meetup.id), { state, closesAt: null, reminderDueAt: null });
  deleteCodes(transaction, meetup);
}

/** Declines, cancels or completes a meetup on behalf of `userId`. */
export async function closeMeetup(
  context: BackendContext,
  userId: string,
  meetupId: string,
  state: FinalState,
): Promise<void> {
  const { fromStates, announcement } = TRANSITIONS[state];
  const connectionId = await runTransaction(async (transaction) => {
    const meetup = await getOwnMeetup(userId, meetupId, transaction);
    if (state === 'declined' && meetup.proposerId === userId) throw new ApiError('forbidden');
    if (meetup.state === state) return null;
    if (!fromStates.includes(meetup.state)) throw new ApiError('request_closed');
    writeFinalState(transaction, meetup, state);
    if (announcement) addMeetupMessage(transaction, meetup, userId, announcement);
    return meetup.connectionId;
  });
  if (!connectionId || !announcement) return;
  const connection = await findConnection(connectionId);
  if (!connection) return;
  await context.emitEvent('partnerActed', { connection, actorId: userId, kind: announcement });
}

/** Closes an open meetup without a message or a notice, if `shouldClose` holds in the transaction. */
export function closeMeetupSilently(
  meetupId: string,
  shouldClose: (meetup: Meetup) => boolean = () => true,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const meetup = await readDocument(getMeetups().doc(meetupId), transaction);
    if (!meetup?.closesAt || !shouldClose(meetup)) return;
    writeFinalState(transaction, meetup, meetup.state === 'checkedIn' ? 'completed' : 'cancelled');
  });
}

export async function closeConnectionMeetups(connectionId: string): Promise<void> {
  const meetups = await readQuery(queryOpenMeetups().where('connectionId', '==', connectionId));
  await Promise.all(meetups.map(({ id }) => closeMeetupSilently(id)));
}

/** Cancels the member's meetups that are not yet checked in and whose members match `shouldCancel`. */
async function cancelPlannedMeetups(
  context: BackendContext,
  userId: string,
  shouldCancel: (members: Profile[]) => boolean,
) {
  const meetups = await readQuery(queryOpenMeetups().where('memberIds', 'array-contains', userId));
  for (const { id, state, memberIds } of meetups) {
    if (state !== 'checkedIn' && shouldCancel(await findProfiles(memberIds)))
      await closeMeetup(context, userId, id, 'cancelled');
  }
}

export function cancelMixedAgeMeetups(context: BackendContext, userId: string) {
  return cancelPlannedMeetups(
    context,
    userId,
    (members) => members.filter((member) => isAdult(member, context.now)).length === 1,
  );
}

export function cancelUnverifiedMeetups(context: BackendContext, userId: string) {
  return cancelPlannedMeetups(context, userId, (members) =>
    members.some((member) => member.verificationMethod === null),
  );
}
