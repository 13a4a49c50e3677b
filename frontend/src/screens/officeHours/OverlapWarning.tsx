import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function OverlapWarning() {
  const { t } = useTranslation();
  return <Banner icon="alert-circle-outline" message={t('validation.slotsOverlap')} />;
}
