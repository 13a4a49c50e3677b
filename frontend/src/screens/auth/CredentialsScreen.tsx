import { emailSchema } from '@carrel/common/api/accounts';
import { MIN_PASSWORD_LENGTH } from '@carrel/common/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/FormTextField';
import { PolicyLinks } from '../../components/PolicyLinks';
import { StackScreen } from '../../components/StackScreen';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { AuthRoutes } from '../../navigation/routes';
import { signInWithPassword, signInWithProvider, signUpWithPassword } from '../../services/auth';
import { EMAIL_INPUT_PROPS } from '../../utils/inputProps';

const SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: z.string().min(1, 'required') }),
  signUp: z.object({
    email: emailSchema,
    password: z.string().min(MIN_PASSWORD_LENGTH, 'password'),
  }),
};

const PROVIDER_ICONS = { Google: 'logo-google', Apple: 'logo-apple' } as const;

export function CredentialsScreen({
  navigation,
  route,
}: StackScreenProps<AuthRoutes, 'Credentials'>) {
  const { t } = useTranslation();
  const { platformSignIn } = useAdapters();
  const { mode } = route.params;
  const isSignUp = mode === 'signUp';
  const form = useForm({
    resolver: zodResolver(SCHEMAS[mode]),
    defaultValues: { email: '', password: '' },
  });
  const passwordSignIn = useMutation({
    mutationFn: isSignUp ? signUpWithPassword : signInWithPassword,
  });
  const providerSignIn = useMutation({ mutationFn: signInWithProvider });
  const submitForm = form.handleSubmit((credentials) => passwordSignIn.mutate(credentials));

  return (
    <StackScreen title={t(`auth.${mode}`)}>
      <View>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('auth.email')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          isPassword
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={isSignUp ? t('validation.password') : undefined}
          autoCapitalize="none"
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          onSubmitEditing={() => void submitForm()}
        />
      </View>
      <ErrorText error={passwordSignIn.error ?? providerSignIn.error} />
      <ActionButton
        label={t(`auth.${mode}`)}
        isBusy={passwordSignIn.isPending}
        onPress={submitForm}
      />
      {platformSignIn.map((provider) => (
        <ActionButton
          key={provider.name}
          variant="quiet"
          icon={PROVIDER_ICONS[provider.name]}
          label={t('auth.continueWith', { provider: provider.name })}
          isBusy={providerSignIn.isPending && providerSignIn.variables === provider}
          onPress={() => providerSignIn.mutate(provider)}
        />
      ))}
      {isSignUp ? (
        <PolicyLinks />
      ) : (
        <ActionButton
          variant="link"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      )}
    </StackScreen>
  );
}
