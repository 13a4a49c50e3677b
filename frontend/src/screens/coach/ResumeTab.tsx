import {
  MAX_JOB_LENGTH,
  MAX_RESUME_LENGTH,
  reviewResumeEndpoint,
  type ResumeInput,
} from '@carrel/common/api/coach';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { useDraft } from '../../hooks/useDraft';
import { PdfUpload } from './PdfUpload';
import { RequestButton } from './RequestButton';
import { StartPage } from './StartPage';
import type { SessionLauncher } from './useSessionLauncher';

export function ResumeTab({ creation, openSession }: SessionLauncher<ResumeInput>) {
  const { t } = useTranslation();
  const { draft: text, setDraft: setTextDraft } = useDraft('coach/resume');
  const { draft: job, setDraft: setJobDraft } = useDraft('coach/job');
  const { control, handleSubmit, setValue, subscribe } = useForm({
    resolver: zodResolver(reviewResumeEndpoint.request),
    defaultValues: { text, job },
  });
  // The drafts outlive a review, so that the person can improve the text and submit it again.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          setTextDraft(values.text);
          setJobDraft(values.job);
        },
      }),
    [subscribe, setTextDraft, setJobDraft],
  );

  return (
    <StartPage kind="resume" onOpenSession={openSession}>
      <PdfUpload
        hasExistingText={text.trim() !== ''}
        onText={(pdfText) => setValue('text', pdfText, { shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('coach.kinds.resume')}
        placeholder={t('coach.paste')}
        hint={t('coach.redactionHint')}
        characterLimit={MAX_RESUME_LENGTH}
        multiline
        scrollEnabled
        style={styles.resumeInput}
      />
      <FormTextField
        control={control}
        name="job"
        label={t('coach.job')}
        characterLimit={MAX_JOB_LENGTH}
        multiline
        scrollEnabled
        style={styles.jobInput}
      />
      <RequestButton
        label={t('coach.review')}
        mutation={creation}
        onPress={handleSubmit((values) => creation.mutate(values))}
      />
    </StartPage>
  );
}

const styles = StyleSheet.create({
  resumeInput: { height: 200 },
  jobInput: { minHeight: 72, maxHeight: 140 },
});
