import type { Connection } from '@carrel/common/entities/connection';
import type { Meetup } from '@carrel/common/entities/meetup';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { PersonRow } from '../../components/PersonRow';
import { usePartner } from '../../hooks/usePartner';
import { layout } from '../../utils/layout';
import { useMeetupLabels } from './useMeetupLabels';

function DetailRow({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} tone="accent" />
      </View>
      <View style={layout.fill}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="detail" tone="muted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

export function MeetupSummary({ connection, meetup }: { connection: Connection; meetup: Meetup }) {
  const { t } = useTranslation();
  const { avatar, photoUrl, name } = usePartner(connection);
  const labels = useMeetupLabels(meetup);
  return (
    <Card>
      <View aria-live="polite">
        <PersonRow avatar={avatar} photoUrl={photoUrl} name={name} details={[labels.state]}>
          {meetup.state === 'checkedIn' && (
            <Icon name="checkmark-circle" size={32} tone="success" />
          )}
        </PersonRow>
      </View>
      <DetailRow icon="location-outline" title={meetup.venueName} detail={meetup.venueCityName} />
      <DetailRow
        icon="time-outline"
        title={labels.time}
        detail={t('meetup.localTime', { city: meetup.venueCityName })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  icon: { width: 48, alignItems: 'center' },
});
