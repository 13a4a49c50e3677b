import { getBookings, queryBookingsOf } from '../models/bookings';
import { deleteQueryResults, readQuery } from '../models/database';
import { getOfficeHoursReference } from '../models/officeHours';
import { defineDocumentSource } from '../personalData/source';
import { officeHoursRoutes } from '../routes/officeHours';
import { sendBookingReminders } from '../tasks/sendBookingReminders';
import type { Feature } from './feature';

export const officeHoursFeature: Feature = {
  routes: officeHoursRoutes,
  receivers: {
    connectionClosed: (_context, { connection }) =>
      deleteQueryResults(getBookings().where('connectionId', '==', connection.id)),
  },
  scheduledJobs: [sendBookingReminders],
  personalData: [
    defineDocumentSource('officeHours', getOfficeHoursReference),
    {
      name: 'bookings',
      async exportData(userId) {
        const bookings = await readQuery(queryBookingsOf(userId));
        return bookings.map(({ startsAt, endsAt, createdAt }) => ({ startsAt, endsAt, createdAt }));
      },
      purgeData: (userId) => deleteQueryResults(queryBookingsOf(userId)),
    },
  ],
};
