import { useConnections } from '../../contexts/ConnectionsContext';
import { useSession } from '../../contexts/SessionContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getMeetupCodesSource, getOpenMeetupsSource } from '../../services/meetups';

/** Keeps meetups and codes on the device, so they can be read offline without an earlier visit. */
export function MeetupHost() {
  const { userId } = useSession();
  const hasRevealed = useConnections()?.some(({ revealedAt }) => revealedAt !== null);
  useLiveData(hasRevealed ? getOpenMeetupsSource(userId) : null);
  useLiveData(hasRevealed ? getMeetupCodesSource(userId) : null);
  return null;
}
