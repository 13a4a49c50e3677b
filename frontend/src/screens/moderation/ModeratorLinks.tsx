import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const LINKS = [
  { routeName: 'Reports', icon: 'file-tray-full-outline' },
  { routeName: 'VerificationReview', icon: 'id-card-outline' },
  { routeName: 'Bans', icon: 'ban-outline' },
  { routeName: 'Moderators', icon: 'people-outline' },
  { routeName: 'AuditLog', icon: 'receipt-outline' },
] as const;

export function ModeratorLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup caption={t('moderation.title')}>
      {LINKS.map(({ routeName, icon }) => (
        <MenuRow
          key={routeName}
          icon={icon}
          label={t(`moderation.screens.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </RowGroup>
  );
}
