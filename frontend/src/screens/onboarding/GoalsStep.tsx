import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AboutField } from '../../components/AboutField';
import { ActionButton } from '../../components/ActionButton';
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
      <AboutField control={form.control} name="about" />
      {warningDialog}
    </StepScreen>
  );
}
