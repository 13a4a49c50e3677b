import type { PersonCard } from '@carrel/common/entities/profile';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { PersonRow } from '../../components/PersonRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../utils/formatters';
import { SPACING } from '../../utils/theme';

/** A finer figure would claim more precision than a 500 m cell has. */
const DISTANCE_STEP_KM = 0.5;

/** A row that opens the person's full card. */
export function PersonLink({ card, distanceKm }: { card: PersonCard; distanceKm?: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function formatDistance(exactKm: number): string {
    const distance = Math.round(exactKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM;
    return distance === 0 ? t('map.closeBy') : t('map.distance', { distance });
  }

  const details = [
    t(`roles.${card.role}`),
    distanceKm !== undefined && formatDistance(distanceKm),
    card.universityName,
  ];
  return (
    <AppPressable
      label={joinDetails([card.pseudonym, ...details])}
      onPress={() => navigation.navigate('Person', { userId: card.userId })}
      style={styles.link}
    >
      <PersonRow avatar={card.avatar} name={card.pseudonym} details={details} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({ link: { paddingVertical: SPACING.sm } });
