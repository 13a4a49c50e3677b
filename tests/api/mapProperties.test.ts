import { getConnections } from '@carrel/backend/models/connections';
import { createBatch, deleteQueryResults } from '@carrel/backend/models/database';
import { buildPing, getPings } from '@carrel/backend/models/pings';
import { getProfiles, updateProfile } from '@carrel/backend/models/profiles';
import { blockUserEndpoint, unblockUserEndpoint } from '@carrel/common/api/blocks';
import { MAX_PIN_COUNT, PING_LIFETIME_MS } from '@carrel/common/api/map';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import {
  getDistanceKm,
  offsetPosition,
  snapToCell,
  type Position,
} from '@carrel/common/rules/grid';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createChat } from '../support/chats';
import { listPinIds, placeOnMap, requestPins } from '../support/map';
import { createMember, getProfile, type Member } from '../support/members';
import {
  generateNearbyPosition,
  generatePositionInSameCell,
  positionArbitrary,
} from '../support/positions';

fc.configureGlobal({ seed: 4, endOnFailure: true });

const KRAKOW = { lat: 50.066, lng: 19.919 };

beforeEach(() => deleteQueryResults(getPings()));

/** Also starts a new rate limit window. */
function expireAllPings() {
  backend.advanceTime(PING_LIFETIME_MS);
}

test('two true positions in one cell give identical replies to every viewer position and radius', async () => {
  const [viewer, target] = await Promise.all([createMember(), createMember()]);
  const pinCounts = new Set<number>();

  async function collectReplies(truePosition: Position, viewerPositions: Position[]) {
    expireAllPings();
    await placeOnMap(target, truePosition);
    const replies = [];
    for (const position of viewerPositions) {
      for (const radiusKm of [1, 5, 25] as const)
        replies.push(await requestPins(viewer, position, { radiusKm }));
    }
    for (const { pins } of replies) pinCounts.add(pins.length);
    return replies;
  }

  // Viewers stand where a radius ends at the target, since a leak would show there first.
  const caseArbitrary = positionArbitrary.chain((position) => {
    const direction = position.lat > 0 ? -1 : 1;
    const viewerArbitraries = [1, 5, 25].map((radiusKm) =>
      generateNearbyPosition(offsetPosition(position, direction * radiusKm, 0), 0.4),
    );
    return fc.tuple(
      fc.constant(position),
      generatePositionInSameCell(position),
      fc.tuple(...viewerArbitraries),
    );
  });
  const property = fc.asyncProperty(caseArbitrary, async ([first, second, viewerPositions]) => {
    expect(await collectReplies(second, viewerPositions)).toEqual(
      await collectReplies(first, viewerPositions),
    );
  });
  await fc.assert(property, { numRuns: 12 });
  expect(pinCounts).toEqual(new Set([0, 1]));
});

const PERSON_KINDS = {
  minor: { isMinor: true, role: 'student', verificationMethod: null },
  emailVerifiedMinor: { isMinor: true, role: 'student', verificationMethod: 'email' },
  idVerifiedMinor: { isMinor: true, role: 'student', verificationMethod: 'document' },
  idVerifiedStudent: { isMinor: false, role: 'student', verificationMethod: 'document' },
  emailVerifiedProfessor: { isMinor: false, role: 'professor', verificationMethod: 'email' },
  idVerifiedMentor: { isMinor: false, role: 'mentor', verificationMethod: 'document' },
} as const;

type PersonKind = keyof typeof PERSON_KINDS;

const ADULT_KINDS: PersonKind[] = [
  'idVerifiedStudent',
  'emailVerifiedProfessor',
  'idVerifiedMentor',
];
const VISIBLE_KINDS_BY_VIEWER: Record<PersonKind, PersonKind[]> = {
  minor: ['idVerifiedMentor'],
  emailVerifiedMinor: ['idVerifiedMentor'],
  idVerifiedMinor: ['minor', 'emailVerifiedMinor', 'idVerifiedMinor', 'idVerifiedMentor'],
  idVerifiedStudent: ADULT_KINDS,
  emailVerifiedProfessor: ADULT_KINDS,
  idVerifiedMentor: ADULT_KINDS,
};

