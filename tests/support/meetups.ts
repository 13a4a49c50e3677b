import { readDocument } from '@carrel/backend/models/database';
import { getCodeReference } from '@carrel/backend/models/meetupCodes';
import { getMeetups } from '@carrel/backend/models/meetups';
import {
  acceptMeetupEndpoint,
  checkInEndpoint,
  proposeMeetupEndpoint,
} from '@carrel/common/api/meetups';
import type { Meetup, MeetupCode } from '@carrel/common/entities/meetup';
import { buildUpcomingProposal } from '../../dev/seed/upcomingProposal';
import { backend } from './backend';
import { createRevealedChat, type Chat } from './chats';
import { VERIFIED, type Member, type MemberOptions } from './members';

/** A revealed connection of two verified adults. */
export function createEligibleChat(
  aliceOptions: MemberOptions = {},
  bobOptions: MemberOptions = {},
) {
  return createRevealedChat(
    { profile: VERIFIED, ...aliceOptions },
    { profile: VERIFIED, ...bobOptions },
  );
}

export function sendProposal(proposer: Member, connectionId: string, leadTimeMs?: number) {
  const proposal = buildUpcomingProposal(connectionId, backend.getTime(), leadTimeMs);
  return proposer.call(proposeMeetupEndpoint, proposal);
}

export async function getMeetup(meetupId: string) {
  return (await readDocument(getMeetups().doc(meetupId))) as Meetup;
}

async function getCode(meetupId: string, { userId }: Member) {
  return ((await readDocument(getCodeReference(meetupId, userId))) as MeetupCode).code;
}

/** `alice` proposes. By default the meetup starts so soon that check-in is open. */
export async function createProposedMeetup(options: { chat?: Chat; leadTimeMs?: number } = {}) {
  const chat = options.chat ?? (await createEligibleChat());
  const { meetupId } = await sendProposal(chat.alice, chat.connectionId, options.leadTimeMs);
  return { ...chat, meetupId };
}

export async function createAcceptedMeetup(options?: Parameters<typeof createProposedMeetup>[0]) {
  const meetup = await createProposedMeetup(options);
  const { alice, bob, meetupId } = meetup;
  await bob.call(acceptMeetupEndpoint, { meetupId });
  return {
    ...meetup,
    aliceCode: await getCode(meetupId, alice),
    bobCode: await getCode(meetupId, bob),
  };
}

export async function createCheckedInMeetup(options?: Parameters<typeof createProposedMeetup>[0]) {
  const meetup = await createAcceptedMeetup(options);
  const { alice, bob, meetupId, aliceCode, bobCode } = meetup;
  await alice.call(checkInEndpoint, { meetupId, code: bobCode });
  await bob.call(checkInEndpoint, { meetupId, code: aliceCode });
  return meetup;
}
