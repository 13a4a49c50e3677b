import { isBookingDue, type Booking } from '@carrel/common/entities/booking';
import type { Connection } from '@carrel/common/entities/connection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAccount } from '../../contexts/AccountContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { usePartner } from '../../hooks/usePartner';
import { useStyles } from '../../hooks/useStyles';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import { BookingDialog } from './BookingDialog';
import { useFreeSlots } from './useFreeSlots';
import { useUpcomingBookings } from './useUpcomingBookings';

interface StripButtonProps {
  label: string;
  isDue?: boolean;
  onPress: () => void;
}

function StripButton({ label, isDue, onPress }: StripButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <AppPressable
      label={label}
      onPress={onPress}
      style={[layout.row, styles.strip, isDue && styles.due]}
    >
      <Icon name={isDue ? 'call' : 'calendar-outline'} size={20} tone="accent" />
      <AppText variant="detailBold" tone={isDue ? 'accent' : 'text'} style={layout.fill}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </AppPressable>
  );
}

function BookedStrip({ booking, connection }: { booking: Booking; connection: Connection }) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const isDue = isBookingDue(booking, useNow());
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const detail = isDue ? t('officeHours.startCall') : formatDate(booking.startsAt, 'dateTime');
  return (
    <>
      <StripButton
        label={joinDetails([t('officeHours.title'), detail])}
        isDue={isDue}
        onPress={() => setIsDialogOpen(true)}
      />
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

function FreeSlotsStrip({ connectionId }: { connectionId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data } = useFreeSlots(connectionId);
  if (!data?.slots.length) return null;
  return (
    <StripButton
      label={t('officeHours.bookTitle')}
      onPress={() => navigation.navigate('BookSlot', { connectionId })}
    />
  );
}

function NextBooking({ connection, canBook }: { connection: Connection; canBook: boolean }) {
  const bookings = useUpcomingBookings(connection.id);
  if (!bookings) return null;
  if (bookings[0]) return <BookedStrip booking={bookings[0]} connection={connection} />;
  return canBook && <FreeSlotsStrip connectionId={connection.id} />;
}

/** One line under the header of a chat between a student and a mentor or professor. */
export function BookingStrip({ connection }: { connection: Connection }) {
  const isStudent = useAccount().profile.role === 'student';
  const isPartnerStudent = usePartner(connection).persona?.role === 'student';
  if (isStudent === isPartnerStudent) return null;
  return <NextBooking connection={connection} canBook={isStudent} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    strip: {
      marginHorizontal: SPACING.md,
      marginBottom: SPACING.xs,
      paddingHorizontal: 12,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.md,
      backgroundColor: palette.card,
    },
    due: { backgroundColor: palette.accentSoft },
  });
