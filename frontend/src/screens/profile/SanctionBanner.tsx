import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../contexts/AccountContext';
import { useNow } from '../../hooks/useNow';

const WARNING_DISPLAY_MS = 30 * DAY_MS;

/** Tells a warned or banned person why. */
export function SanctionBanner() {
  const { t } = useTranslation();
  const { sanction } = useAccount().user;
  const now = useNow();
  if (!sanction) return null;
  const isWarning = sanction.kind === 'warning';
  if (isWarning && addMilliseconds(sanction.createdAt, WARNING_DISPLAY_MS) < now) return null;
  return (
    <Banner icon="warning-outline" message={t(isWarning ? 'notices.warned' : 'safety.banned')}>
      <AppText variant="bodyBold">{t(`reportReasons.${sanction.reason}`)}</AppText>
      {sanction.note !== '' && <AppText isUserText>{sanction.note}</AppText>}
    </Banner>
  );
}
