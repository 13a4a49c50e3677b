import { submitApplicationEndpoint, type OpeningView } from '@carrel/common/api/openings';
import { MAX_APPLICATION_ANSWER_LENGTH } from '@carrel/common/rules/openings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { GoalTags } from '../../components/GoalTags';
import { PersonRow } from '../../components/PersonRow';
import { useAccount } from '../../contexts/AccountContext';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { useIdentityWarning } from '../../hooks/useIdentityWarning';
import { layout } from '../../utils/layout';
import { OPENING_QUERY_ENDPOINTS, useOpening } from './openingQueries';
import { OpeningFallback } from './OpeningScreen';

export function ApplicationScreen() {
  const query = useOpening(useRouteParams<'Application'>().openingId);
  return query.data ? <ApplicationForm opening={query.data} /> : <OpeningFallback query={query} />;
}

function ApplicationForm({ opening }: { opening: OpeningView }) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { guardText, warningDialog } = useIdentityWarning('send');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(submitApplicationEndpoint.request),
    defaultValues: { openingId: opening.id, answers: opening.questions.map(() => '') },
  });
  const submission = useEndpointMutation(submitApplicationEndpoint, {
    invalidates: OPENING_QUERY_ENDPOINTS,
  });
  const submitApplication = handleSubmit((values) =>
    guardText(values.answers.join('\n'), () => submission.mutate(values)),
  );

  return (
    <EditorScreen
      title={t('openings.application')}
      saveLabel={t('common.send')}
      hasChanges={formState.isDirty}
      mutation={submission}
      onSave={submitApplication}
    >
      <AppText isUserText variant="name">
        {opening.title}
      </AppText>
      <Banner icon="eye-off-outline" message={t('openings.blindExplanation')} />
      {opening.questions.map((question, index) => (
        <View key={index} style={layout.tightStack}>
          <AppText isUserText variant="bodyBold">
            {question}
          </AppText>
          <FormTextField
            control={control}
            name={`answers.${index}`}
            label={t('openings.answer', { number: index + 1 })}
            characterLimit={MAX_APPLICATION_ANSWER_LENGTH}
            multiline
          />
        </View>
      ))}
      <Card>
        <PersonRow avatar={profile.avatar} name={profile.pseudonym} />
        <GoalTags goals={profile.goals} sharedGoals={opening.goals} />
      </Card>
      <AppText variant="detail" tone="muted">
        {t('requests.explanation')}
      </AppText>
      {warningDialog}
    </EditorScreen>
  );
}
