import { RADIUS_OPTIONS_KM, type PinFilters } from '@carrel/common/api/map';
import type { Position } from '@carrel/common/rules/grid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { QueryView } from '../../components/QueryView';
import { useAdapters } from '../../contexts/AdaptersContext';
import { SPACING } from '../../utils/theme';
import { PinList } from './PinList';
import { PinMap } from './PinMap';
import { RoleChips } from '../../components/RoleChips';
import { usePins } from './usePins';
import { VisibilityChip } from './VisibilityChip';

/** The people around `position`: on the map, or as a list in a build without one. */
export function NearbyPeople({ position }: { position: Position }) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const [filters, setFilters] = useState<PinFilters>({ role: 'everyone', radiusKm: 5 });
  const query = usePins(position, filters);

  const filterBar = (
    <>
      <RoleChips value={filters.role} onChange={(role) => setFilters({ ...filters, role })} />
      <View style={styles.row}>
        <ChipGroup
          label={t('map.radius')}
          options={RADIUS_OPTIONS_KM}
          value={filters.radiusKm}
          getLabel={(distance) => t('map.distance', { distance })}
          onChange={(radiusKm) => setFilters({ ...filters, radiusKm })}
        />
        <VisibilityChip />
      </View>
    </>
  );

  return MapView ? (
    <PinMap
      MapView={MapView}
      position={position}
      radiusKm={filters.radiusKm}
      query={query}
      filterBar={filterBar}
    />
  ) : (
    <>
      {filterBar}
      <QueryView query={query}>{(pins) => <PinList pins={pins} />}</QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
});
