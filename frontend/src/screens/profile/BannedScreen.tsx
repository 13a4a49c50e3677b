import { useTranslation } from 'react-i18next';
import { ContactLine } from '../../components/ContactLine';
import { MenuRow } from '../../components/MenuRow';
import { PolicyLinks } from '../../components/PolicyLinks';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { signOutAndClearDevice } from '../../services/auth';
import { DataRightsRows } from './DataRightsRows';
import { SanctionBanner } from './SanctionBanner';

export function BannedScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.account')}>
      <SanctionBanner />
      <ContactLine />
      <RowGroup>
        <MenuRow
          icon="log-out-outline"
          label={t('settings.signOut')}
          onPress={signOutAndClearDevice}
        />
        <DataRightsRows />
      </RowGroup>
      <PolicyLinks />
    </Screen>
  );
}
