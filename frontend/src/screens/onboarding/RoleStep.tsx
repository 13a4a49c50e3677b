import { checkEligibilityEndpoint, publicSettingsEndpoint } from '@carrel/common/api/accounts';
import { hasErrorCode } from '@carrel/common/api/endpoint';
import { MEMBER_ROLES } from '@carrel/common/entities/user';
import { LOWEST_MINIMUM_AGE, needsBirthdayAnswer } from '@carrel/common/rules/age';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ChipGroup } from '../../components/ChipGroup';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/FormTextField';
import { PolicyLinks } from '../../components/PolicyLinks';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useEndpointMutation, useEndpointQuery } from '../../hooks/useEndpoint';
import { getBirthDetails, parseBirthYear, type StepProps } from './onboardingForm';
import { StepScreen } from './StepScreen';

const ROLE_ICONS = {
  student: 'book-outline',
  mentor: 'compass-outline',
  professor: 'school-outline',
} as const;

export function RoleStep({ form, onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const [role, birthYear, hasHadBirthday, acceptsRules] = useWatch({
    control: form.control,
    name: ['role', 'birthYear', 'hasHadBirthday', 'acceptsRules'],
  });
  const minimumAge =
    useEndpointQuery(publicSettingsEndpoint, {}).data?.minimumAge ?? LOWEST_MINIMUM_AGE;
  const eligibility = useEndpointMutation(checkEligibilityEndpoint, { onSuccess: onNext });
  const asksBirthday = needsBirthdayAnswer(parseBirthYear(birthYear), minimumAge, new Date());

  async function submitStep() {
    if (await form.trigger('birthYear', { shouldFocus: true }))
      eligibility.mutate({ role, ...getBirthDetails(form.getValues()) });
  }

  const isTooYoung = hasErrorCode(eligibility.error, 'too_young');
  if (isTooYoung || hasErrorCode(eligibility.error, 'sign_up_refused')) {
    return (
      <EmptyState
        icon="hand-left-outline"
        title={t(isTooYoung ? 'errors.too_young' : 'errors.sign_up_refused')}
        message={t('onboarding.nothingKept')}
      >
        <ActionButton label={t('common.close')} onPress={onBack} />
      </EmptyState>
    );
  }

  return (
    <StepScreen
      stepNumber={1}
      title={t('onboarding.roleTitle')}
      onBack={onBack}
      footer={
        <>
          <ErrorText error={eligibility.error} />
          <ActionButton
            label={t('common.next')}
            isDisabled={!acceptsRules || (asksBirthday && hasHadBirthday === null)}
            isBusy={eligibility.isPending}
            onPress={submitStep}
          />
        </>
      }
    >
      <RowGroup>
        {MEMBER_ROLES.map((option) => (
          <ChoiceRow
            key={option}
            icon={ROLE_ICONS[option]}
            label={t(`roles.${option}`)}
            detail={t(`onboarding.roleHint.${option}`)}
            isSelected={option === role}
            onPress={() => form.setValue('role', option)}
          />
        ))}
      </RowGroup>
      <FormTextField
        control={form.control}
        name="birthYear"
        label={t('onboarding.birthYear')}
        hint={t('onboarding.birthYearHint')}
        inputMode="numeric"
      />
      {asksBirthday && (
        <Section caption={t('onboarding.birthdayQuestion')}>
          <ChipGroup
            label={t('onboarding.birthdayQuestion')}
            options={[true, false]}
            value={hasHadBirthday}
            getLabel={(answer) => t(answer ? 'common.yes' : 'common.no')}
            onChange={(answer) => form.setValue('hasHadBirthday', answer)}
          />
        </Section>
      )}
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          label={t('onboarding.acceptRules')}
          isSelected={acceptsRules}
          onPress={() => form.setValue('acceptsRules', !acceptsRules)}
        />
      </RowGroup>
      <PolicyLinks />
    </StepScreen>
  );
}
