import { confirmAdulthoodEndpoint } from '@carrel/common/api/accounts';
import { ADULT_AGE, getAgeAtYearEnd, isAdult } from '@carrel/common/rules/age';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuRow } from '../../components/MenuRow';
import { useAccount } from '../../contexts/AccountContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';

/** Shown in the year of the 18th birthday, until the person says that it has passed. */
export function AdulthoodPrompt() {
  const { t } = useTranslation();
  const { user, profile } = useAccount();
  const queryClient = useQueryClient();
  const now = useNow();
  const [isConfirming, setIsConfirming] = useState(false);
  // Cached lists hold minors, whom an adult may not see.
  const confirmation = useEndpointMutation(confirmAdulthoodEndpoint, {
    onSuccess: () => queryClient.resetQueries(),
  });
  if (isAdult(profile, now) || getAgeAtYearEnd(user.birthYear, now) !== ADULT_AGE) return null;

  return (
    <>
      <MenuRow
        icon="gift-outline"
        label={t('onboarding.birthdayQuestion')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('onboarding.birthdayQuestion')}
          message={t('profile.adulthoodExplanation')}
          confirmLabel={t('common.yes')}
          mutation={confirmation}
          onConfirm={() => confirmation.mutate({})}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
