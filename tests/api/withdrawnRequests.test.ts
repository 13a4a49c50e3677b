import { requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { blockUserEndpoint, unblockUserEndpoint } from '@carrel/common/api/blocks';
import {
  acceptConnectionEndpoint,
  dismissRequestEndpoint,
  leaveConnectionEndpoint,
  requestConnectionEndpoint,
} from '@carrel/common/api/connections';
import { getReportEndpoint } from '@carrel/common/api/moderation';
import { DAY_MS } from '@carrel/common/duration';
import { isWithdrawnRequestTo } from '@carrel/common/entities/connection';
import { REQUEST_LIFETIME_DAYS } from '@carrel/common/limits';
import { describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { getConnection } from '../support/chats';
import { createMember, type Member } from '../support/members';
import { createModerator, fileReport } from '../support/moderation';

type SentRequest = Awaited<ReturnType<typeof sendRequest>>;

const NOTE = 'An insult.';
const PERSON_UNAVAILABLE = { code: 'person_unavailable' };

async function sendRequest(note = NOTE) {
  const [sender, recipient] = await Promise.all([createMember(), createMember()]);
  const { userId } = recipient;
  const { connectionId } = await sender.call(requestConnectionEndpoint, { userId, note });
  return { sender, recipient, connectionId };
}

function withdrawRequest({ sender, connectionId }: SentRequest) {
  return sender.call(dismissRequestEndpoint, { connectionId });
}

function blockRecipient({ sender, recipient }: SentRequest) {
  return sender.call(blockUserEndpoint, { userId: recipient.userId });
}

function deleteSender({ sender }: SentRequest) {
  return sender.call(requestDeletionEndpoint, { isConfirmed: true });
}

function declineRequest({ recipient, connectionId }: SentRequest) {
  return recipient.call(dismissRequestEndpoint, { connectionId });
}

async function isListedFor({ userId }: Member, { connectionId }: SentRequest) {
  return isWithdrawnRequestTo(await getConnection(connectionId), userId, backend.getTime());
}

describe.each([
  ['withdraws', withdrawRequest],
  ['blocks the recipient', blockRecipient],
  ['requests deletion', deleteSender],
])('after the sender of a note %s', (_name, closeRequest) => {
  async function sendAndCloseRequest() {
    const request = await sendRequest();
    await closeRequest(request);
    return request;
  }

  test("the request stays in the recipient's list", async () => {
    const request = await sendAndCloseRequest();
    expect(await isListedFor(request.recipient, request)).toBe(true);
  });

  test('a report quotes the note', async () => {
    const { sender, recipient } = await sendAndCloseRequest();
    const reportId = await fileReport(recipient, sender);
    const { evidence } = await (await createModerator()).call(getReportEndpoint, { reportId });
    expect(evidence).toContainEqual(expect.objectContaining({ kind: 'requestNote', text: NOTE }));
  });

  test('declining removes the request from the list', async () => {
    const request = await sendAndCloseRequest();
    await declineRequest(request);
    expect(await isListedFor(request.recipient, request)).toBe(false);
  });
});

test("a withdrawn request leaves the sender's list", async () => {
  const request = await sendRequest();
  await withdrawRequest(request);
  expect(await isListedFor(request.sender, request)).toBe(false);
});

test('a withdrawn request without a note is not listed', async () => {
  const request = await sendRequest('');
  await withdrawRequest(request);
  expect(await isListedFor(request.recipient, request)).toBe(false);
});

test('a withdrawn request is not listed after it would have lapsed', async () => {
  const request = await sendRequest();
  await withdrawRequest(request);
  backend.advanceTime(REQUEST_LIFETIME_DAYS * DAY_MS);
  expect(await isListedFor(request.recipient, request)).toBe(false);
});

test('a chat that its requester left is not a withdrawn request', async () => {
  const request = await sendRequest();
  const { sender, recipient, connectionId } = request;
  await recipient.call(acceptConnectionEndpoint, { connectionId });
  await sender.call(leaveConnectionEndpoint, { connectionId });
  expect(await isListedFor(recipient, request)).toBe(false);
});

test('declining a withdrawn request stops the sender from asking again', async () => {
  const request = await sendRequest();
  await withdrawRequest(request);
  await declineRequest(request);
  backend.advanceTime(REQUEST_LIFETIME_DAYS * DAY_MS);
  await expect(
    request.sender.call(requestConnectionEndpoint, { userId: request.recipient.userId }),
  ).rejects.toMatchObject(PERSON_UNAVAILABLE);
});

test('declining does not give a formerly blocked recipient access to the sender', async () => {
  const request = await sendRequest();
  const { sender, recipient } = request;
  await blockRecipient(request);
  await declineRequest(request);
  await sender.call(unblockUserEndpoint, { userId: recipient.userId });
  await expect(
    recipient.call(requestConnectionEndpoint, { userId: sender.userId }),
  ).rejects.toMatchObject(PERSON_UNAVAILABLE);
});
