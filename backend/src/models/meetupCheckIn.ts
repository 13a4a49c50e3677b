import { ApiError } from '@carrel/common/api/endpoint';
import { getCheckInFlagName, type Meetup } from '@carrel/common/entities/meetup';
import type { Profile } from '@carrel/common/entities/profile';
import { isCheckInOpen, MAX_WRONG_GUESS_COUNT } from '@carrel/common/rules/meetups';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { areSecretsEqual } from '../utils/keyedHash';
import { readDocument } from './database';
import { getCodeReference } from './meetupCodes';
import { getEligiblePair } from './meetupEligibility';
import { addMeetupMessage, getMeetups, getOwnMeetup } from './meetups';

interface Guess {
  meetupId: string;
  code: string;
}

/** Returns whether `code` is the partner's, and counts the guess if it is not. */
async function verifyGuess(
  transaction: Transaction,
  userId: string,
  partnerId: string,
  { meetupId, code }: Guess,
): Promise<boolean> {
  const ownReference = getCodeReference(meetupId, userId);
  const [ownCode, partnerCode] = await Promise.all([
    readDocument(ownReference, transaction),
    readDocument(getCodeReference(meetupId, partnerId), transaction),
  ]);
  if (!ownCode || !partnerCode) throw new ApiError('check_in_closed');
  if (ownCode.wrongGuessCount >= MAX_WRONG_GUESS_COUNT) throw new ApiError('check_in_locked');
  if (code === ownCode.code) throw new ApiError('check_in_own_code');
  if (areSecretsEqual(code, partnerCode.code)) return true;
  transaction.update(ownReference, { wrongGuessCount: ownCode.wrongGuessCount + 1 });
  return false;
}

function recordCheckIn(transaction: Transaction, before: Meetup, userId: string): Meetup {
  const after = { ...before, [getCheckInFlagName(before, userId)]: true, reminderDueAt: null };
  if (after.checkedInA && after.checkedInB) {
    after.state = 'checkedIn';
    addMeetupMessage(transaction, after, userId, 'meetupCheckedIn');
  }
  transaction.set(getMeetups().doc(after.id), after);
  return after;
}

export async function checkInMember(context: BackendContext, member: Profile, guess: Guess) {
  const { now } = context;
  const { userId } = member;
  const isCorrect = await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const meetup = await getOwnMeetup(userId, guess.meetupId, transaction);
    if (meetup[getCheckInFlagName(meetup, userId)]) return true;
    if (!isCheckInOpen(meetup.startsAt, now)) throw new ApiError('check_in_closed');
    if (meetup.state !== 'accepted') throw new ApiError('request_closed');
    const { partner } = await getEligiblePair(member, meetup.connectionId, [now], transaction);
    if (!(await verifyGuess(transaction, userId, partner.userId, guess))) return false;
    const { state, memberIds } = recordCheckIn(transaction, meetup, userId);
    if (state === 'checkedIn') recordEvent('meetupCheckedIn', { meetupId: meetup.id, memberIds });
    return true;
  });
  // Throwing inside the transaction would roll back `wrongGuessCount`.
  if (!isCorrect) throw new ApiError('check_in_wrong_code');
}
