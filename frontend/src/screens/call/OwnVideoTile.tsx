import { CameraView } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { useAccount } from '../../contexts/AccountContext';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useStyles } from '../../hooks/useStyles';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';

function CameraPreview() {
  const { callTransport } = useAdapters();
  if (callTransport?.LocalVideo) return <callTransport.LocalVideo />;
  return <CameraView facing="front" mirror style={layout.fill} />;
}

/** What the partner sees of this member. The camera is open only while its preview is mounted. */
export function OwnVideoTile({ isCameraOn }: { isCameraOn: boolean }) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const styles = useStyles(createStyles);
  return (
    <View testID="own-tile" style={[layout.centered, styles.tile]}>
      {isCameraOn ? (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CameraPreview />
        </View>
      ) : (
        <>
          <PersonaAvatar avatar={profile.avatar} />
          <AppText variant="caption" tone="muted" isCentered>
            {t('call.cameraOff')}
          </AppText>
        </>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      width: '28%',
      minHeight: 128,
      padding: SPACING.xs,
      overflow: 'hidden',
      borderRadius: RADII.md,
      backgroundColor: palette.background,
    },
  });
