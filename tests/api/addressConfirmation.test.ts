import {
  addressStatusEndpoint,
  sendAddressConfirmationEndpoint,
} from '@carrel/common/api/accounts';
import { HOUR_MS } from '@carrel/common/duration';
import { getAuth } from 'firebase-admin/auth';
import { expect, test } from 'vitest';
import { backend } from '../support/backend';
import { connectMembers } from '../support/chats';
import { createMember, getProfile, type Member } from '../support/members';

const UNCONFIRMED = { isAddressConfirmed: false };

async function listMailTexts({ email }: Member) {
  await backend.runDueJobs();
  return backend.sentMail.filter(({ to }) => to === email).map(({ text }) => text);
}

async function runCreationTrigger(member: Member) {
  const event = { userId: member.userId, before: undefined, after: await getProfile(member) };
  await backend.getContext().emitEvent('profileWritten', event);
}

async function makeDigestDue(recipient: Member) {
  await connectMembers(await createMember(), recipient);
  backend.advanceTime(2 * HOUR_MS);
  await backend.runSchedule();
}

test('an unconfirmed address receives no digest', async () => {
  const member = await createMember(UNCONFIRMED);
  await makeDigestDue(member);
  expect(await listMailTexts(member)).toEqual([]);
});

test('an address receives digests once it is confirmed', async () => {
  const member = await createMember(UNCONFIRMED);
  await getAuth().updateUser(member.userId, { emailVerified: true });
  await makeDigestDue(member);
  expect(await listMailTexts(member)).toEqual([expect.stringContaining('wants to connect')]);
});

test('sign-up mails a confirmation link to an unconfirmed address', async () => {
  const member = await createMember(UNCONFIRMED);
  await runCreationTrigger(member);
  expect(await listMailTexts(member)).toEqual([expect.stringContaining('mode=verifyEmail')]);
});

test('sign-up mails nothing to an address that its provider has confirmed', async () => {
  const member = await createMember();
  await runCreationTrigger(member);
  expect(await listMailTexts(member)).toEqual([]);
});

test('a member can request the link again', async () => {
  const member = await createMember(UNCONFIRMED);
  await member.call(sendAddressConfirmationEndpoint, {});
  expect(await listMailTexts(member)).toEqual([expect.stringContaining('mode=verifyEmail')]);
});

test('a mailbox receives at most three links a day, across accounts and +tags', async () => {
  backend.setTime(new Date(backend.getTime().setUTCHours(12)));
  const first = await createMember({ ...UNCONFIRMED, email: 'stranger+1@example.com' });
  const second = await createMember({ ...UNCONFIRMED, email: 'stranger+2@example.com' });
  for (let count = 0; count < 3; count++) await first.call(sendAddressConfirmationEndpoint, {});
  await expect(second.call(sendAddressConfirmationEndpoint, {})).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test.each([true, false])('the status reports isConfirmed: %s', async (isConfirmed) => {
  const member = await createMember({ isAddressConfirmed: isConfirmed });
  expect(await member.call(addressStatusEndpoint, {})).toEqual({ isConfirmed });
});
