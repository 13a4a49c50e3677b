import { AppText } from '@carrel/frontend/src/components/AppText';
import { useStyles } from '@carrel/frontend/src/hooks/useStyles';
import { isolateLeftToRight } from '@carrel/frontend/src/utils/formatters';
import { SPACING, type Palette } from '@carrel/frontend/src/utils/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getKilometreLength, type Camera } from './camera';

const DATA_CREDIT = isolateLeftToRight('© OpenStreetMap contributors · GeoNames');
const SCALE_LENGTHS_KM = [50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02];
const SHORTEST_SCALE_KM = 0.01;
const MAX_SCALE_PIXELS = 100;

/** The scale bar and the data credit. */
export function MapLegend({ camera, bottomInset }: { camera: Camera; bottomInset: number }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const pixelsPerKm = getKilometreLength(camera) * camera.scale;
  const distance =
    SCALE_LENGTHS_KM.find((lengthKm) => lengthKm * pixelsPerKm <= MAX_SCALE_PIXELS) ??
    SHORTEST_SCALE_KM;
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View
        aria-hidden
        testID="map-scale"
        style={[styles.scale, { bottom: bottomInset + SPACING.sm }]}
      >
        <AppText variant="caption">{t('map.distance', { distance })}</AppText>
        <View style={[styles.bar, { width: distance * pixelsPerKm }]} />
      </View>
      <AppText variant="caption" isCentered maxFontSizeMultiplier={1.2}>
        {DATA_CREDIT}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { justifyContent: 'flex-end', paddingBottom: 2, pointerEvents: 'none' },
    scale: { position: 'absolute', start: SPACING.md },
    bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: palette.muted },
  });
