import type { Meetup } from '@carrel/common/entities/meetup';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useStyles';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import { useMeetupLabels } from './useMeetupLabels';

export function MeetupCard({ meetup }: { meetup: Meetup }) {
  const navigation = useAppNavigation();
  const styles = useStyles(createStyles);
  const labels = useMeetupLabels(meetup);
  return (
    <AppPressable
      testID="meetup-card"
      label={joinDetails([labels.state, labels.place, labels.time])}
      onPress={() => navigation.navigate('Meetup', { connectionId: meetup.connectionId })}
      style={styles.card}
    >
      <Icon name="cafe" tone="accent" />
      <View style={layout.fill}>
        <AppText variant="caption" tone="accent">
          {labels.state}
        </AppText>
        <AppText variant="bodyBold" numberOfLines={1}>
          {meetup.venueName}
        </AppText>
        <AppText variant="detail" tone="muted">
          {labels.time}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </AppPressable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      marginHorizontal: SPACING.md,
      marginVertical: SPACING.xs,
      paddingHorizontal: 12,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.md,
      backgroundColor: palette.accentSoft,
    },
  });
