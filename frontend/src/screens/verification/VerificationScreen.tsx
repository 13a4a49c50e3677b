import { verificationStatusEndpoint } from '@carrel/common/api/verification';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useAccount } from '../../contexts/AccountContext';
import { useInbox } from '../../contexts/InboxContext';
import { callEndpoint } from '../../services/apiClient';
import { EmailCodeSection } from './EmailCodeSection';
import { IdPhotoSection } from './IdPhotoSection';
import { PendingReviewBanner, RejectionBanner } from './ReviewBanners';
import { VerificationHeading } from './VerificationHeading';

/** Reloads when the profile changes or a rejection arrives, which need not change the profile. */
function useVerificationStatus() {
  const { verification, universityId } = useAccount().profile;
  const rejectionNotice = useInbox().notices?.find(({ kind }) => kind === 'verificationRejected');
  const dependencies = [verification, universityId, rejectionNotice?.createdAt];
  return useQuery({
    queryKey: [verificationStatusEndpoint.path, ...dependencies],
    queryFn: () => callEndpoint(verificationStatusEndpoint, {}),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

function VerificationMethods() {
  const { profile } = useAccount();
  const query = useVerificationStatus();
  return (
    <QueryView query={query}>
      {({ emailDomains, isReviewPending, rejection }) => (
        <>
          {rejection && <RejectionBanner rejection={rejection} />}
          {isReviewPending && <PendingReviewBanner />}
          {profile.verificationMethod === null && emailDomains.length > 0 && (
            <EmailCodeSection domains={emailDomains} />
          )}
          {!isReviewPending && <IdPhotoSection />}
        </>
      )}
    </QueryView>
  );
}

export function VerificationScreen() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  return (
    <StackScreen title={t('verification.title')}>
      <VerificationHeading />
      {profile.verificationMethod !== 'document' && <VerificationMethods />}
    </StackScreen>
  );
}
