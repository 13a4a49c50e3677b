import { buildEmptyProgress, type Progress } from '@carrel/common/entities/progress';
import { useEffect, useState } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useIsModalOpen } from '../../hooks/useModalPresence';
import { subscribeToSource } from '../../services/liveSources';
import { getProgressSource } from '../../services/progress';
import { CelebrationBanner } from './CelebrationBanner';
import { listCelebrations, type Celebration } from './celebrations';

const DISPLAY_DURATION_MS = 2500;

/** Shows celebrations one at a time. They wait while a full-screen modal would cover them. */
export function CelebrationHost() {
  const { userId } = useSession();
  const [queue, setQueue] = useState<Celebration[]>([]);
  const celebration = useIsModalOpen() ? undefined : queue[0];

  useEffect(() => {
    // The server's first value is the baseline, so nothing is replayed at start-up.
    let previous: Progress | undefined;
    return subscribeToSource(getProgressSource(userId), (value) => {
      const progress = value ?? buildEmptyProgress(userId);
      const celebrations = listCelebrations(previous ?? progress, progress);
      previous = progress;
      setQueue((pending) => [...pending, ...celebrations]);
    });
  }, [userId]);

  useEffect(() => {
    if (!celebration) return undefined;
    const timer = setTimeout(() => setQueue((pending) => pending.slice(1)), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [celebration]);

  return celebration && <CelebrationBanner celebration={celebration} />;
}
