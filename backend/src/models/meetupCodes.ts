import type { Meetup, MeetupCode } from '@carrel/common/entities/meetup';
import { getCheckInWindow } from '@carrel/common/rules/meetups';
import type { Transaction } from 'firebase-admin/firestore';
import { generateSixDigitCode } from '../utils/generateSixDigitCode';
import { getCollection } from './database';

export const getMeetupCodes = () => getCollection<MeetupCode>('meetupCodes');

export function getCodeReference(meetupId: string, userId: string) {
  return getMeetupCodes().doc(`${meetupId}_${userId}`);
}

function generateCode(excludedCode: string | undefined): string {
  const code = generateSixDigitCode();
  return code === excludedCode ? generateCode(excludedCode) : code;
}

/** The two codes differ, so a member's own code never checks them in. */
export function createCodes(transaction: Transaction, meetup: Meetup): void {
  let previousCode: string | undefined;
  for (const userId of meetup.memberIds) {
    const code = generateCode(previousCode);
    previousCode = code;
    transaction.create(getCodeReference(meetup.id, userId), {
      meetupId: meetup.id,
      userId,
      code,
      wrongGuessCount: 0,
      expiresAt: getCheckInWindow(meetup.startsAt).closesAt,
    });
  }
}

export function deleteCodes(transaction: Transaction, meetup: Meetup): void {
  for (const userId of meetup.memberIds) transaction.delete(getCodeReference(meetup.id, userId));
}
