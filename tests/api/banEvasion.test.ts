import { handleDeletedAuthUser } from '@carrel/backend/models/deletion';
import { findUser } from '@carrel/backend/models/users';
import { createAccount } from '@carrel/backend/models/accounts';
import { decideReportEndpoint } from '@carrel/common/api/moderation';
import { DAY_MS } from '@carrel/common/duration';
import { PURGE_DELAY_DAYS } from '@carrel/common/limits';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { buildNewAccount, createAuthUser, createMember, type Member } from '../support/members';
import { BAN, createCase, createModerator, DISMISSAL } from '../support/moderation';
import { walkDatabase } from '../support/walkDatabase';

const SIGN_UP_REFUSED = { code: 'sign_up_refused' };

/** Deletes the record as a client can, then runs what the Auth trigger would run. */
async function deleteAuthRecord({ userId }: Member) {
  await getAuth().deleteUser(userId);
  await handleDeletedAuthUser(backend.getContext(), userId);
}

async function runPurge() {
  backend.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
  await backend.runSchedule();
}

async function decideReport(reportId: string, decision: typeof BAN | typeof DISMISSAL) {
  await (await createModerator()).call(decideReportEndpoint, { reportId, decision });
}

describe('after a person deletes their own Auth record', () => {
  test('the purge leaves no document about them', async () => {
    const member = await createMember();
    await deleteAuthRecord(member);
    await runPurge();
    expect((await walkDatabase()).filter(({ text }) => text.includes(member.userId))).toEqual([]);
  });

  test('a ban before the purge still bans their address', async () => {
    const { target, reportId } = await createCase();
    await deleteAuthRecord(target);
    await decideReport(reportId, BAN);
    await runPurge();
    await expect(createMember({ email: target.email })).rejects.toMatchObject(SIGN_UP_REFUSED);
  });

  test('a ban after the purge still bans their address', async () => {
    const { target, reportId } = await createCase();
    await deleteAuthRecord(target);
    await runPurge();
    await decideReport(reportId, BAN);
    await backend.runSchedule();
    await expect(createMember({ email: target.email })).rejects.toMatchObject(SIGN_UP_REFUSED);
  });

  test('their address cannot sign up before the purge', async () => {
    const member = await createMember();
    await deleteAuthRecord(member);
    await expect(createMember({ email: member.email })).rejects.toMatchObject(SIGN_UP_REFUSED);
  });

  test('their address cannot sign up while a report is open', async () => {
    const { target } = await createCase();
    await deleteAuthRecord(target);
    await runPurge();
    await expect(createMember({ email: target.email })).rejects.toMatchObject(SIGN_UP_REFUSED);
  });

  test('their address can sign up after the purge and a dismissal', async () => {
    const { target, reportId } = await createCase();
    await deleteAuthRecord(target);
    await runPurge();
    await decideReport(reportId, DISMISSAL);
    await backend.runSchedule();
    const { userId } = await createMember({ email: target.email });
    expect(await findUser(userId)).toMatchObject({ status: 'active' });
  });
});

test('changing the sign-in address before a ban does not release the first address', async () => {
  const { target, reportId } = await createCase();
  await getAuth().updateUser(target.userId, { email: `${randomUUID()}@example.com` });
  await decideReport(reportId, BAN);
  await expect(createMember({ email: target.email })).rejects.toMatchObject(SIGN_UP_REFUSED);
});

test('an account whose Auth record is deleted during its creation is purged', async () => {
  const authUser = await createAuthUser();
  await getAuth().deleteUser(authUser.userId);
  await createAccount(backend.getContext(), authUser, buildNewAccount());
  await runPurge();
  expect(await findUser(authUser.userId)).toBeUndefined();
});
