import { addMilliseconds, MINUTE_MS } from '@carrel/common/duration';
import { findStartTimeError } from '@carrel/common/rules/meetups';
import { listVenuesByDistance } from '@carrel/common/rules/midpoint';

export const KRAKOW = { lat: 50.066, lng: 19.919 };

/**
 * A valid proposal at any hour: it uses the venue nearest to Kraków where the start falls within
 * meetup hours. With the default `leadTimeMs`, check-in is open at once.
 */
export function buildUpcomingProposal(
  connectionId: string,
  now: Date,
  leadTimeMs = 110 * MINUTE_MS,
) {
  const startsAt = addMilliseconds(now, leadTimeMs);
  const venue = listVenuesByDistance(KRAKOW).find(
    ({ timeZone }) => findStartTimeError(startsAt, timeZone, now) === null,
  );
  if (!venue) throw new Error(`No venue allows startsAt ${startsAt.toISOString()}.`);
  return { connectionId, venueId: venue.id, startsAt: startsAt.getTime() };
}
