import { DateTime } from 'luxon';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../duration';
import type { Connection } from '../entities/connection';
import type { Profile } from '../entities/profile';
import { isAdult } from './age';

export const MAX_WRONG_GUESS_COUNT = 5;

const EARLIEST_HOUR = 8;
const LATEST_HOUR = 22;
const MAX_LEAD_TIME_MS = 90 * DAY_MS;
const CHECK_IN_MARGIN_MS = 2 * HOUR_MS;

export const ELIGIBILITY_ERRORS = [
  'connection_inactive',
  'reveal_required',
  'age_groups_differ',
  'minor_id_check_required',
  'meetup_verification_required',
  'partner_unverified',
] as const;

type Attendee = Pick<Profile, 'adultFrom' | 'verification' | 'verificationMethod'>;

/** Returns why `member` and `partner` may not meet at `time`, or null if they may. */
export function findEligibilityError(
  connection: Pick<Connection, 'state' | 'revealedAt'>,
  member: Attendee,
  partner: Attendee,
  time: Date,
): (typeof ELIGIBILITY_ERRORS)[number] | null {
  if (connection.state !== 'active') return 'connection_inactive';
  if (!connection.revealedAt) return 'reveal_required';
  if (isAdult(member, time) !== isAdult(partner, time)) return 'age_groups_differ';
  // Age is self-declared, and only a moderator's review of an ID confirms it.
  const areAgesConfirmed = [member, partner].every(
    ({ verificationMethod }) => verificationMethod === 'document',
  );
  if (!isAdult(member, time) && !areAgesConfirmed) return 'minor_id_check_required';
  if (member.verification !== 'verified') return 'meetup_verification_required';
  if (partner.verification !== 'verified') return 'partner_unverified';
  return null;
}

function isWithinMeetupHours(startsAt: Date, timeZone: string): boolean {
  const localTime = DateTime.fromJSDate(startsAt, { zone: timeZone });
  const wholeHour = localTime.startOf('hour');
  return (
    localTime >= wholeHour.set({ hour: EARLIEST_HOUR }) &&
    localTime <= wholeHour.set({ hour: LATEST_HOUR })
  );
}

/** Returns why a meetup cannot start at `startsAt` in the venue's `timeZone`, or null if it can. */
export function findStartTimeError(startsAt: Date, timeZone: string, now: Date) {
  const isUpcoming = startsAt > now && startsAt <= addMilliseconds(now, MAX_LEAD_TIME_MS);
  if (!isUpcoming) return 'meetup_date_invalid';
  return isWithinMeetupHours(startsAt, timeZone) ? null : 'meetup_hours_invalid';
}

export function getCheckInWindow(startsAt: Date) {
  return {
    opensAt: addMilliseconds(startsAt, -CHECK_IN_MARGIN_MS),
    closesAt: addMilliseconds(startsAt, CHECK_IN_MARGIN_MS),
  };
}

export function isCheckInOpen(startsAt: Date, now: Date): boolean {
  const { opensAt, closesAt } = getCheckInWindow(startsAt);
  return now >= opensAt && now <= closesAt;
}
