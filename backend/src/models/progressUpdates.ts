import type { Profile } from '@carrel/common/entities/profile';
import { buildEmptyProgress, type Progress } from '@carrel/common/entities/progress';
import { getLevel } from '@carrel/common/rules/xp';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { createBatch } from './database';
import { assignShards, maintainShards, writeShardChanges } from './leaderboardShards';
import { getProfiles } from './profiles';
import { getProgressDocuments } from './progress';
import { isWriteConflict } from './writeConflict';

const MAX_ATTEMPT_COUNT = 40;

/** Returns the new state, or null to write nothing. Writes added to `batch` commit with it. */
type ProgressUpdater = (current: {
  progress: Progress;
  profile: Profile;
  batch: WriteBatch;
}) => Promise<Progress | null> | Progress | null;

async function commitUpdate({ now }: BackendContext, userId: string, updater: ProgressUpdater) {
  const [progressSnapshot, profileSnapshot] = await Promise.all([
    getProgressDocuments().doc(userId).get(),
    getProfiles().doc(userId).get(),
  ]);
  const profile = profileSnapshot.data();
  if (!profile) return;
  const before = progressSnapshot.data() ?? buildEmptyProgress(userId);
  const batch = createBatch();
  const updated = await updater({ progress: before, profile, batch });
  if (!updated) return;

  const after = assignShards(updated, profile, now);
  if (progressSnapshot.exists) {
    batch.update(
      progressSnapshot.ref,
      { ...after },
      { lastUpdateTime: progressSnapshot.updateTime },
    );
  } else {
    batch.create(progressSnapshot.ref, after);
  }
  batch.update(
    profileSnapshot.ref,
    { xp: after.xp, level: getLevel(after.xp) },
    { lastUpdateTime: profileSnapshot.updateTime },
  );
  writeShardChanges(batch, before, after);
  await batch.commit();
  await maintainShards(before, after, now);
}

/**
 * An optimistic transaction: it commits only if the progress and the profile are unchanged since
 * they were read, and otherwise starts again. It holds no lock that could delay the person's actions.
 */
export async function updateProgress(
  context: BackendContext,
  userId: string,
  updater: ProgressUpdater,
): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await commitUpdate(context, userId, updater);
    } catch (error) {
      if (!isWriteConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

export function setListing(context: BackendContext, userId: string, isListed: boolean) {
  return updateProgress(context, userId, ({ progress }) => ({ ...progress, isListed }));
}

/** Moves a person to the leaderboards that their current profile belongs on. */
export async function syncListing(context: BackendContext, userId: string): Promise<void> {
  const { exists } = await getProgressDocuments().doc(userId).get();
  if (exists) await updateProgress(context, userId, ({ progress }) => progress);
}
