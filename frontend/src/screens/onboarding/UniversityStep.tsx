import { getAdultFrom, isSchoolAge } from '@carrel/common/rules/age';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { UniversityPicker } from '../../components/UniversityPicker';
import { getBirthDetails, type StepProps } from './onboardingForm';
import { StepScreen } from './StepScreen';

export function UniversityStep({ form, onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'university' });
  const role = form.getValues('role');
  const now = new Date();
  const adultFrom = getAdultFrom(getBirthDetails(form.getValues()), now);
  const canBeAtSchool = isSchoolAge({ role, adultFrom }, now);
  const isComplete =
    Boolean(field.value) || (field.value === null && (canBeAtSchool || role === 'mentor'));
  return (
    <StepScreen
      stepNumber={2}
      title={t('profile.university')}
      onBack={onBack}
      footer={<ActionButton label={t('common.next')} isDisabled={!isComplete} onPress={onNext} />}
    >
      <UniversityPicker
        role={role}
        isSchoolAge={canBeAtSchool}
        choice={field.value}
        onChange={field.onChange}
      />
    </StepScreen>
  );
}
