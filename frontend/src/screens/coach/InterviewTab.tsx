import { startInterviewEndpoint, type InterviewSetup } from '@carrel/common/api/coach';
import { INTERVIEW_LEVELS } from '@carrel/common/entities/coachSession';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { RequestButton } from './RequestButton';
import { StartPage } from './StartPage';
import type { SessionLauncher } from './useSessionLauncher';

const DEFAULT_SETUP: InterviewSetup = { role: '', level: 'internship' };

export function InterviewTab({ creation, openSession }: SessionLauncher<InterviewSetup>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(startInterviewEndpoint.request),
    defaultValues: DEFAULT_SETUP,
  });
  const { field: levelField } = useController({ control, name: 'level' });

  return (
    <StartPage kind="interview" onOpenSession={openSession}>
      <FormTextField control={control} name="role" label={t('coach.role')} />
      <Section caption={t('coach.level')}>
        <ChipGroup
          label={t('coach.level')}
          options={INTERVIEW_LEVELS}
          value={levelField.value}
          getLabel={(level) => t(`coach.levels.${level}`)}
          onChange={levelField.onChange}
        />
      </Section>
      <RequestButton
        label={t('coach.startInterview')}
        mutation={creation}
        onPress={handleSubmit((setup) => creation.mutate(setup))}
      />
    </StartPage>
  );
}
