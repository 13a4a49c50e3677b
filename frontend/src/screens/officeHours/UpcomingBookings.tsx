import type { Booking } from '@carrel/common/entities/booking';
import type { Connection } from '@carrel/common/entities/connection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/AppPressable';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PersonRow } from '../../components/PersonRow';
import { Section } from '../../components/Section';
import { useConnections } from '../../contexts/ConnectionsContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { usePartner } from '../../hooks/usePartner';
import { joinDetails } from '../../utils/formatters';
import { BookingDialog } from './BookingDialog';
import { useUpcomingBookings } from './useUpcomingBookings';

function BookingRow({ booking, connection }: { booking: Booking; connection: Connection }) {
  const { name, avatar, photoUrl } = usePartner(connection);
  const time = useLanguage().formatDate(booking.startsAt, 'dateTime');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <AppPressable label={joinDetails([name, time])} onPress={() => setIsDialogOpen(true)}>
        <PersonRow avatar={avatar} photoUrl={photoUrl} name={name} details={[time]}>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </PersonRow>
      </AppPressable>
      {isDialogOpen && (
        <BookingDialog
          booking={booking}
          connection={connection}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function UpcomingBookings() {
  const { t } = useTranslation();
  const connections = useConnections();
  const bookings = useUpcomingBookings();
  if (!bookings?.length) return null;
  return (
    <Section caption={t('officeHours.bookings')}>
      <Card>
        {bookings.map((booking) => {
          const connection = connections?.find(({ id }) => id === booking.connectionId);
          return (
            connection && <BookingRow key={booking.id} booking={booking} connection={connection} />
          );
        })}
      </Card>
    </Section>
  );
}
