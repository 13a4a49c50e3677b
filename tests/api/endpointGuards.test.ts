import { getCollection } from '@carrel/backend/models/database';
import { DAY_MS } from '@carrel/common/duration';
import { beforeAll, describe, expect, test } from 'vitest';
import { backend, ENDPOINTS } from '../support/backend';
import { createMember } from '../support/members';
import { postJson } from '../support/postJson';

let moderator, bannedModerator;

beforeAll(async () => {
  moderator = await createMember({ isModerator: true });
  bannedModerator = await createMember({ isModerator: true, profile: { status: 'banned' } });
});

describe.each(ENDPOINTS)('$path', ({ path, access, maxBodyBytes = 16 * 1024 }) => {
  test('refuses an oversized body', async () => {
    expect(
      (await postJson(path, { padding: 'x'.repeat(maxBodyBytes) }, moderator.token)).status,
    ).toBe(413);
  });

  test('counts the requests that other instances have served', async () => {
    // Midnight starts every window, so both requests fall into the same one.
    backend.setTime(new Date(Math.ceil(Date.now() / DAY_MS) * DAY_MS));
    await postJson(path, null, moderator.token);
    const { docs } = await getCollection('rateLimits')
      .where('expiresAt', '>', backend.getTime())
      .get();
    await Promise.all(docs.map(({ ref }) => ref.update({ count: 1_000_000 })));
    expect((await postJson(path, null, moderator.token)).status).toBe(429);
  });

  if (access !== 'public') {
    test('refuses a request with no token', async () => {
      expect((await postJson(path, {})).status).toBe(401);
    });
  }

  if (access === 'member' || access === 'moderator') {
    test("refuses a banned person's valid token", async () => {
      expect((await postJson(path, {}, bannedModerator.token)).status).toBe(403);
    });
  }
});
