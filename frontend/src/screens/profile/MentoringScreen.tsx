import { listMatchesEndpoint } from '@carrel/common/api/matches';
import { setMentoringEndpoint } from '@carrel/common/api/profiles';
import { MAX_ABOUT_LENGTH } from '@carrel/common/limits';
import { normalizeDigits } from '@carrel/common/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { GoalPicker } from '../../components/GoalPicker';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../contexts/AccountContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { useIdentityWarning } from '../../hooks/useIdentityWarning';

const formSchema = setMentoringEndpoint.request.extend({
  capacity: z
    .string()
    .transform((text) => (text.trim() === '' ? null : Number(normalizeDigits(text))))
    .pipe(setMentoringEndpoint.request.shape.capacity),
});

export function MentoringScreen() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { expertise, interests, capacity, isPaused } = profile;
  const role = profile.role === 'professor' ? 'professor' : 'mentor';
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { expertise, interests, isPaused, capacity: String(capacity ?? '') },
  });
  const { field: expertiseField } = useController({ control, name: 'expertise' });
  const { field: pausedField } = useController({ control, name: 'isPaused' });
  const { guardText, warningDialog } = useIdentityWarning('save');
  const update = useEndpointMutation(setMentoringEndpoint, { invalidates: [listMatchesEndpoint] });

  return (
    <EditorScreen
      title={t('mentoring.title')}
      hasChanges={formState.isDirty}
      mutation={update}
      onSave={handleSubmit((values) => guardText(values.interests, () => update.mutate(values)))}
    >
      <RowGroup>
        <SwitchRow
          icon="pause-circle-outline"
          label={t('mentoring.pause')}
          isOn={pausedField.value}
          onChange={pausedField.onChange}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="capacity"
        label={t('mentoring.capacity')}
        hint={t('mentoring.capacityHint', { total: profile.activeConnectionCount })}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="interests"
        label={t(`mentoring.interests.${role}`)}
        hint={t('profile.aboutHint')}
        characterLimit={MAX_ABOUT_LENGTH}
        multiline
      />
      <GoalPicker
        caption={t(`mentoring.expertise.${role}`)}
        selectedGoals={expertiseField.value}
        onChange={expertiseField.onChange}
      />
      {warningDialog}
    </EditorScreen>
  );
}
