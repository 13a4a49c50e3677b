import type { Profile } from '@carrel/common/entities/profile';
import { buildEmptyProgress, type Progress } from '@carrel/common/entities/progress';
import { getLevel } from '@carrel/common/rules/xp';
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { createBatch, getCollection } from './database';
import { getProfiles } from './profiles';

const MAX_ATTEMPT_COUNT = 40;
const CONFLICT_CODES: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS];

export const getProgressDocuments = () => getCollection<Progress>('progress');

/** Returns the new state, or null to write nothing. Writes added to `batch` commit with it. */
type ProgressUpdater = (current: {
  progress: Progress;
  profile: Profile;
  batch: WriteBatch;
}) => Promise<Progress | null> | Progress | null;

async function commitUpdate(userId: string, updater: ProgressUpdater): Promise<void> {
  const [progressSnapshot, profileSnapshot] = await Promise.all([
    getProgressDocuments().doc(userId).get(),
    getProfiles().doc(userId).get(),
  ]);
  const profile = profileSnapshot.data();
  if (!profile) return;
  const before = progressSnapshot.data() ?? buildEmptyProgress(userId);
  const batch = createBatch();
  const after = await updater({ progress: before, profile, batch });
  if (!after) return;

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
  await batch.commit();
}

/**
 * An optimistic transaction: it commits only if the progress and the profile are unchanged since
 * they were read, and otherwise starts again. It holds no lock that could delay the person's actions.
 */
export async function updateProgress(userId: string, updater: ProgressUpdater): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await commitUpdate(userId, updater);
    } catch (error) {
      const isConflict =
        error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
