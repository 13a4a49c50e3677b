import { postOpeningEndpoint, type NewOpening } from '@carrel/common/api/openings';
import {
  MAX_OPENING_DESCRIPTION_LENGTH,
  MAX_OPENING_QUESTION_COUNT,
  MAX_OPENING_QUESTION_LENGTH,
  MAX_OPENING_TITLE_LENGTH,
} from '@carrel/common/rules/openings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useController,
  useFieldArray,
  useForm,
  type Control,
  type FieldError,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { DateTimeField } from '../../components/DateTimeField';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { GoalPicker } from '../../components/GoalPicker';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { useIdentityWarning } from '../../hooks/useIdentityWarning';
import { getValidationMessage } from '../../utils/errorMessage';
import { layout } from '../../utils/layout';
import { getDefaultFormValues, openingFormSchema, type OpeningFormValues } from './openingForm';
import { OPENING_QUERY_ENDPOINTS } from './openingQueries';

interface FieldProps {
  control: Control<OpeningFormValues, unknown, NewOpening>;
}

export function PostOpeningScreen() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { showToast } = useToast();
  const { guardText, warningDialog } = useIdentityWarning('save');
  const [defaultValues] = useState(() => getDefaultFormValues(profile.expertise));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(openingFormSchema),
    defaultValues,
  });
  const posting = useEndpointMutation(postOpeningEndpoint, {
    invalidates: OPENING_QUERY_ENDPOINTS,
  });

  function postOpening(opening: NewOpening) {
    const publicText = [opening.title, opening.description, ...opening.questions].join('\n');
    guardText(publicText, () => posting.mutate(opening));
  }

  return (
    <EditorScreen
      title={t('openings.heading')}
      saveLabel={t('openings.post')}
      hasChanges={formState.isDirty}
      mutation={posting}
      // The invalid field may be scrolled out of view.
      onSave={handleSubmit(postOpening, () => showToast(t('errors.invalid_request')))}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('openings.title')}
        characterLimit={MAX_OPENING_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('openings.description')}
        characterLimit={MAX_OPENING_DESCRIPTION_LENGTH}
        multiline
      />
      <FormTextField
        control={control}
        name="seatCount"
        label={t('openings.seatCount')}
        inputMode="numeric"
      />
      <DeadlineField control={control} />
      <QuestionFields control={control} />
      <GoalsField control={control} />
      {warningDialog}
    </EditorScreen>
  );
}

function FieldErrorText({ error }: { error: FieldError | undefined }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <AppText role="alert" variant="caption" tone="danger">
      {getValidationMessage(t, error.message)}
    </AppText>
  );
}

function DeadlineField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'deadline' });
  return (
    <View>
      <DateTimeField
        label={t('openings.deadline')}
        mode="date"
        value={field.value}
        onChange={field.onChange}
      />
      <FieldErrorText error={fieldState.error} />
    </View>
  );
}

function GoalsField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'goals' });
  return (
    <View>
      <FieldErrorText error={fieldState.error} />
      <GoalPicker
        caption={t('profile.goals')}
        selectedGoals={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

function QuestionFields({ control }: FieldProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const label = t('openings.question', { number: index + 1 });
        return (
          <View key={id} style={layout.row}>
            <View style={layout.fill}>
              <FormTextField
                control={control}
                name={`questions.${index}.text`}
                label={label}
                characterLimit={MAX_OPENING_QUESTION_LENGTH}
                multiline
              />
            </View>
            <IconButton
              icon="trash-outline"
              tone="muted"
              label={t('common.delete')}
              accessibilityHint={label}
              onPress={() => remove(index)}
            />
          </View>
        );
      })}
      {fields.length < MAX_OPENING_QUESTION_COUNT && (
        <ActionButton
          variant="outlined"
          icon="add"
          label={t('openings.addQuestion')}
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}
