import type { Connection } from '@carrel/common/entities/connection';
import { AreaRequestBanner } from './AreaRequestBanner';
import { MeetupCard } from './MeetupCard';
import { useMeetup } from './useMeetup';

/** Below the chat header: the open meetup, or else a pending request for one's area. */
export function MeetupStrip({ connection }: { connection: Connection }) {
  const meetup = useMeetup(connection);
  if (meetup) return <MeetupCard meetup={meetup} />;
  return connection.revealedAt && <AreaRequestBanner connectionId={connection.id} />;
}
