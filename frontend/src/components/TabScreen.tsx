import { useTranslation } from 'react-i18next';
import { useInbox } from '../contexts/InboxContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { joinDetails } from '../utils/formatters';
import { IconButton } from './IconButton';
import { LevelChip } from './LevelChip';
import { Screen, type ScreenProps } from './Screen';

/** The first screen of a tab, with the level chip and the bell. */
export function TabScreen({ actions, ...props }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useInbox().unreadNotices.length;
  return (
    <Screen
      {...props}
      safeEdges={['top', 'left', 'right']}
      actions={
        <>
          <LevelChip />
          {actions}
          <IconButton
            icon="notifications-outline"
            label={joinDetails([
              t('inbox.title'),
              unreadCount > 0 && t('common.unread', { total: unreadCount }),
            ])}
            hasDot={unreadCount > 0}
            onPress={() => navigation.navigate('Inbox')}
          />
        </>
      }
    />
  );
}
