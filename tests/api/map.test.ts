import { readDocument, readDocuments } from '@carrel/backend/models/database';
import { findVisibleArea, getPings } from '@carrel/backend/models/pings';
import { updateProfile } from '@carrel/backend/models/profiles';
import { suspendAccount } from '@carrel/backend/models/suspension';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { sendPingEndpoint } from '@carrel/common/api/map';
import { MINUTE_MS } from '@carrel/common/duration';
import { toPersonCard } from '@carrel/common/entities/profile';
import { offsetPosition, snapToArea, snapToCell, type Position } from '@carrel/common/rules/grid';
import { getFirestore } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createVisibleMember, listPinIds, requestPins } from '../support/map';
import {
  changeProfile,
  createMember,
  getBirthYear,
  getProfile,
  VERIFIED,
  type Member,
} from '../support/members';

let testCount = 0;
let origin: Position;
let viewer: Member;

// Each test has an origin of its own, out of range of the others.
beforeEach(async () => {
  origin = snapToCell({ lat: 10, lng: testCount++ });
  viewer = await createMember();
});

const moveNorth = (distanceKm: number) => offsetPosition(origin, distanceKm, 0);
const findPing = ({ userId }: Member) => readDocument(getPings().doc(userId));

async function listPinCells() {
  return (await requestPins(viewer, origin)).pins.map((pin) => pin.cell);
}

/** Sums the stamps that `watcher` is told to watch. */
async function readStampTotals(watcher = viewer) {
  const { stampPaths } = await requestPins(watcher, origin);
  const stamps = await readDocuments(stampPaths.map((path) => getFirestore().doc(path)));
  const sumField = (field: string) => stamps.reduce((total, stamp) => total + stamp[field], 0);
  return { changeCount: sumField('changeCount'), urgentCount: sumField('urgentCount') };
}

