import { startInterviewEndpoint, type InterviewSetup } from '@carrel/common/api/coach';
import { INTERVIEW_LEVELS } from '@carrel/common/entities/coachSession';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { RequestButton } from './RequestButton';
import { StartPage } from './StartPage';

const DEFAULT_SETUP: InterviewSetup = { role: '', level: 'internship' };

export function InterviewTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(startInterviewEndpoint.request),
    defaultValues: DEFAULT_SETUP,
  });
  const { field: levelField } = useController({ control, name: 'level' });
  const openInterview = (sessionId: string) => navigation.navigate('Interview', { sessionId });
  const creation = useEndpointMutation(startInterviewEndpoint, {
    onSuccess: ({ sessionId }) => navigation.isFocused() && openInterview(sessionId),
  });

  return (
    <StartPage kind="interview" onOpenSession={openInterview}>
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
