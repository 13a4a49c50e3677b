import type { Connection } from '@carrel/common/entities/connection';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAdapters } from '../../contexts/AdaptersContext';
import { usePartner } from '../../hooks/usePartner';
import { useStyles } from '../../hooks/useStyles';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import { AvatarTile } from './AvatarTile';

interface CallStageProps {
  connection: Connection;
  /** The text below the partner's name. */
  status: ReactNode;
  isRinging: boolean;
  hasRemoteVideo?: boolean;
  /** Shown in a corner of the partner's tile. */
  children?: ReactNode;
}

/** The partner's name and the call's status, above their avatar or picture. */
export function CallStage({
  connection,
  status,
  isRinging,
  hasRemoteVideo,
  children,
}: CallStageProps) {
  const styles = useStyles(createStyles);
  const { callTransport } = useAdapters();
  const { name, avatar, photoUrl } = usePartner(connection);
  return (
    <>
      <View>
        <AppText variant="display" isCentered numberOfLines={2}>
          {name}
        </AppText>
        <AppText testID="call-status" tone="muted" isCentered style={styles.status}>
          {status}
        </AppText>
      </View>
      <View style={styles.stage}>
        <View testID="partner-tile" style={StyleSheet.absoluteFill}>
          {hasRemoteVideo && callTransport ? (
            <callTransport.RemoteVideo />
          ) : (
            <AvatarTile avatar={avatar} photoUrl={photoUrl} isPulsing={isRinging} />
          )}
        </View>
        {children}
      </View>
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    status: { fontVariant: ['tabular-nums'] },
    stage: {
      flexGrow: 1,
      minHeight: 200,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      padding: SPACING.sm,
      overflow: 'hidden',
      borderRadius: RADII.lg,
      backgroundColor: palette.card,
    },
  });
