import { recordBan } from '@carrel/backend/models/bans';
import { readQuery, runTransaction } from '@carrel/backend/models/database';
import { getNotices } from '@carrel/backend/models/notices';
import { findUser } from '@carrel/backend/models/users';
import { exportDataEndpoint, requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { listBlocksEndpoint } from '@carrel/common/api/blocks';
import {
  decideReportEndpoint,
  getReportEndpoint,
  liftBanEndpoint,
  listAuditLogEndpoint,
  listBansEndpoint,
  type ReportDecision,
} from '@carrel/common/api/moderation';
import { personCardEndpoint } from '@carrel/common/api/profiles';
import { getAuth } from 'firebase-admin/auth';
import { beforeEach, describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { connectMembers, getConnection, listNoticeKinds } from '../support/chats';
import { createMember, getProfile, type Member } from '../support/members';
import {
  BAN,
  createCase,
  createDecidedCase,
  createModerator,
  DISMISSAL,
  fileReport,
  listAuditActions,
  WARNING,
} from '../support/moderation';

const NOT_FOUND = { code: 'not_found' };
const SIGN_UP_REFUSED = { code: 'sign_up_refused' };

let moderator: Member;

beforeEach(async () => {
  moderator = await createModerator();
});

function decideReport(reportId: string, decision: ReportDecision) {
  return moderator.call(decideReportEndpoint, { reportId, decision });
}

function signUpWithTaggedAddress({ email }: Member) {
  return createMember({ email: email.replace('@', '+again@') });
}

describe('decisions', () => {
  test.each([
    [DISMISSAL, 'reportDismissed'],
    [WARNING, 'reportActioned'],
    [BAN, 'reportActioned'],
  ])('after %j the reporter is told %s', async (decision, expectedKind) => {
    const { reporter } = await createDecidedCase(moderator, decision);
    expect(await listNoticeKinds(reporter)).toEqual([expectedKind]);
  });

  test.each([DISMISSAL, WARNING, BAN])('$action is logged', async (decision) => {
    const { target } = await createDecidedCase(moderator, decision);
    const { items } = await moderator.call(listAuditLogEndpoint, {});
    expect(items[0]).toMatchObject({
      action: decision.action,
      moderator: { pseudonym: moderator.pseudonym },
      subject: { pseudonym: target.pseudonym },
    });
  });

  test('the target is not told of a dismissal', async () => {
    const { target } = await createDecidedCase(moderator, DISMISSAL);
    expect(await listNoticeKinds(target)).toEqual([]);
  });

  test('a repeated decision is applied once', async () => {
    const { target, reportId } = await createDecidedCase(moderator, WARNING);
    await decideReport(reportId, WARNING);
    expect(await listAuditActions(target)).toEqual(['warn']);
  });

  test('only one of two simultaneous decisions is applied', async () => {
    const { target, reportId } = await createCase();
    await Promise.allSettled([decideReport(reportId, DISMISSAL), decideReport(reportId, BAN)]);
    expect(await listAuditActions(target)).toHaveLength(1);
  });

  test('a moderator cannot decide a report about themselves', async () => {
    const reportId = await fileReport(await createMember(), moderator);
    await expect(decideReport(reportId, DISMISSAL)).rejects.toMatchObject(NOT_FOUND);
  });

  test('a moderator cannot decide a report that they filed', async () => {
    const reportId = await fileReport(moderator, await createMember());
    await expect(decideReport(reportId, BAN)).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('warnings', () => {
  test('the user document states the reason and the note', async () => {
    const { target } = await createDecidedCase(moderator, WARNING);
    expect(await findUser(target.userId)).toMatchObject({
      status: 'active',
      sanction: { kind: 'warning', reason: WARNING.reason, note: WARNING.note },
    });
  });

  test('the target gets a notice', async () => {
    const { target } = await createDecidedCase(moderator, WARNING);
    expect(await listNoticeKinds(target)).toEqual(['warned']);
  });

  test('a warning does not replace a ban', async () => {
    const { reporter, target } = await createDecidedCase(moderator, BAN);
    await decideReport(await fileReport(reporter, target), WARNING);
    expect((await findUser(target.userId))?.sanction?.kind).toBe('ban');
  });
});

describe('bans', () => {
  test('the user document states the reason and the note', async () => {
    const { target } = await createDecidedCase(moderator, BAN);
    expect(await findUser(target.userId)).toMatchObject({
      status: 'banned',
      sanction: { kind: 'ban', reason: BAN.reason, note: BAN.note },
    });
  });

  test('the status is committed with the ban, before any chat is ended', async () => {
    const member = await createMember();
    await runTransaction((transaction) =>
      recordBan(backend.getContext(), transaction, member.userId, BAN),
    );
    expect((await findUser(member.userId))?.status).toBe('banned');
    expect((await getProfile(member)).status).toBe('banned');
  });

  test('a token issued before the ban is refused', async () => {
    const { target } = await createDecidedCase(moderator, BAN);
    await expect(target.call(listBlocksEndpoint, {})).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("a ban ends the target's other chats", async () => {
    const { target, reportId } = await createCase();
    const connectionId = await connectMembers(target, await createMember());
    await decideReport(reportId, BAN);
    expect((await getConnection(connectionId)).state).toBe('ended');
  });

  test('the address cannot sign up again with a tag', async () => {
    const { target } = await createDecidedCase(moderator, BAN);
    await expect(signUpWithTaggedAddress(target)).rejects.toMatchObject(SIGN_UP_REFUSED);
  });

  test('the list of bans starts with the latest', async () => {
    const { target } = await createDecidedCase(moderator, BAN);
    const { items } = await moderator.call(listBansEndpoint, {});
    expect(items[0]).toMatchObject({ userId: target.userId, note: BAN.note });
  });
});

describe('lifting a ban', () => {
  async function createLiftedBan() {
    const bannedCase = await createDecidedCase(moderator, BAN);
    await moderator.call(liftBanEndpoint, { userId: bannedCase.target.userId });
    return bannedCase;
  }

  test('makes the person visible again', async () => {
    const { reporter, target } = await createLiftedBan();
    const card = await reporter.call(personCardEndpoint, { userId: target.userId });
    expect(card.pseudonym).toBe(target.pseudonym);
  });

  test('clears the sanction', async () => {
    const { target } = await createLiftedBan();
    expect(await findUser(target.userId)).toMatchObject({ status: 'active', sanction: null });
  });

  test('notifies the person', async () => {
    const { target } = await createLiftedBan();
    expect(await listNoticeKinds(target)).toEqual(['banLifted']);
  });

  test('is logged', async () => {
    const { target } = await createLiftedBan();
    expect(await listAuditActions(target)).toEqual(['ban', 'liftBan']);
  });

  test('is not undone by a repeat of the decision', async () => {
    const { target, reportId } = await createLiftedBan();
    await decideReport(reportId, BAN);
    expect((await getProfile(target)).status).toBe('active');
  });

  test('releases the banned address, also if the account has changed its address', async () => {
    const { target } = await createDecidedCase(moderator, BAN);
    await getAuth().updateUser(target.userId, { email: `new-${target.email}` });
    await moderator.call(liftBanEndpoint, { userId: target.userId });
    expect((await getProfile(await signUpWithTaggedAddress(target))).status).toBe('active');
  });
});

describe('a ban after a deletion request', () => {
  async function banDeletingMember() {
    const { target, reportId } = await createCase();
    await target.call(requestDeletionEndpoint, { isConfirmed: true });
    await decideReport(reportId, BAN);
    return target;
  }

  test('leaves the account deleting', async () => {
    const target = await banDeletingMember();
    expect((await findUser(target.userId))?.status).toBe('deleting');
  });

  test('bans the address', async () => {
    const target = await banDeletingMember();
    await expect(signUpWithTaggedAddress(target)).rejects.toMatchObject(SIGN_UP_REFUSED);
  });

  test('leaves the account deleting when it is lifted', async () => {
    const target = await banDeletingMember();
    await moderator.call(liftBanEndpoint, { userId: target.userId });
    expect((await getProfile(target)).status).toBe('deleting');
  });
});

describe("the reporter's anonymity", () => {
  test("the target's notice does not name the reporter", async () => {
    const { target } = await createDecidedCase(moderator, WARNING);
    expect(await readQuery(getNotices().where('userId', '==', target.userId))).toMatchObject([
      { actorId: null, pseudonym: null, connectionId: null },
    ]);
  });

  test("the target's export holds nothing of the report", async () => {
    const { reporter, target, reportId } = await createCase({}, { note: 'Confidential note' });
    await decideReport(reportId, WARNING);
    const exportText = JSON.stringify(await target.call(exportDataEndpoint, {}));
    expect(exportText).not.toMatch(new RegExp(`${reporter.userId}|Confidential note`));
  });

  test("a moderator receives the reporter's role and age group, but not their id", async () => {
    const { reporter, reportId } = await createCase();
    const report = await moderator.call(getReportEndpoint, { reportId });
    expect(report.reporter).toEqual({ role: 'student', isMinor: false });
    expect(JSON.stringify(report)).not.toContain(reporter.userId);
  });

  test('a moderator cannot open a report about themselves', async () => {
    const reportId = await fileReport(await createMember(), moderator);
    await expect(moderator.call(getReportEndpoint, { reportId })).rejects.toMatchObject(NOT_FOUND);
  });

  test('the audit log hides a dismissed report from the moderator whom it was about', async () => {
    const { target, reportId } = await createCase({ isModerator: true });
    const logBefore = await target.call(listAuditLogEndpoint, {});
    await decideReport(reportId, DISMISSAL);
    expect(await target.call(listAuditLogEndpoint, {})).toEqual(logBefore);
  });
});
