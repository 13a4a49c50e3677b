import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../hooks/useStyles';
import type { MapViewHandle } from '../../types/mapView';
import { getErrorMessage } from '../../utils/errorMessage';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import type { PinsQuery } from './usePins';

interface MapOverlayProps {
  mapRef: RefObject<MapViewHandle | null>;
  query: PinsQuery;
  onOpenList: () => void;
}

function QueryBanner({ query }: { query: PinsQuery }) {
  const { t } = useTranslation();
  // The screen shows its own banner while offline.
  if (!useIsOnline()) return null;
  if (query.error) {
    return (
      <Banner isInset icon="alert-circle-outline" message={getErrorMessage(t, query.error)}>
        <ActionButton variant="outlined" label={t('common.retry')} onPress={query.refetch} />
      </Banner>
    );
  }
  return (
    query.data?.length === 0 && <Banner isInset icon="telescope-outline" message={t('map.empty')} />
  );
}

/** What lies over the map while no panel is open: its status, the camera controls and the list button. */
export function MapOverlay({ mapRef, query, onOpenList }: MapOverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const pins = query.data;
  return (
    <>
      <QueryBanner query={query} />
      <View style={styles.controls}>
        <View style={styles.controlGroup}>
          <IconButton
            icon="add"
            label={t('map.zoomIn')}
            onPress={() => mapRef.current?.zoomBy(1)}
          />
          <IconButton
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => mapRef.current?.zoomBy(-1)}
          />
          <IconButton
            icon="locate"
            tone="accent"
            label={t('map.recentre')}
            onPress={() => mapRef.current?.recentre()}
          />
        </View>
      </View>
      {(pins || !query.error) && (
        <ActionButton
          icon="list"
          label={pins ? t('map.nearbyCount', { count: pins.length }) : t('common.loading')}
          isBusy={!pins}
          onPress={onOpenList}
          style={styles.listButton}
        />
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    controls: {
      flex: 1,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      paddingHorizontal: SPACING.md,
      paddingBottom: SPACING.sm,
      pointerEvents: 'box-none',
    },
    controlGroup: {
      borderRadius: RADII.round,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.background,
    },
    listButton: { alignSelf: 'center', marginBottom: SPACING.lg, borderRadius: RADII.round },
  });
