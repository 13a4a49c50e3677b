import { MAX_ABOUT_LENGTH } from '@carrel/common/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { GoalPicker } from '../../components/GoalPicker';
import { useIdentityWarning } from '../../hooks/useIdentityWarning';
import type { StepProps } from './onboardingForm';
import { StepScreen } from './StepScreen';

export function GoalsStep({ form, onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'goals' });
  const { guardText, warningDialog } = useIdentityWarning('save');
  const hasGoals = field.value.length > 0;

  async function submitStep() {
    if (await form.trigger('about', { shouldFocus: true }))
      guardText(form.getValues('about'), onNext);
  }

  return (
    <StepScreen
      stepNumber={3}
      title={t('onboarding.goalsTitle')}
      onBack={onBack}
      footer={
        <ActionButton
          variant={hasGoals ? 'filled' : 'quiet'}
          label={t(hasGoals ? 'common.next' : 'onboarding.addLater')}
          onPress={submitStep}
        />
      }
    >
      <GoalPicker
        caption={t('profile.goals')}
        selectedGoals={field.value}
        onChange={field.onChange}
      />
      <FormTextField
        control={form.control}
        name="about"
        label={t('profile.about')}
        hint={t('profile.aboutHint')}
        characterLimit={MAX_ABOUT_LENGTH}
        multiline
      />
      {warningDialog}
    </StepScreen>
  );
}
