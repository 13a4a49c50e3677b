import type { Connection } from '@carrel/common/entities/connection';
import { isMeetupOpen, type Meetup } from '@carrel/common/entities/meetup';
import { useSession } from '../../contexts/SessionContext';
import { useLiveData } from '../../hooks/useLiveData';
import { useNow } from '../../hooks/useNow';
import { getOpenMeetupsSource } from '../../services/meetups';

/** The connection's open meetup: null if there is none, undefined while it loads. */
export function useMeetup({ id, revealedAt }: Connection): Meetup | null | undefined {
  const { userId } = useSession();
  const now = useNow();
  const meetups = useLiveData(revealedAt && getOpenMeetupsSource(userId));
  if (!revealedAt) return null;
  if (!meetups) return undefined;
  return meetups.find((meetup) => meetup.connectionId === id && isMeetupOpen(meetup, now)) ?? null;
}
