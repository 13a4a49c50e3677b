import { deleteQueryResults } from '@carrel/backend/models/database';
import { PAGE_SIZE } from '@carrel/backend/models/paging';
import { getReports } from '@carrel/backend/models/reports';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { requestConnectionEndpoint } from '@carrel/common/api/connections';
import {
  decideReportEndpoint,
  getReportEndpoint,
  listReportsEndpoint,
} from '@carrel/common/api/moderation';
import { beforeEach, describe, expect, test } from 'vitest';
import { createChat, getConnection, writeMessage } from '../support/chats';
import { changeProfile, createMember, getBirthYear, type Member } from '../support/members';
import {
  createCase,
  createDecidedCase,
  createModerator,
  DISMISSAL,
  fileReport,
  WARNING,
} from '../support/moderation';
import { ANSWER, createApplication, createOpening } from '../support/openings';

const NO_ABOUT_TEXT = { about: '' };

let moderator: Member;

beforeEach(async () => {
  moderator = await createModerator();
});

async function getEvidence(reportId: string) {
  return (await moderator.call(getReportEndpoint, { reportId })).evidence;
}

describe('filing a report', () => {
  test('a report can block in the same step', async () => {
    const { alice, bob, connectionId } = await createChat();
    await fileReport(alice, bob, { shouldBlock: true });
    expect((await getConnection(connectionId)).state).toBe('blocked');
  });

  test('a report without a block leaves the connection unchanged', async () => {
    const { alice, bob, connectionId } = await createChat();
    const connection = await getConnection(connectionId);
    await fileReport(alice, bob);
    expect(await getConnection(connectionId)).toEqual(connection);
  });

  test('a person who was blocked can still report the blocker', async () => {
    const { alice, bob, connectionId } = await createChat({}, NO_ABOUT_TEXT);
    const message = await writeMessage(bob, connectionId, 'An insult');
    await bob.call(blockUserEndpoint, { userId: alice.userId });
    const reportId = await fileReport(alice, bob, { messageIds: [message.id] });
    expect(await getEvidence(reportId)).toMatchObject([{ text: 'An insult' }]);
  });

  test('a report about oneself is refused', async () => {
    const member = await createMember();
    await expect(fileReport(member, member)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('a report about an unknown id is refused', async () => {
    await expect(fileReport(await createMember(), { userId: 'nobody' })).rejects.toMatchObject({
      code: 'person_unavailable',
    });
  });
});

describe('evidence', () => {
  test('holds only the picked messages, in chat order, with their authors', async () => {
    const { alice, bob, connectionId } = await createChat({}, NO_ABOUT_TEXT);
    const request = await writeMessage(alice, connectionId, 'Please stop');
    await writeMessage(alice, connectionId, 'Something private');
    const refusal = await writeMessage(bob, connectionId, 'Never');
    const reportId = await fileReport(alice, bob, { messageIds: [refusal.id, request.id] });
    expect(await getEvidence(reportId)).toMatchObject([
      { kind: 'message', text: 'Please stop', isByTarget: false },
      { kind: 'message', text: 'Never', isByTarget: true },
    ]);
  });

  test('excludes a message from a chat between other people', async () => {
    const [{ alice, bob }, otherChat] = await Promise.all([
      createChat({}, NO_ABOUT_TEXT),
      createChat(),
    ]);
    const message = await writeMessage(otherChat.bob, otherChat.connectionId, 'Private');
    const reportId = await fileReport(alice, bob, { messageIds: [message.id] });
    expect(await getEvidence(reportId)).toEqual([]);
  });

  test('keeps the profile text after the target edits it', async () => {
    const { target, reportId } = await createCase({ about: 'Buy my essays' });
    await changeProfile(target, { about: 'Nothing to see' });
    expect(await getEvidence(reportId)).toMatchObject([{ kind: 'profile', text: 'Buy my essays' }]);
  });

  test("holds the note of the target's request", async () => {
    const [reporter, target] = await Promise.all([createMember(), createMember(NO_ABOUT_TEXT)]);
    await target.call(requestConnectionEndpoint, { userId: reporter.userId, note: 'A threat' });
    const reportId = await fileReport(reporter, target);
    expect(await getEvidence(reportId)).toMatchObject([{ kind: 'requestNote', text: 'A threat' }]);
  });

  test("does not attribute the reporter's own request note to the target", async () => {
    const [reporter, target] = await Promise.all([createMember(), createMember(NO_ABOUT_TEXT)]);
    await reporter.call(requestConnectionEndpoint, { userId: target.userId, note: 'A threat' });
    expect(await getEvidence(await fileReport(reporter, target))).toEqual([]);
  });
});

describe('evidence from an opening', () => {
  test("holds the text of the target's opening", async () => {
    const opening = { title: 'Title', description: 'Description', questions: ['Question?'] };
    const { professor, openingId } = await createOpening(opening);
    const reportId = await fileReport(await createMember(), professor, { openingId });
    expect((await getEvidence(reportId))[0]).toMatchObject({
      kind: 'opening',
      text: 'Title\n\nDescription\n\nQuestion?',
    });
  });

  test("holds the target's answers to the reporter's opening", async () => {
    const { professor, student, openingId } = await createApplication(
      { questions: ['Question?'] },
      NO_ABOUT_TEXT,
    );
    expect(await getEvidence(await fileReport(professor, student, { openingId }))).toMatchObject([
      { text: 'Question?', isByTarget: false },
      { text: ANSWER, isByTarget: true },
    ]);
  });

  test("excludes the target's answers to someone else's opening", async () => {
    const { student, openingId } = await createApplication({}, NO_ABOUT_TEXT);
    const reportId = await fileReport(await createMember(), student, { openingId });
    expect(await getEvidence(reportId)).toEqual([]);
  });
});

describe("the target's history", () => {
  test('lists earlier decisions', async () => {
    const { reporter, target } = await createDecidedCase(moderator, WARNING);
    const reportId = await fileReport(reporter, target);
    const { history } = await moderator.call(getReportEndpoint, { reportId });
    expect(history).toMatchObject([{ ...WARNING, moderator: { pseudonym: moderator.pseudonym } }]);
  });

  test('counts the open reports', async () => {
    const { target, reportId } = await createCase();
    await fileReport(await createMember(), target);
    const { openReportCount } = await moderator.call(getReportEndpoint, { reportId });
    expect(openReportCount).toBe(2);
  });
});

describe('the queue', () => {
  beforeEach(() => deleteQueryResults(getReports()));

  async function listQueuePage(cursor: string | null = null) {
    const { items, nextCursor } = await moderator.call(listReportsEndpoint, { cursor });
    return { reportIds: items.map((report) => report.id), nextCursor };
  }

  async function fileReports(target: Member, reportCount: number) {
    const reporter = await createMember();
    const reportIds: string[] = [];
    while (reportIds.length < reportCount) reportIds.push(await fileReport(reporter, target));
    return reportIds;
  }

  test('puts unsafe reports and those about minors first, then the oldest', async () => {
    const minor = { birthYear: getBirthYear(15) };
    const ordinary = await createCase();
    const aboutMinor = await createCase(minor);
    const unsafe = await createCase({}, { reason: 'unsafe' });
    const unsafeAboutMinor = await createCase(minor, { reason: 'unsafe' });
    expect((await listQueuePage()).reportIds).toEqual(
      [unsafeAboutMinor, aboutMinor, unsafe, ordinary].map(({ reportId }) => reportId),
    );
  });

  test('puts a report by a minor before an older one between adults', async () => {
    const { target } = await createCase();
    const reportId = await fileReport(await createMember({ birthYear: getBirthYear(15) }), target);
    expect((await listQueuePage()).reportIds[0]).toBe(reportId);
  });

  test('omits decided reports', async () => {
    await createDecidedCase(moderator, DISMISSAL);
    expect((await listQueuePage()).reportIds).toEqual([]);
  });

  test('continues from a cursor whose report was decided meanwhile', async () => {
    const reportIds = await fileReports(await createMember(), PAGE_SIZE + 2);
    const { nextCursor } = await listQueuePage();
    const reportId = reportIds[PAGE_SIZE - 1];
    await moderator.call(decideReportEndpoint, { reportId, decision: DISMISSAL });
    expect(await listQueuePage(nextCursor)).toEqual({
      reportIds: reportIds.slice(PAGE_SIZE),
      nextCursor: null,
    });
  });

  test('shows no sign of the reports about the moderator', async () => {
    await fileReports(moderator, 2);
    const reportIds = await fileReports(await createMember(), PAGE_SIZE);
    await fileReports(moderator, 1);
    expect(await listQueuePage()).toEqual({ reportIds, nextCursor: null });
  });
});