describe('pings', () => {
  test('a ping is refused until the person turns visibility on', async () => {
    await expect(viewer.call(sendPingEndpoint, { position: origin })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test.each([
    { lat: 91, lng: 0 },
    { lat: 0, lng: -181 },
  ])('the position %j is refused', async (position) => {
    await expect(viewer.call(sendPingEndpoint, { position })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('only the latest position is kept, rounded to three decimals', async () => {
    const member = await createVisibleMember(origin);
    await member.call(sendPingEndpoint, { position: { lat: 50.061947, lng: 19.936856 } });
    expect(await findPing(member)).toMatchObject({ lat: 50.062, lng: 19.937 });
  });

  test('a pin keeps its cell for two minutes', async () => {
    const member = await createVisibleMember(origin);
    backend.advanceTime(MINUTE_MS);
    await member.call(sendPingEndpoint, { position: moveNorth(2) });
    expect(await listPinCells()).toEqual([origin]);
  });

  test('a pin moves with the first ping after two minutes', async () => {
    const member = await createVisibleMember(origin);
    backend.advanceTime(2 * MINUTE_MS);
    await member.call(sendPingEndpoint, { position: moveNorth(2) });
    expect(await listPinCells()).toEqual([snapToCell(moveNorth(2))]);
  });

  test('a crossing after a long stay is also delayed', async () => {
    const member = await createVisibleMember(origin);
    backend.advanceTime(10 * MINUTE_MS);
    await member.call(sendPingEndpoint, { position: origin });
    await member.call(sendPingEndpoint, { position: moveNorth(0.3) });
    expect(await listPinCells()).toEqual([origin]);
  });

  test.each([
    { minutes: 14, expectedCount: 1 },
    { minutes: 15, expectedCount: 0 },
  ])(
    'after $minutes minutes the pin count is $expectedCount',
    async ({ minutes, expectedCount }) => {
      await createVisibleMember(origin);
      backend.advanceTime(minutes * MINUTE_MS);
      expect(await listPinIds(viewer, origin)).toHaveLength(expectedCount);
    },
  );

  test('the schedule deletes an expired ping', async () => {
    const member = await createVisibleMember(origin);
    backend.advanceTime(15 * MINUTE_MS);
    await backend.runSchedule();
    expect(await findPing(member)).toBeUndefined();
  });

  test('turning visibility off hides the pin before the trigger runs', async () => {
    const member = await createVisibleMember(origin);
    await updateProfile(member.userId, { mapVisible: false });
    expect(await listPinIds(viewer, origin)).toEqual([]);
  });

  test('turning visibility off deletes the ping', async () => {
    const member = await createVisibleMember(origin);
    await changeProfile(member, { mapVisible: false });
    expect(await findPing(member)).toBeUndefined();
  });

  test('a late trigger keeps the ping of a person who is visible again', async () => {
    const member = await createVisibleMember(origin);
    const before = await getProfile(member);
    const after = { ...before, mapVisible: false };
    await backend
      .getContext()
      .emitEvent('profileWritten', { userId: member.userId, before, after });
    expect(await listPinIds(viewer, origin)).toEqual([member.userId]);
  });

  test.each(['banned', 'deleting'] as const)('the status %s deletes the ping', async (status) => {
    const member = await createVisibleMember(origin);
    await suspendAccount(backend.getContext(), member.userId, { status });
    expect(await findPing(member)).toBeUndefined();
  });

  test("a visible person's area is the centre of their 5 km area", async () => {
    const profile = await getProfile(await createVisibleMember(origin));
    expect(await findVisibleArea(profile, backend.getTime())).toEqual(snapToArea(origin));
  });
});

describe('pins', () => {
  test('a pin holds the anonymous card, the cell and the distance, and nothing else', async () => {
    const member = await createVisibleMember(moveNorth(0.1));
    const card = toPersonCard(await getProfile(member));
    expect((await requestPins(viewer, origin)).pins).toEqual([
      { card, cell: origin, distanceKm: 0 },
    ]);
  });

  test('a person has no pin on their own map', async () => {
    expect(await listPinIds(await createVisibleMember(origin), origin)).toEqual([]);
  });

  test.each([
    { radiusKm: 1, expectedCount: 1 },
    { radiusKm: 5, expectedCount: 2 },
    { radiusKm: 25, expectedCount: 3 },
  ] as const)(
    'the $radiusKm km filter lists the nearest $expectedCount',
    async ({ radiusKm, expectedCount }) => {
      const members = await Promise.all(
        [0.5, 4.5, 24, 26].map((distanceKm) => createVisibleMember(moveNorth(distanceKm))),
      );
      const expectedIds = members.slice(0, expectedCount).map(({ userId }) => userId);
      expect(await listPinIds(viewer, origin, { radiusKm })).toEqual(expectedIds);
    },
  );

  test('the role filter keeps one role', async () => {
    await createVisibleMember(origin);
    const mentor = await createVisibleMember(origin, { role: 'mentor' });
    expect(await listPinIds(viewer, origin, { role: 'mentor' })).toEqual([mentor.userId]);
  });

  test.each([
    ['the date line', { lat: -16.8, lng: 179.995 }, { lat: -16.8, lng: -179.995 }],
    ['the South Pole', { lat: -89.99, lng: 0 }, { lat: -89.99, lng: 179 }],
  ])('a pin is found across %s', async (_name, viewerPosition, position) => {
    const member = await createVisibleMember(position);
    expect(await listPinIds(viewer, viewerPosition)).toEqual([member.userId]);
  });

  test("a person who has turned 18 since their ping leaves minors' maps", async () => {
    const minor = await createMember({ birthYear: getBirthYear(15), profile: VERIFIED });
    const member = await createVisibleMember(origin, { birthYear: getBirthYear(17) });
    await updateProfile(member.userId, { adultFrom: backend.getTime() });
    expect(await listPinIds(minor, origin)).toEqual([]);
  });
});

describe('stamps', () => {
  test('a new pin changes a stamp that the viewer watches', async () => {
    await createVisibleMember(moveNorth(4));
    expect(await readStampTotals()).toEqual({ changeCount: 1, urgentCount: 0 });
  });

  test('a move inside a cell changes no stamp', async () => {
    const member = await createVisibleMember(origin);
    backend.advanceTime(3 * MINUTE_MS);
    await member.call(sendPingEndpoint, { position: moveNorth(0.1) });
    expect((await readStampTotals()).changeCount).toBe(1);
  });

  test("a minor's ping changes no stamp that an adult watches", async () => {
    await createVisibleMember(origin, { birthYear: getBirthYear(15) });
    expect((await readStampTotals()).changeCount).toBe(0);
  });

  test("a minor's ping changes a stamp that a verified minor watches", async () => {
    const watcher = await createMember({ birthYear: getBirthYear(15), profile: VERIFIED });
    await createVisibleMember(origin, { birthYear: getBirthYear(15) });
    expect((await readStampTotals(watcher)).changeCount).toBe(1);
  });

  test('an unverified minor is given no stamp to watch', async () => {
    const minor = await createMember({ birthYear: getBirthYear(15) });
    expect((await requestPins(minor, origin)).stampPaths).toEqual([]);
  });

  test("a block makes an urgent change in the blocker's sector", async () => {
    const blocker = await createVisibleMember(origin);
    await blocker.call(blockUserEndpoint, { userId: viewer.userId });
    expect((await readStampTotals()).urgentCount).toBe(1);
  });

  test("a block does not disclose the blocked person's sector", async () => {
    const member = await createVisibleMember(origin);
    await viewer.call(blockUserEndpoint, { userId: member.userId });
    expect(await readStampTotals()).toEqual({ changeCount: 1, urgentCount: 0 });
  });

  test('one member causes at most ten urgent changes an hour', async () => {
    backend.setTime(new Date(backend.getTime().setUTCMinutes(60)));
    const blocker = await createVisibleMember(origin);
    for (let index = 0; index < 12; index++)
      await blocker.call(blockUserEndpoint, { userId: viewer.userId });
    expect((await readStampTotals()).urgentCount).toBe(10);
  });

  test('a ban makes an urgent change', async () => {
    const member = await createVisibleMember(origin);
    await suspendAccount(backend.getContext(), member.userId, { status: 'banned' });
    expect((await readStampTotals()).urgentCount).toBe(1);
  });
});
