import { requestDeletionEndpoint } from '@carrel/common/api/accounts';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { backend, ENDPOINTS } from '../support/backend';
import { createParticipants, exerciseEveryEndpoint } from '../support/exercises';
import { createMember, VERIFIED } from '../support/members';
import { postJson } from '../support/postJson';

const PRIVATE_ID_FIELDS = [
  'connectionId',
  'callId',
  'meetupId',
  'bookingId',
  'sessionId',
  'applicationId',
  'reportId',
];

const unexpectedValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    '',
    ' ',
    '..',
    'a/b',
    '__name__',
    'constructor',
    '\0',
    '\ud800',
    'x'.repeat(1600),
    -1,
    0,
    0.5,
    1e308,
    Number.MAX_SAFE_INTEGER,
    [''],
    ['a/b'],
  ),
);

/** One successful request per path, as the exercises made it. */
const validRequests = new Map();
let participants;

beforeAll(async () => {
  backend.interceptRequest = async (request, handle) => {
    await handle();
    const token = request.get('authorization').replace('Bearer ', '');
    if (!validRequests.has(request.path))
      validRequests.set(request.path, { body: request.body, token });
  };
  participants = await createParticipants();
  await exerciseEveryEndpoint(participants);
}, 300_000);

describe.each(ENDPOINTS)('$path', ({ path }) => {
  test('is covered by an exercise', () => {
    expect(validRequests.has(path)).toBe(true);
  });

  test("gives a stranger nothing for other people's ids", async () => {
    const stranger = await createMember({ role: 'professor', profile: VERIFIED });
    const { body } = validRequests.get(path);
    const { status, text } = await postJson(path, body, stranger.token);
    expect(status).toBeLessThan(500);
    if (PRIVATE_ID_FIELDS.some((field) => body[field])) expect(status).toBeGreaterThanOrEqual(400);
    for (const { realName, email, pseudonym } of [participants.student, participants.professor]) {
      for (const privateText of [realName, email, `by ${pseudonym}`])
        expect(text).not.toContain(privateText);
    }
  });

  test('never answers a malformed body with a 500', async () => {
    const { body, token: recordedToken } = validRequests.get(path);
    // A deletion request revokes the token that made it.
    const token =
      path === requestDeletionEndpoint.path ? (await createMember()).token : recordedToken;
    expect((await postJson(path, null, token)).status).toBe(400);
    const changedBodies = Object.keys(body).map((field) =>
      unexpectedValues.map((value) => ({ ...body, [field]: value })),
    );
    const property = fc.asyncProperty(
      fc.oneof(unexpectedValues, ...changedBodies),
      async (malformedBody) => {
        // A new key starts new rate-limit counters, so that every request reaches its handler.
        backend.dependencies.settings.HASH_KEY = randomUUID();
        expect((await postJson(path, malformedBody, token)).status).toBeLessThan(500);
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 5 + 15 * changedBodies.length });
  });
});
