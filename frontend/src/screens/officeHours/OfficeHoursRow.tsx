import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function OfficeHoursRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="calendar-outline"
      label={t('officeHours.title')}
      onPress={() => navigation.navigate('OfficeHours')}
    />
  );
}
