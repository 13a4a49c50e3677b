import { aboutSchema } from '@carrel/common/api/accounts';
import { goalListSchema } from '@carrel/common/goals';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AboutField } from '../../components/AboutField';
import { EditorScreen } from '../../components/EditorScreen';
import { GoalPicker } from '../../components/GoalPicker';
import { useAccount } from '../../contexts/AccountContext';
import { useIdentityWarning } from '../../hooks/useIdentityWarning';
import { useSaveProfile } from '../../hooks/useSaveProfile';

const formSchema = z.object({ goals: goalListSchema, about: aboutSchema });

export function GoalsScreen() {
  const { t } = useTranslation();
  const { goals, about } = useAccount().profile;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { goals, about },
  });
  const { field } = useController({ control, name: 'goals' });
  const { guardText, warningDialog } = useIdentityWarning('save');
  const profileSave = useSaveProfile();

  return (
    <EditorScreen
      title={t('matches.editGoals')}
      hasChanges={formState.isDirty}
      isSaveDisabled={field.value.length === 0}
      mutation={profileSave}
      onSave={handleSubmit((values) => guardText(values.about, () => profileSave.mutate(values)))}
    >
      <GoalPicker
        caption={t('profile.goals')}
        selectedGoals={field.value}
        onChange={field.onChange}
      />
      <AboutField control={control} name="about" />
      {warningDialog}
    </EditorScreen>
  );
}
