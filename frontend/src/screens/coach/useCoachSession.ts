import type { CoachSession } from '@carrel/common/entities/coachSession';
import { useSession } from '../../contexts/SessionContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getCoachSessionSource } from '../../services/coachSessions';

/** Returns undefined while loading or without a `sessionId`, and null for a missing session. */
export function useCoachSession(sessionId: string | null): CoachSession | null | undefined {
  const { userId } = useSession();
  const sessions = useLiveData(sessionId ? getCoachSessionSource(userId, sessionId) : null);
  return sessions && (sessions[0] ?? null);
}
