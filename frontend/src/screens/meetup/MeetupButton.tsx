import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMeetup } from './useMeetup';

export function MeetupButton({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const routeName = useMeetup(connection) ? 'Meetup' : 'MeetupPlanner';
  const isRevealed = connection.revealedAt !== null;
  return (
    <IconButton
      icon="cafe-outline"
      label={t('meetup.title')}
      accessibilityHint={isRevealed ? undefined : t('errors.reveal_required')}
      isDisabled={!isRevealed}
      onPress={() => navigation.navigate(routeName, { connectionId: connection.id })}
    />
  );
}
