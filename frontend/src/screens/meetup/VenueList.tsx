import type { Position } from '@carrel/common/rules/grid';
import { listVenuesByDistance } from '@carrel/common/rules/midpoint';
import type { Venue } from '@carrel/common/venues';
import type { VenueKind } from '@carrel/common/venues/city';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { joinDetails } from '../../utils/formatters';

const MIN_ROW_COUNT = 5;
const EXTRA_ROW_COUNT = 15;
const NEAR_DISTANCE_KM = 25;

const ICONS_BY_KIND: Record<VenueKind, IconName> = {
  library: 'library-outline',
  museum: 'color-palette-outline',
  station: 'train-outline',
  square: 'sunny-outline',
};

interface VenueListProps {
  origin: Position;
  onSelect: (venue: Venue) => void;
}

function roundDistance(distanceKm: number): number {
  return Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0));
}

export function VenueList({ origin, onSelect }: VenueListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const venues = listVenuesByDistance(origin);
  const nearCount = venues.filter(({ distanceKm }) => distanceKm <= NEAR_DISTANCE_KM).length;
  const rowCount = Math.max(nearCount, MIN_ROW_COUNT) + (isExpanded ? EXTRA_ROW_COUNT : 0);

  return (
    <Section caption={t('meetup.places')}>
      {nearCount === 0 && <AppText variant="detail">{t('meetup.noneNear')}</AppText>}
      <RowGroup>
        {venues.slice(0, rowCount).map((venue) => (
          <MenuRow
            key={venue.id}
            testID="venue"
            icon={ICONS_BY_KIND[venue.kind]}
            label={venue.name}
            detail={joinDetails([
              t('map.distance', { distance: roundDistance(venue.distanceKm) }),
              venue.cityName,
            ])}
            onPress={() => onSelect(venue)}
          />
        ))}
      </RowGroup>
      {!isExpanded && (
        <ActionButton
          variant="link"
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
