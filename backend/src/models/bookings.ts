import { ApiError } from '@carrel/common/api/endpoint';
import { DAY_MS, HOUR_MS } from '@carrel/common/duration';
import { selectUpcomingBookings, type Booking } from '@carrel/common/entities/booking';
import { getPartnerId, type Connection } from '@carrel/common/entities/connection';
import type { Profile } from '@carrel/common/entities/profile';
import { isSlotFree, listUpcomingSlots, type Slot } from '@carrel/common/rules/slots';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getActiveConnection, getOwnConnection } from './connections';
import { getCollection, readDocument, readQuery, runTransaction, tryCreate } from './database';
import { addSystemMessage } from './messages';
import { findOfficeHours } from './officeHours';

const REMINDER_LEAD_MS = HOUR_MS;

export const getBookings = () => getCollection<Booking>('bookings');

export function queryBookingsOf(userId: string) {
  return getBookings().where('memberIds', 'array-contains', userId);
}

/** One slot has one id, so the database admits only one of several simultaneous bookings. */
function getBookingId(hostId: string, startsAt: number): string {
  return `${hostId}_${startsAt}`;
}

function buildBooking(connection: Connection, hostId: string, slot: Slot, now: Date): Booking {
  return {
    id: getBookingId(hostId, slot.startsAt),
    connectionId: connection.id,
    hostId,
    memberIds: connection.memberIds,
    startsAt: new Date(slot.startsAt),
    endsAt: new Date(slot.endsAt),
    remindAt: new Date(slot.startsAt - REMINDER_LEAD_MS),
    createdAt: now,
    expiresAt: new Date(slot.endsAt + DAY_MS),
  };
}

function addBookingMessage(
  transaction: Transaction,
  { id, connectionId, createdAt }: Booking,
  senderId: string,
  code: 'bookingCreated' | 'bookingCancelled',
): void {
  // A cancelled slot can be booked again under the same id.
  const causeId = `${id}_${createdAt.getTime()}`;
  addSystemMessage(transaction, { connectionId, senderId, code, causeId });
}

async function listFreeSlots(hostId: string, now: Date, transaction?: Transaction) {
  const officeHours = await findOfficeHours(hostId, transaction);
  if (!officeHours) return [];
  // Read without a lock, so that one host's students do not contend. This is safe because the
  // schedule is locked, its slots do not overlap, and the booking id guards each slot.
  const bookings = await readQuery(queryBookingsOf(hostId));
  return listUpcomingSlots(officeHours, now).filter((slot) => isSlotFree(slot, bookings));
}

export async function listPartnerSlots(
  { now }: BackendContext,
  student: Profile,
  connectionId: string,
): Promise<Slot[]> {
  if (student.role !== 'student') throw new ApiError('forbidden');
  const connection = await getActiveConnection(student.userId, connectionId);
  return listFreeSlots(getPartnerId(connection, student.userId), now);
}

export async function bookSlot(
  context: BackendContext,
  { userId, role }: Profile,
  { connectionId, startsAt }: { connectionId: string; startsAt: number },
): Promise<string> {
  if (role !== 'student') throw new ApiError('forbidden');
  const { now } = context;
  const attempt = runTransaction(async (transaction) => {
    const connection = await getActiveConnection(userId, connectionId, transaction);
    const hostId = getPartnerId(connection, userId);
    const freeSlots = await listFreeSlots(hostId, now, transaction);
    const slot = freeSlots.find((freeSlot) => freeSlot.startsAt === startsAt);
    if (!slot) throw new ApiError('slot_unavailable');

    const ownBookings = await readQuery(queryBookingsOf(userId), transaction);
    if (selectUpcomingBookings(ownBookings, now).some((booking) => booking.hostId === hostId))
      throw new ApiError('already_booked');
    if (!isSlotFree(slot, ownBookings)) throw new ApiError('booking_conflict');

    const booking = buildBooking(connection, hostId, slot, now);
    transaction.create(getBookings().doc(booking.id), booking);
    addBookingMessage(transaction, booking, userId, 'bookingCreated');
    return { booking, connection };
  });
  if (!(await tryCreate(attempt))) throw new ApiError('slot_unavailable');
  const { booking, connection } = await attempt;
  await context.emitEvent('partnerActed', { connection, actorId: userId, kind: 'bookingCreated' });
  return booking.id;
}

export async function cancelBooking(context: BackendContext, userId: string, bookingId: string) {
  const reference = getBookings().doc(bookingId);
  const connection = await runTransaction(async (transaction) => {
    const booking = await readDocument(reference, transaction);
    if (!booking?.memberIds.includes(userId) || booking.endsAt <= context.now)
      throw new ApiError('not_found');
    const ownConnection = await getOwnConnection(userId, booking.connectionId, transaction);
    transaction.delete(reference);
    addBookingMessage(transaction, booking, userId, 'bookingCancelled');
    return ownConnection;
  });
  await context.emitEvent('partnerActed', {
    connection,
    actorId: userId,
    kind: 'bookingCancelled',
  });
}
