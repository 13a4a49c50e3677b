import { MAX_ABOUT_LENGTH } from '@carrel/common/limits';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from './FormTextField';

interface AboutFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function AboutField<Values extends FieldValues, Output>(
  props: AboutFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('profile.about')}
      hint={t('profile.aboutHint')}
      characterLimit={MAX_ABOUT_LENGTH}
      multiline
    />
  );
}
