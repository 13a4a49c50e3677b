import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useStyles } from '../../hooks/useStyles';
import { RADII, SPACING, type Palette } from '../../utils/theme';

const ASPECT_RATIO = 4 / 3;
const ZOOM_FACTOR = 2.5;

/** A photo of a document, which can be enlarged to read its small print. */
export function IdPhoto({ photoUrl }: { photoUrl: string }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [frameWidth, setFrameWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const width = isZoomed ? frameWidth * ZOOM_FACTOR : frameWidth;
  return (
    <View style={styles.frame} onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}>
      <ScrollView horizontal scrollEnabled={isZoomed} tabIndex={isZoomed ? 0 : -1}>
        <Image
          accessible
          accessibilityLabel={t('verification.idPhoto')}
          source={{ uri: photoUrl }}
          resizeMode="contain"
          style={{ width, height: width / ASPECT_RATIO }}
        />
      </ScrollView>
      <IconButton
        isFilled
        role="switch"
        aria-checked={isZoomed}
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={t('verification.zoom')}
        onPress={() => setIsZoomed(!isZoomed)}
        style={styles.zoomButton}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', borderRadius: RADII.lg, backgroundColor: palette.card },
    zoomButton: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
  });
