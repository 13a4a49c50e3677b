import { askCoachEndpoint } from '@carrel/common/api/coach';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createParticipants, exerciseEveryEndpoint } from '../support/exercises';
import { createMember, VERIFIED } from '../support/members';
import { postJson } from '../support/postJson';

const OWNED_ID_FIELDS = [
  'connectionId',
  'callId',
  'meetupId',
  'bookingId',
  'sessionId',
  'reportId',
  'openingId',
];
// Anyone may read an opening and apply to it, and a coach chat starts under a new id.
const OPEN_PATHS = ['/openings/get', '/applications/submit', askCoachEndpoint.path];

const validRequests = [];
const strangerAttempts = [];
let strangers, participants;

const listIdFields = (body: object) =>
  Object.keys(body).filter((field) => field.endsWith('Id') && body[field]);

/** Runs before the owner's request, so that no later state of the resource can explain a refusal. */
async function replayAsStrangers({ path, body }) {
  if (OPEN_PATHS.includes(path) || !OWNED_ID_FIELDS.some((field) => body[field])) return;
  for (const { token } of strangers) {
    const { status } = await postJson(path, body, token);
    strangerAttempts.push({ path, status });
  }
}

beforeAll(async () => {
  strangers = [
    await createMember({ profile: VERIFIED }),
    await createMember({ role: 'professor', profile: VERIFIED }),
  ];
  backend.interceptRequest = async (request, handle) => {
    const isStranger = strangers.some(({ token }) => request.get('authorization').endsWith(token));
    if (!isStranger && listIdFields(request.body).length > 0) {
      validRequests.push({ path: request.path, body: request.body });
      await replayAsStrangers(request);
    }
    await handle();
  };
  participants = await createParticipants();
  await exerciseEveryEndpoint(participants);
}, 300_000);

test('a stranger is refused every request that its owner then makes successfully', () => {
  expect(strangerAttempts).not.toEqual([]);
  expect(strangerAttempts.filter(({ status }) => status !== 403 && status !== 404)).toEqual([]);
});

test("no combination of other people's ids gives a stranger a 500 or their private data", async () => {
  const foreignIds = new Set(
    validRequests.flatMap(({ body }) => listIdFields(body).map((field) => body[field])),
  );
  const mixedRequests = fc.constantFrom(...validRequests).chain(({ path, body }) => {
    const idEntries = listIdFields(body).map((field) => [
      field,
      fc.oneof(fc.constant(body[field]), fc.constantFrom(...foreignIds)),
    ]);
    return fc
      .record(Object.fromEntries(idEntries))
      .map((ids) => ({ path, body: { ...body, ...ids } }));
  });
  const privateTexts = [participants.student, participants.professor].flatMap(
    ({ realName, email, pseudonym }) => [realName, email, `by ${pseudonym}`],
  );

  const property = fc.asyncProperty(
    mixedRequests,
    fc.constantFrom(...strangers),
    async ({ path, body }, { token }) => {
      const { status, text } = await postJson(path, body, token);
      expect(status).toBeLessThan(500);
      for (const privateText of privateTexts) expect(text).not.toContain(privateText);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 300 });
});
