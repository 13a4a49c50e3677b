import { setRealNameEndpoint } from '@carrel/common/api/profiles';
import { hasIdCheck } from '@carrel/common/entities/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { useAccount } from '../../contexts/AccountContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { PhotoEditor } from './PhotoEditor';
import { getResetWarning } from './resetWarning';

export function IdentityScreen() {
  const { t } = useTranslation();
  const { profile, identity } = useAccount();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(setRealNameEndpoint.request),
    defaultValues: { realName: identity.realName },
  });
  const update = useEndpointMutation(setRealNameEndpoint);
  return (
    <EditorScreen
      title={t('profile.identity')}
      hasChanges={formState.isDirty}
      mutation={update}
      onSave={handleSubmit((values) => update.mutate(values))}
    >
      <Banner icon="lock-closed-outline" message={t('policy.privacyText.identity')} />
      <PhotoEditor />
      <FormTextField
        control={control}
        name="realName"
        label={t('profile.realName')}
        hint={hasIdCheck(profile) ? getResetWarning(t, profile) : undefined}
        autoComplete="name"
        autoCapitalize="words"
      />
    </EditorScreen>
  );
}
