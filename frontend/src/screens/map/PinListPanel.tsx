import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';
import { PinList } from './PinList';
import { SlidePanel } from './SlidePanel';
import type { PinsQuery } from './usePins';

interface PinListPanelProps {
  query: PinsQuery;
  /** Limits the list to one cluster's members. */
  userIds?: string[];
  onClose: () => void;
}

export function PinListPanel({ query, userIds, onClose }: PinListPanelProps) {
  const { t } = useTranslation();
  const pins = query.data?.filter(({ card }) => userIds?.includes(card.userId) ?? true) ?? [];
  const title = userIds
    ? t('map.clusterCount', { total: pins.length })
    : t('map.nearbyCount', { count: pins.length });
  return (
    <SlidePanel label={title} onClose={onClose} style={styles.panel}>
      <View style={[layout.row, styles.header]}>
        <AppText role="heading" variant="name" style={layout.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <QueryView query={query}>{() => <PinList pins={pins} />}</QueryView>
    </SlidePanel>
  );
}

const styles = StyleSheet.create({
  panel: { height: '85%' },
  header: { paddingTop: SPACING.sm, paddingStart: SPACING.md, paddingEnd: SPACING.xs },
});
