import type { Call } from '@carrel/common/entities/call';
import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { usePartner } from '../../hooks/usePartner';
import { useStyles } from '../../hooks/useStyles';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import { HANG_UP_TRANSFORM } from './CallControl';
import { CallTimer } from './CallTimer';
import type { JoinedCall } from './useJoinCall';

interface CallBarProps {
  call: Call;
  connection: Connection;
  joinedCall: JoinedCall | null;
  onExpand: () => void;
  onHangUp: () => void;
}

/** A minimised call. */
export function CallBar({ call, connection, joinedCall, onExpand, onHangUp }: CallBarProps) {
  const { t } = useTranslation();
  const { name } = usePartner(connection);
  const styles = useStyles(createStyles);
  const ringingText = t(joinedCall ? 'call.status.outgoing' : 'call.status.incoming');
  const statusText = call.answeredAt ? t('call.status.notJoined') : ringingText;
  return (
    <View style={styles.bar}>
      <AppPressable
        label={joinDetails([statusText, name])}
        onPress={onExpand}
        style={[layout.fill, layout.row, styles.summary]}
      >
        <Icon name={joinedCall?.isMuted ? 'mic-off' : 'call'} size={20} tone="success" />
        <AppText variant="detailBold" numberOfLines={1} style={layout.fill}>
          {name}
        </AppText>
        <AppText variant="detail" tone="success" numberOfLines={1} style={styles.status}>
          {joinedCall && call.answeredAt ? <CallTimer answeredAt={call.answeredAt} /> : statusText}
        </AppText>
      </AppPressable>
      <IconButton
        icon="call"
        tone="background"
        label={t('call.hangUp')}
        onPress={onHangUp}
        style={styles.hangUp}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: SPACING.md,
      marginBottom: SPACING.sm,
      padding: 2,
      borderWidth: 1,
      borderRadius: RADII.round,
      borderColor: palette.success,
      backgroundColor: palette.card,
    },
    summary: { paddingHorizontal: 12 },
    status: { maxWidth: '50%', fontVariant: ['tabular-nums'] },
    hangUp: { backgroundColor: palette.danger, transform: HANG_UP_TRANSFORM },
  });