function setPersonKind({ userId }: Member, kind: PersonKind) {
  const { isMinor, ...fields } = PERSON_KINDS[kind];
  const adultFrom = addMilliseconds(backend.getTime(), isMinor ? DAY_MS : -DAY_MS);
  return updateProfile(userId, { ...fields, adultFrom });
}

test('a pin is shown exactly when no age rule, block or reveal stands between two people', async () => {
  const { alice: viewer, bob: target, connectionId } = await createChat();
  const kinds = Object.keys(PERSON_KINDS) as PersonKind[];
  const kindArbitrary = fc.constantFrom(...kinds);
  const relationArbitrary = fc.constantFrom('none', 'viewerBlocks', 'targetBlocks', 'revealed');

  async function setRelation(relation: string) {
    const getEndpoint = (isBlocking: boolean) =>
      isBlocking ? blockUserEndpoint : unblockUserEndpoint;
    await viewer.call(getEndpoint(relation === 'viewerBlocks'), { userId: target.userId });
    await target.call(getEndpoint(relation === 'targetBlocks'), { userId: viewer.userId });
    const revealedAt = relation === 'revealed' ? backend.getTime() : null;
    await getConnections().doc(connectionId).update({ revealedAt });
  }

  const property = fc.asyncProperty(
    kindArbitrary,
    kindArbitrary,
    relationArbitrary,
    positionArbitrary,
    async (viewerKind, targetKind, relation, position) => {
      expireAllPings();
      await Promise.all([setPersonKind(viewer, viewerKind), setPersonKind(target, targetKind)]);
      await placeOnMap(target, position);
      await setRelation(relation);
      const isShown =
        relation === 'none' && VISIBLE_KINDS_BY_VIEWER[viewerKind].includes(targetKind);
      expect(await listPinIds(viewer, position)).toEqual(isShown ? [target.userId] : []);
    },
  );
  const examples = kinds.flatMap((viewerKind) =>
    kinds.map((targetKind) => [viewerKind, targetKind, 'none', KRAKOW]),
  );
  await fc.assert(property, { examples, numRuns: examples.length + 40 });
});

test('at any density, the pins are the nearest hundred', async () => {
  const viewer = await createMember();
  const template = { ...(await getProfile(viewer)), mapVisible: true };

  async function writeVisiblePeople(positions: Position[]) {
    const batch = createBatch();
    for (const [index, position] of positions.entries()) {
      const profile = { ...template, userId: `person-${index}` };
      batch.set(getProfiles().doc(profile.userId), profile);
      batch.set(getPings().doc(profile.userId), buildPing(profile, position, backend.getTime()));
    }
    await batch.commit();
  }

  const caseArbitrary = fc
    .tuple(positionArbitrary, fc.constantFrom(0.05, 1, 3, 6))
    .chain(([centre, spreadKm]) =>
      fc.tuple(
        generateNearbyPosition(centre, 3),
        fc.array(generateNearbyPosition(centre, spreadKm), { minLength: 200, maxLength: 200 }),
      ),
    );
  const property = fc.asyncProperty(caseArbitrary, async ([origin, positions]) => {
    await writeVisiblePeople(positions);
    const expectedDistances = positions
      .map((position) => getDistanceKm(snapToCell(origin), snapToCell(position)))
      .filter((distanceKm) => distanceKm <= 5)
      .sort((first, second) => first - second)
      .slice(0, MAX_PIN_COUNT);
    const { pins } = await requestPins(viewer, origin);
    expect(pins.map((pin) => pin.distanceKm)).toEqual(expectedDistances);
  });
  await fc.assert(property, { numRuns: 10 });
});
