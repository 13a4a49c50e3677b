import { addMilliseconds, MINUTE_MS } from '../duration';

export const EARLY_CALL_MINUTES = 5;

/** `bookings/{id}`: read by its two members, written by the server. Cancelling deletes it. */
export interface Booking {
  id: string;
  connectionId: string;
  /** The mentor or professor. */
  hostId: string;
  memberIds: string[];
  startsAt: Date;
  endsAt: Date;
  /** Null once the reminder has been sent. */
  remindAt: Date | null;
  createdAt: Date;
  expiresAt: Date;
}

/** The bookings that have not ended, earliest first. */
export function selectUpcomingBookings(bookings: Booking[], now: Date): Booking[] {
  return bookings
    .filter(({ endsAt }) => endsAt > now)
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
}

export function isBookingDue({ startsAt, endsAt }: Booking, now: Date): boolean {
  return addMilliseconds(now, EARLY_CALL_MINUTES * MINUTE_MS) >= startsAt && now < endsAt;
}
