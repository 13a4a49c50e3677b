import { findUser } from '@carrel/backend/models/users';
import { expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createMember, getProfile } from '../support/members';

/** Returns the pause that `writeCount` profile triggers within one minute leave. */
async function getPauseAfterWrites(writeCount, changes) {
  const before = await getProfile(await createMember());
  const { userId } = before;
  const context = backend.getContext();
  for (let index = 0; index < writeCount; index++)
    await context.emitEvent('profileWritten', { userId, before, after: { ...before, ...changes } });
  return (await findUser(userId)).editPausedUntil;
}

test('100 profile edits in a minute cause no pause', async () => {
  expect(await getPauseAfterWrites(100, { about: 'Edited' })).toBeNull();
});

test('the 101st profile edit in a minute pauses editing', async () => {
  expect(await getPauseAfterWrites(101, { about: 'Edited' })).toBeInstanceOf(Date);
});

test("the server's writes to a profile cause no pause", async () => {
  expect(await getPauseAfterWrites(101, { activeConnectionCount: 5 })).toBeNull();
});
