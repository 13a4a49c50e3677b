import {
  closeOpeningEndpoint,
  getOpeningEndpoint,
  listPostedOpeningsEndpoint,
  postOpeningEndpoint,
  type NewOpening,
} from '@carrel/common/api/openings';
import { DAY_MS } from '@carrel/common/duration';
import { MAX_OPEN_OPENING_COUNT } from '@carrel/common/rules/openings';
import { describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createMember, VERIFIED, type Member, type MemberOptions } from '../support/members';
import {
  buildNewOpening,
  createApplicant,
  createApplication,
  createOpening,
  createProfessor,
  OPENING_DURATION_MS,
  readAllPages,
} from '../support/openings';

function postOpening(author: Member, overrides?: Partial<NewOpening>) {
  return author.call(postOpeningEndpoint, buildNewOpening(overrides));
}

async function postMaxOpenings(professor: Member) {
  const openingIds = [];
  for (let index = 0; index < MAX_OPEN_OPENING_COUNT; index++)
    openingIds.push((await postOpening(professor)).openingId);
  return openingIds;
}

describe('posting', () => {
  test('a student reads what a verified professor posted', async () => {
    const { seatCount, ...fields } = buildNewOpening({ seatCount: 3 });
    const { professor, openingId } = await createOpening({ ...fields, seatCount });
    const student = await createMember();
    expect(await student.call(getOpeningEndpoint, { openingId })).toMatchObject({
      ...fields,
      freeSeatCount: seatCount,
      isOpen: true,
      professor: { pseudonym: professor.pseudonym },
      application: null,
    });
  });

  test.each<[string, MemberOptions]>([
    ['a verified student', { profile: VERIFIED }],
    ['a verified mentor', { role: 'mentor', profile: VERIFIED }],
    ['an unverified professor', { role: 'professor' }],
    [
      'a professor verified by e-mail only',
      { role: 'professor', profile: { verification: 'verified', verificationMethod: 'email' } },
    ],
  ])('%s cannot post', async (_name, options) => {
    const author = await createMember(options);
    await expect(postOpening(author)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test.each<[string, Partial<NewOpening>]>([
    ['a blank title', { title: '  ' }],
    ['no goal', { goals: [] }],
    ['no seat', { seatCount: 0 }],
    ['four questions', { questions: ['A?', 'B?', 'C?', 'D?'] }],
    ['a past deadline', { deadline: Date.now() - DAY_MS }],
    ['a deadline in two years', { deadline: Date.now() + 730 * DAY_MS }],
  ])('an opening with %s is rejected', async (_name, overrides) => {
    await expect(postOpening(await createProfessor(), overrides)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('an eleventh open opening is rejected', async () => {
    const professor = await createProfessor();
    await postMaxOpenings(professor);
    await expect(postOpening(professor)).rejects.toMatchObject({ code: 'too_many_openings' });
  });
});

describe("the professor's own list", () => {
  test('pages through open and expired openings, newest first', async () => {
    const professor = await createProfessor();
    const openingIds = await postMaxOpenings(professor);
    backend.advanceTime(OPENING_DURATION_MS);
    openingIds.push((await postOpening(professor)).openingId);
    const openings = await readAllPages((cursor) =>
      professor.call(listPostedOpeningsEndpoint, { cursor }),
    );
    expect(openings.map(({ id }) => id)).toEqual(openingIds.toReversed());
  });

  test('counts the undecided applications', async () => {
    const { professor, openingId } = await createApplication();
    await createApplicant(openingId);
    const { items } = await professor.call(listPostedOpeningsEndpoint, {});
    expect(items).toMatchObject([{ id: openingId, pendingCount: 2 }]);
  });
});

test('only its professor can close an opening', async () => {
  const { openingId } = await createOpening();
  const otherProfessor = await createProfessor();
  await expect(otherProfessor.call(closeOpeningEndpoint, { openingId })).rejects.toMatchObject({
    code: 'not_found',
  });
});
