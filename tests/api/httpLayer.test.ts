import { getCollection, readQuery } from '@carrel/backend/models/database';
import { createUnsubscribeUrl } from '@carrel/backend/notifications/unsubscribeLink';
import { publicSettingsEndpoint, suggestPseudonymsEndpoint } from '@carrel/common/api/accounts';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import { getAuth } from 'firebase-admin/auth';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { backend, ENDPOINTS } from '../support/backend';
import { createMember } from '../support/members';
import { postJson } from '../support/postJson';

const DEFAULT_RATE_LIMIT = { maxCount: 120, windowSeconds: 60 };

let member, otherMember;
let midnight = new Date(Math.ceil(Date.now() / DAY_MS) * DAY_MS);

const queryLiveCounters = () => getCollection('rateLimits').where('expiresAt', '>', midnight);

/** Has the effect of requests that other instances served. */
async function setLiveCounters(count: number) {
  const { docs } = await queryLiveCounters().get();
  await Promise.all(docs.map(({ ref }) => ref.update({ count })));
}

/** A null body passes every guard and then fails the request schema with status 400. */
async function probeStatus(path: string, { token } = member) {
  return (await postJson(path, null, token)).status;
}

beforeAll(async () => {
  member = await createMember({ isModerator: true });
  otherMember = await createMember({ isModerator: true });
});

// Each test has a day of its own, and a stopped clock, so that no window ends during it.
beforeEach(() => {
  midnight = addMilliseconds(midnight, DAY_MS);
  vi.spyOn(backend, 'getTime').mockReturnValue(midnight);
});

describe.each(ENDPOINTS)(
  'the rate limit of $path',
  ({ path, access, rateLimit = DEFAULT_RATE_LIMIT }) => {
    test('admits exactly the declared count', async () => {
      await probeStatus(path);
      await setLiveCounters(rateLimit.maxCount - 1);
      expect([await probeStatus(path), await probeStatus(path)]).toEqual([400, 429]);
    });

    if (access !== 'public') {
      test('applies per person', async () => {
        await probeStatus(path);
        await setLiveCounters(rateLimit.maxCount);
        expect([await probeStatus(path), await probeStatus(path, otherMember)]).toEqual([429, 400]);
      });
    }
  },
);

describe('an exhausted rate limit', () => {
  const { path, rateLimit = DEFAULT_RATE_LIMIT } = suggestPseudonymsEndpoint;

  beforeEach(async () => {
    await probeStatus(path);
    await setLiveCounters(rateLimit.maxCount);
    await probeStatus(path);
  });

  test('refuses further requests without a write', async () => {
    const counters = await readQuery(queryLiveCounters());
    expect(await probeStatus(path)).toBe(429);
    expect(await readQuery(queryLiveCounters())).toEqual(counters);
  });

  test('ends with its window', async () => {
    vi.mocked(backend.getTime).mockReturnValue(
      addMilliseconds(midnight, rateLimit.windowSeconds * 1000),
    );
    expect(await probeStatus(path)).toBe(400);
  });
});

describe("a public endpoint's rate limit behind the proxy", () => {
  async function probeForwardedStatus(forwardedFor: string) {
    const response = await fetch(backend.apiUrl + publicSettingsEndpoint.path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
      body: '{}',
    });
    return response.status;
  }

  beforeEach(async () => {
    await probeForwardedStatus('203.0.113.1');
    await setLiveCounters(publicSettingsEndpoint.rateLimit.maxCount);
  });

  test('applies per client address', async () => {
    expect(await probeForwardedStatus('203.0.113.2')).toBe(200);
  });

  test('ignores an address that the client put in the header', async () => {
    expect(await probeForwardedStatus('203.0.113.2, 203.0.113.1')).toBe(429);
  });
});

describe('the unsubscribe link', () => {
  async function postToLink(body = '') {
    const settings = { ...backend.dependencies.settings, API_URL: backend.apiUrl };
    const response = await fetch(createUnsubscribeUrl(settings, member.userId), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.status;
  }

  test('has a size limit', async () => {
    expect(await postToLink('x'.repeat(16 * 1024))).toBe(413);
  });

  test('has a rate limit', async () => {
    await postToLink();
    await setLiveCounters(1000);
    expect(await postToLink()).toBe(429);
  });
});

// The functions emulator adds CORS headers by itself, so the browser tests cannot show this.
test('a preflight request allows the Authorization header from any origin', async () => {
  const { headers } = await fetch(backend.apiUrl + publicSettingsEndpoint.path, {
    method: 'OPTIONS',
    headers: {
      Origin: 'https://carrel.example',
      'Access-Control-Request-Headers': 'authorization',
    },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization',
  });
});

test('an Auth outage is a server error, not an invalid token', async () => {
  vi.spyOn(getAuth(), 'verifyIdToken').mockRejectedValueOnce(new Error('Injected Auth outage.'));
  expect(await probeStatus(suggestPseudonymsEndpoint.path)).toBe(500);
});
