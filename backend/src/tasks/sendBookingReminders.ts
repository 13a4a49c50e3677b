import type { BackendContext } from '../context';
import { getBookings } from '../models/bookings';
import { findConnection } from '../models/connections';
import { readDocument, readQuery, runTransaction } from '../models/database';

const REMINDER_BATCH_SIZE = 200;

async function sendBookingReminder(context: BackendContext, bookingId: string): Promise<void> {
  const reference = getBookings().doc(bookingId);
  const connection = await runTransaction(async (transaction) => {
    const booking = await readDocument(reference, transaction);
    if (!booking?.remindAt) return undefined;
    const bookedConnection = await findConnection(booking.connectionId, transaction);
    transaction.update(reference, { remindAt: null });
    return booking.endsAt > context.now ? bookedConnection : undefined;
  });
  if (!connection) return;
  for (const actorId of connection.memberIds) {
    await context.emitEvent('partnerActed', { connection, actorId, kind: 'bookingReminder' });
  }
}

export async function sendBookingReminders(context: BackendContext): Promise<void> {
  const bookings = await readQuery(
    getBookings().where('remindAt', '<=', context.now).limit(REMINDER_BATCH_SIZE),
  );
  for (const { id } of bookings) await sendBookingReminder(context, id);
}
