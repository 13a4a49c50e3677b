import type { Position } from '../rules/grid';

export const OPEN_MEETUP_STATES = ['proposed', 'accepted', 'checkedIn'] as const;

/** `meetups/{id}`: read by its two members, written by the server. Member A is the proposer. */
export interface Meetup {
  id: string;
  connectionId: string;
  proposerId: string;
  memberIds: string[];
  venueName: string;
  venueCityName: string;
  venueLat: number;
  venueLng: number;
  venueTimeZone: string;
  startsAt: Date;
  state: (typeof OPEN_MEETUP_STATES)[number] | 'declined' | 'cancelled' | 'completed';
  checkedInA: boolean;
  checkedInB: boolean;
  /** The deadline of the current state; null once the state is final. */
  closesAt: Date | null;
  reminderDueAt: Date | null;
}

/** `meetupCodes/{meetupId}_{userId}`: read only by `userId`, since rules cannot hide a field. */
export interface MeetupCode {
  meetupId: string;
  userId: string;
  code: string;
  /** How often `userId` has entered a wrong code for the partner. */
  wrongGuessCount: number;
  expiresAt: Date;
}

/** `areaRequests/{connectionId}_{recipientId}`: read by its two members, written by the server. */
export interface AreaRequest {
  connectionId: string;
  memberIds: string[];
  /** The member whose area is requested. */
  recipientId: string;
  state: 'pending' | 'shared' | 'declined';
  /** The centre of a 5 km area, once shared. */
  area: Position | null;
  expiresAt: Date;
}

export function isMeetupOpen({ closesAt }: Meetup, now: Date): boolean {
  return closesAt !== null && now <= closesAt;
}

export function getCheckInFlagName(meetup: Meetup, userId: string) {
  return meetup.proposerId === userId ? 'checkedInA' : 'checkedInB';
}
