import { findUser } from '@carrel/backend/models/users';
import {
  listModeratorsEndpoint,
  listReportsEndpoint,
  setModeratorEndpoint,
} from '@carrel/common/api/moderation';
import { getAuth } from 'firebase-admin/auth';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';
import { backend, ROUTES } from '../support/backend';
import { createMember, getBirthYear, type Member } from '../support/members';
import { createModerator, listAuditActions } from '../support/moderation';

const FORBIDDEN = { code: 'forbidden' };

const MODERATION_ENDPOINTS = ROUTES.flatMap(({ endpoint }) => endpoint ?? []).filter(({ path }) =>
  path.startsWith('/moderation/'),
);

async function getRoleAndClaim({ userId }: Member) {
  const { customClaims } = await getAuth().getUser(userId);
  return { role: (await findUser(userId))?.role, hasClaim: customClaims?.moderator === true };
}

async function setModerator({ userId }: Member, isModerator: boolean) {
  await (await createModerator()).call(setModeratorEndpoint, { userId, isModerator });
}

test.each(MODERATION_ENDPOINTS)('$path refuses an ordinary member', async (endpoint) => {
  const member = await createMember();
  await expect(member.call(endpoint, {})).rejects.toMatchObject(FORBIDDEN);
});

describe('granting', () => {
  test('sets the role and the claim', async () => {
    const member = await createMember();
    await setModerator(member, true);
    expect(await getRoleAndClaim(member)).toEqual({ role: 'moderator', hasClaim: true });
  });

  test('adds the person to the list of moderators', async () => {
    const [moderator, member] = await Promise.all([createModerator(), createMember()]);
    await setModerator(member, true);
    const { moderators } = await moderator.call(listModeratorsEndpoint, {});
    expect(moderators.map(({ userId }) => userId)).toContain(member.userId);
  });

  test('gives no access to a token without the claim', async () => {
    const member = await createMember();
    await setModerator(member, true);
    await expect(member.call(listReportsEndpoint, {})).rejects.toMatchObject(FORBIDDEN);
  });

  test('refuses a minor', async () => {
    const minor = await createMember({ birthYear: getBirthYear(15) });
    await expect(setModerator(minor, true)).rejects.toMatchObject({ code: 'person_unavailable' });
  });
});

describe('withdrawing', () => {
  test('restores the member role and removes the claim', async () => {
    const moderator = await createModerator({ role: 'mentor' });
    await setModerator(moderator, false);
    expect(await getRoleAndClaim(moderator)).toEqual({ role: 'mentor', hasClaim: false });
  });

  test('refuses a token that still has the claim', async () => {
    const moderator = await createModerator();
    await setModerator(moderator, false);
    await expect(moderator.call(listReportsEndpoint, {})).rejects.toMatchObject(FORBIDDEN);
  });

  test("refuses the moderator's own role", async () => {
    const { userId, call } = await createModerator();
    await expect(call(setModeratorEndpoint, { userId, isModerator: false })).rejects.toMatchObject(
      FORBIDDEN,
    );
  });
});

test('each change of the role is logged once', async () => {
  const member = await createMember();
  for (const isModerator of [true, true, false]) await setModerator(member, isModerator);
  expect(await listAuditActions(member)).toEqual(['grantModerator', 'withdrawModerator']);
});

describe("the operator's command", () => {
  // The child process inherits the emulator addresses from this one.
  function runGrantCommand(email: string) {
    return promisify(execFile)('npm', ['run', '--silent', 'grant-moderator', '--', email], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, GOOGLE_CLOUD_PROJECT: backend.projectId },
    });
  }

  test('sets the role and the claim', async () => {
    const member = await createMember();
    await runGrantCommand(member.email);
    expect(await getRoleAndClaim(member)).toEqual({ role: 'moderator', hasClaim: true });
  });

  test('fails with a message for an unknown address', async () => {
    await expect(runGrantCommand('nobody@example.com')).rejects.toMatchObject({
      stderr: expect.stringContaining('has no account with email "nobody@example.com"'),
    });
  });
});
