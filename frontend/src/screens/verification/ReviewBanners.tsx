import {
  verificationStatusEndpoint,
  withdrawIdPhotoEndpoint,
  type Rejection,
} from '@carrel/common/api/verification';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ErrorText } from '../../components/ErrorText';
import { useEndpointMutation } from '../../hooks/useEndpoint';

export function PendingReviewBanner() {
  const { t } = useTranslation();
  const withdrawal = useEndpointMutation(withdrawIdPhotoEndpoint, {
    invalidates: [verificationStatusEndpoint],
  });
  return (
    <Banner icon="id-card-outline" message={t('verification.pendingHint')}>
      <ErrorText error={withdrawal.error} />
      <ActionButton
        variant="outlined"
        label={t('common.withdraw')}
        isBusy={withdrawal.isPending}
        onPress={() => withdrawal.mutate({})}
      />
    </Banner>
  );
}

export function RejectionBanner({ rejection }: { rejection: Rejection }) {
  const { t } = useTranslation();
  return (
    <Banner icon="id-card-outline" message={t('notices.verificationRejected')}>
      <AppText variant="bodyBold">{t(`verification.rejection.${rejection.reason}`)}</AppText>
      {rejection.note !== '' && <AppText isUserText>{rejection.note}</AppText>}
    </Banner>
  );
}
