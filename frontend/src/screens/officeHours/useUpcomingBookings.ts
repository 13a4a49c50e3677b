import { selectUpcomingBookings } from '@carrel/common/entities/booking';
import { useSession } from '../../contexts/SessionContext';
import { useLiveData } from '../../hooks/useLiveData';
import { useNow } from '../../hooks/useNow';
import { getBookingsSource } from '../../services/bookings';

/** Earliest first; undefined while they load. */
export function useUpcomingBookings(connectionId?: string) {
  const now = useNow();
  const bookings = useLiveData(getBookingsSource(useSession().userId, connectionId));
  return bookings && selectUpcomingBookings(bookings, now);
}
