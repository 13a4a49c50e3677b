import { getDecisionHistory } from '@carrel/backend/models/auditLog';
import { getBans } from '@carrel/backend/models/bans';
import { readDocument } from '@carrel/backend/models/database';
import { getReports } from '@carrel/backend/models/reports';
import { exportDataEndpoint, requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { decideReportEndpoint, getReportEndpoint } from '@carrel/common/api/moderation';
import { DAY_MS } from '@carrel/common/duration';
import { PURGE_DELAY_DAYS } from '@carrel/common/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { listNoticeKinds } from '../support/chats';
import { createMember, type Member } from '../support/members';
import {
  BAN,
  createCase,
  createDecidedCase,
  createModerator,
  DISMISSAL,
  listAuditActions,
  WARNING,
} from '../support/moderation';

const PURGE_TO_DAY_28_MS = (28 - PURGE_DELAY_DAYS) * DAY_MS;
const SIGN_UP_REFUSED = { code: 'sign_up_refused' };

let moderator: Member;

beforeEach(async () => {
  moderator = await createModerator();
});

async function purgeMember(member: Member) {
  await member.call(requestDeletionEndpoint, { isConfirmed: true });
  backend.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
  await backend.runSchedule();
}

function findReport(reportId: string) {
  return readDocument(getReports().doc(reportId));
}

test("a reporter's export holds their own note but not the evidence", async () => {
  const { reporter } = await createCase({ about: 'Buy my essays' }, { note: 'An advert' });
  const { reports } = await reporter.call(exportDataEndpoint, {});
  expect(reports).toEqual([
    { reason: 'harassment', note: 'An advert', state: 'open', createdAt: expect.any(String) },
  ]);
});

describe.each(['reporter', 'target'] as const)('after the purge of the %s', (party) => {
  test('a decided report is gone', async () => {
    const decidedCase = await createDecidedCase(moderator, WARNING);
    await purgeMember(decidedCase[party]);
    expect(await findReport(decidedCase.reportId)).toBeUndefined();
  });

  test('an open report keeps its evidence', async () => {
    const { reportId, ...parties } = await createCase({ about: 'Buy my essays' });
    await purgeMember(parties[party]);
    const { evidence } = await moderator.call(getReportEndpoint, { reportId });
    expect(evidence).toMatchObject([{ text: 'Buy my essays' }]);
  });

  test('an open report is gone on day 28', async () => {
    const openCase = await createCase();
    await purgeMember(openCase[party]);
    backend.advanceTime(PURGE_TO_DAY_28_MS);
    await backend.runSchedule();
    expect(await findReport(openCase.reportId)).toBeUndefined();
  });

  test('an open report is gone once it is decided', async () => {
    const { reportId, ...parties } = await createCase();
    await purgeMember(parties[party]);
    await moderator.call(decideReportEndpoint, { reportId, decision: DISMISSAL });
    await backend.runSchedule();
    expect(await findReport(reportId)).toBeUndefined();
  });

  test('a decision stores nothing new about the purged person', async () => {
    const { reportId, ...parties } = await createCase();
    await purgeMember(parties[party]);
    await moderator.call(decideReportEndpoint, { reportId, decision: WARNING });
    expect(await listNoticeKinds(parties[party])).toEqual([]);
    expect(await listAuditActions(parties[party])).toEqual([]);
  });
});

test('an expired report is unreadable before the schedule deletes it', async () => {
  const { target, reportId } = await createCase();
  await purgeMember(target);
  backend.advanceTime(PURGE_TO_DAY_28_MS);
  await expect(moderator.call(getReportEndpoint, { reportId })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the purged target of an open report can still be banned by address', async () => {
  const { target, reportId } = await createCase();
  await purgeMember(target);
  await moderator.call(decideReportEndpoint, { reportId, decision: BAN });
  await expect(createMember({ email: target.email })).rejects.toMatchObject(SIGN_UP_REFUSED);
});

test('a banned address outlives the purge', async () => {
  const { target } = await createDecidedCase(moderator, BAN);
  await purgeMember(target);
  await expect(createMember({ email: target.email })).rejects.toMatchObject(SIGN_UP_REFUSED);
});

test('the purge removes the records of a ban', async () => {
  const { target } = await createDecidedCase(moderator, BAN);
  await purgeMember(target);
  expect(await readDocument(getBans().doc(target.userId))).toBeUndefined();
  expect(await listAuditActions(target)).toEqual([]);
});

test("a purged moderator's decisions stay in the history without author or note", async () => {
  const { target } = await createDecidedCase(moderator, WARNING);
  await purgeMember(moderator);
  expect(await getDecisionHistory(target.userId)).toMatchObject([
    { action: 'warn', moderator: null, note: '' },
  ]);
});
