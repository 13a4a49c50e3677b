import { passwordResetEndpoint } from '@carrel/common/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/FormTextField';
import { StackScreen } from '../../components/StackScreen';
import { useLanguage } from '../../contexts/LanguageContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import type { AuthRoutes } from '../../navigation/routes';
import { EMAIL_INPUT_PROPS } from '../../utils/inputProps';

export function ForgotPasswordScreen({ route }: StackScreenProps<AuthRoutes, 'ForgotPassword'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetEndpoint.request),
    defaultValues: { email: route.params.email, language },
  });
  const reset = useEndpointMutation(passwordResetEndpoint);
  const submitForm = handleSubmit((input) => reset.mutate(input));

  return (
    <StackScreen title={t('auth.forgotPassword')}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorText error={reset.error} />
      {reset.isSuccess && <Banner icon="mail-outline" message={t('auth.resetSent')} />}
      <ActionButton label={t('auth.sendResetLink')} isBusy={reset.isPending} onPress={submitForm} />
    </StackScreen>
  );
}
