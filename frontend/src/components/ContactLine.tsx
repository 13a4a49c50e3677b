import { publicSettingsEndpoint } from '@carrel/common/api/accounts';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../hooks/useEndpoint';
import { AppText } from './AppText';

export function ContactLine() {
  const { t } = useTranslation();
  const { data: settings } = useEndpointQuery(publicSettingsEndpoint, {});
  if (!settings) return null;
  return (
    <AppText selectable variant="detail" tone="muted">
      {t('policy.contact', { email: settings.contactEmail })}
    </AppText>
  );
}
