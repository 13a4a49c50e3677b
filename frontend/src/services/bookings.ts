import type { Booking } from '@carrel/common/entities/booking';
import { where } from 'firebase/firestore';
import { createQuerySource } from './liveSources';

/** The member's bookings: all of them, or those of one connection. */
export function getBookingsSource(userId: string, connectionId?: string) {
  const constraints = [where('memberIds', 'array-contains', userId)];
  if (connectionId) constraints.push(where('connectionId', '==', connectionId));
  return createQuerySource<Booking>({
    key: `bookings/${connectionId ?? 'all'}`,
    path: 'bookings',
    constraints,
    isPersisted: true,
  });
}
