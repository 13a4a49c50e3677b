import { getAreaRequests } from '@carrel/backend/models/areaRequests';
import { readQuery } from '@carrel/backend/models/database';
import { exportDataEndpoint } from '@carrel/common/api/accounts';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import type { Endpoint } from '@carrel/common/api/endpoint';
import {
  answerAreaRequestEndpoint,
  planMeetupEndpoint,
  requestAreaEndpoint,
} from '@carrel/common/api/meetups';
import { DAY_MS, MINUTE_MS } from '@carrel/common/duration';
import { snapToArea, type Position } from '@carrel/common/rules/grid';
import { describe, expect, test } from 'vitest';
import { KRAKOW } from '../../dev/seed/upcomingProposal';
import { backend } from '../support/backend';
import { createChat, listMessages, listNoticeKinds, type Chat } from '../support/chats';
import { placeOnMap } from '../support/map';
import { createEligibleChat } from '../support/meetups';
import { getBirthYear, VERIFIED } from '../support/members';

/** `alice` asks `bob` for his area. */
async function createAreaRequest() {
  const chat = await createEligibleChat();
  await chat.alice.call(requestAreaEndpoint, { connectionId: chat.connectionId });
  return chat;
}

function answerRequest({ bob, connectionId }: Chat, position: Position | null) {
  return bob.call(answerAreaRequestEndpoint, { connectionId, position });
}

function listRequests({ connectionId }: Chat) {
  return readQuery(getAreaRequests().where('connectionId', '==', connectionId));
}

describe('the partner’s area', () => {
  test('is on the 5 km grid when the partner is on the map', async () => {
    const { alice, bob, connectionId } = await createEligibleChat();
    await placeOnMap(bob, KRAKOW);
    expect(await alice.call(planMeetupEndpoint, { connectionId })).toEqual({
      partnerArea: snapToArea(KRAKOW),
    });
  });

  test('is unknown when the partner is not on the map', async () => {
    const { alice, connectionId } = await createEligibleChat();
    expect(await alice.call(planMeetupEndpoint, { connectionId })).toEqual({ partnerArea: null });
  });

  test('is unknown after the partner’s ping has expired', async () => {
    const { alice, bob, connectionId } = await createEligibleChat();
    await placeOnMap(bob, KRAKOW);
    backend.advanceTime(16 * MINUTE_MS);
    expect(await alice.call(planMeetupEndpoint, { connectionId })).toEqual({ partnerArea: null });
  });
});

describe.each([planMeetupEndpoint, requestAreaEndpoint])('$path', (endpoint: Endpoint) => {
  test('refuses an unrevealed pair', async () => {
    const { alice, connectionId } = await createChat({ profile: VERIFIED }, { profile: VERIFIED });
    await expect(alice.call(endpoint, { connectionId })).rejects.toMatchObject({
      code: 'reveal_required',
    });
  });

  test('refuses an adult whose partner is a minor', async () => {
    const { bob, connectionId } = await createEligibleChat(
      { birthYear: getBirthYear(15) },
      { role: 'mentor' },
    );
    await expect(bob.call(endpoint, { connectionId })).rejects.toMatchObject({
      code: 'age_groups_differ',
    });
  });
});

describe('an area request', () => {
  test('notifies the partner', async () => {
    const { bob } = await createAreaRequest();
    expect(await listNoticeKinds(bob)).toContain('areaRequested');
  });

  test('stores only the 5 km area of the answer', async () => {
    const chat = await createAreaRequest();
    await answerRequest(chat, KRAKOW);
    expect(await listRequests(chat)).toMatchObject([{ state: 'shared', area: snapToArea(KRAKOW) }]);
  });

  test('cannot be answered by its sender', async () => {
    const { alice, connectionId } = await createAreaRequest();
    await expect(
      alice.call(answerAreaRequestEndpoint, { connectionId, position: KRAKOW }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('cannot be answered after a day', async () => {
    const chat = await createAreaRequest();
    backend.advanceTime(DAY_MS);
    await expect(answerRequest(chat, KRAKOW)).rejects.toMatchObject({ code: 'request_closed' });
  });

  test('that was declined is not sent again on the same day', async () => {
    const chat = await createAreaRequest();
    await answerRequest(chat, null);
    await chat.alice.call(requestAreaEndpoint, { connectionId: chat.connectionId });
    const messages = await listMessages(chat.connectionId);
    expect(messages.filter(({ body }) => body === 'areaRequested')).toHaveLength(1);
  });

  test('is deleted by a block', async () => {
    const chat = await createAreaRequest();
    await answerRequest(chat, KRAKOW);
    await chat.bob.call(blockUserEndpoint, { userId: chat.alice.userId });
    expect(await listRequests(chat)).toEqual([]);
  });

  test('is not in the sender’s data export', async () => {
    const chat = await createAreaRequest();
    await answerRequest(chat, KRAKOW);
    expect((await chat.alice.call(exportDataEndpoint, {})).areaRequests).toEqual([]);
  });
});
