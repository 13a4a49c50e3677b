import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import { formatTimeZone } from './localTime';

export function TimeZoneTag({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  return (
    <Tag
      icon="globe-outline"
      label={t('officeHours.timeZone', { zone: formatTimeZone(timeZone) })}
    />
  );
}
