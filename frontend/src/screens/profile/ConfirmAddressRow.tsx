import {
  addressStatusEndpoint,
  sendAddressConfirmationEndpoint,
} from '@carrel/common/api/accounts';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { useToast } from '../../contexts/ToastContext';
import { useEndpointMutation, useEndpointQuery } from '../../hooks/useEndpoint';

/** Mails the confirmation link again, while the sign-in address is unconfirmed. */
export function ConfirmAddressRow() {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  // The link opens outside the app, so every return to the app fetches the status again.
  const { data: status } = useEndpointQuery(addressStatusEndpoint, {}, { staleTime: 0 });
  const confirmation = useEndpointMutation(sendAddressConfirmationEndpoint, {
    onSuccess: () => showToast(t('settings.confirmationSent')),
    onError: showError,
  });
  if (!status || status.isConfirmed) return null;
  return (
    <MenuRow
      icon="alert-circle-outline"
      label={t('settings.confirmAddress')}
      isDisabled={confirmation.isPending}
      onPress={() => confirmation.mutate({})}
    />
  );
}
