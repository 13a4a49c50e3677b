import { confirmEmailCodeEndpoint, sendEmailCodeEndpoint } from '@carrel/common/api/verification';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { isolateLeftToRight, joinDetails } from '../../utils/formatters';
import { EMAIL_INPUT_PROPS } from '../../utils/inputProps';
import { usePendingAddress } from './usePendingAddress';

const MAX_DOMAIN_HINT_COUNT = 3;

function CodeForm({ email, onRestart }: { email: string; onRestart: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(confirmEmailCodeEndpoint.request),
    defaultValues: { code: '' },
  });
  const confirmation = useEndpointMutation(confirmEmailCodeEndpoint);
  const submitCode = handleSubmit((values) => confirmation.mutate(values));
  return (
    <>
      <AppText>{t('verification.codeSent', { email: isolateLeftToRight(email) })}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('verification.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitCode()}
      />
      <ErrorText error={confirmation.error} />
      <ActionButton
        label={t('verification.confirm')}
        // The form closes when the verified profile arrives, shortly after the reply.
        isBusy={confirmation.isPending || confirmation.isSuccess}
        onPress={submitCode}
      />
      <ActionButton variant="link" label={t('verification.newCode')} onPress={onRestart} />
    </>
  );
}

export function EmailCodeSection({ domains }: { domains: string[] }) {
  const { t } = useTranslation();
  const { pendingAddress, savePendingAddress } = usePendingAddress();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sendEmailCodeEndpoint.request),
    defaultValues: { email: pendingAddress ?? '' },
  });
  const delivery = useEndpointMutation(sendEmailCodeEndpoint, {
    onSuccess: (_reply, { email }) => savePendingAddress(email),
  });
  const submitAddress = handleSubmit((values) => delivery.mutate(values));
  const domainHints = domains
    .slice(0, MAX_DOMAIN_HINT_COUNT)
    .map((domain) => isolateLeftToRight(`@${domain}`));
  return (
    <Section caption={t('verification.email')}>
      {pendingAddress ? (
        <CodeForm email={pendingAddress} onRestart={() => savePendingAddress(null)} />
      ) : (
        <>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={control}
            name="email"
            label={t('auth.email')}
            hint={joinDetails(domainHints)}
            onSubmitEditing={() => void submitAddress()}
          />
          <ErrorText error={delivery.error} />
          <ActionButton
            label={t('verification.sendCode')}
            isBusy={delivery.isPending}
            onPress={submitAddress}
          />
        </>
      )}
    </Section>
  );
}
