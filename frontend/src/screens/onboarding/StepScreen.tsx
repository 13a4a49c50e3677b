import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, type ScreenProps } from '../../components/Screen';
import { Section } from '../../components/Section';

const STEP_COUNT = 4;

export function StepScreen({
  stepNumber,
  children,
  ...props
}: ScreenProps & { stepNumber: number }) {
  const { t } = useTranslation();
  const label = t('onboarding.step', { step: stepNumber, total: STEP_COUNT });
  return (
    <Screen {...props}>
      <Section caption={label}>
        <ProgressBar label={label} value={stepNumber} max={STEP_COUNT} />
      </Section>
      {children}
    </Screen>
  );
}
