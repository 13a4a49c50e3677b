import { createBatch } from '@carrel/backend/models/database';
import { MAX_MODERATOR_COUNT } from '@carrel/backend/models/moderators';
import { findUser, getUsers } from '@carrel/backend/models/users';
import { listModeratorsEndpoint, setModeratorEndpoint } from '@carrel/common/api/moderation';
import { beforeAll, expect, test } from 'vitest';
import { createMember, type Member } from '../support/members';
import { createModerator } from '../support/moderation';

let moderator: Member;

beforeAll(async () => {
  moderator = await createModerator();
  const user = await findUser(moderator.userId);
  const batch = createBatch();
  for (let index = 1; index < MAX_MODERATOR_COUNT; index++) {
    const id = `moderator${index}`;
    batch.create(getUsers().doc(id), { ...user, id });
  }
  await batch.commit();
});

test('a full team admits no further moderator', async () => {
  const { userId } = await createMember();
  await expect(
    moderator.call(setModeratorEndpoint, { userId, isModerator: true }),
  ).rejects.toMatchObject({ code: 'too_many_moderators' });
});

test('the list holds every member of a full team', async () => {
  const { moderators } = await moderator.call(listModeratorsEndpoint, {});
  expect(moderators).toHaveLength(MAX_MODERATOR_COUNT);
});
