import { MAX_PIN_COUNT, type Pin } from '@carrel/common/api/map';
import { getMapAudience } from '@carrel/common/rules/mapVisibility';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../contexts/AccountContext';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../utils/theme';
import { PersonLink } from './PersonLink';

export function PinList({ pins }: { pins: Pin[] }) {
  const { t } = useTranslation();
  const audience = getMapAudience(useAccount().profile, useNow());
  return (
    <FlashList
      data={pins}
      keyExtractor={({ card }) => card.userId}
      renderItem={({ item }) => <PersonLink card={item.card} distanceKm={item.distanceKm} />}
      // Otherwise a nearer person would be inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        audience === 'unverifiedMinor' ? (
          <Banner icon="shield-checkmark-outline" message={t('map.minorAudience')} />
        ) : null
      }
      ListEmptyComponent={<EmptyState icon="telescope-outline" title={t('map.empty')} />}
      ListFooterComponent={
        pins.length === MAX_PIN_COUNT ? (
          <Banner icon="people-outline" message={t('map.nearestOnly')} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.md, paddingTop: 0 } });
