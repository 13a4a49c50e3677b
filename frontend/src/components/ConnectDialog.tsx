import { requestConnectionEndpoint, requestNoteSchema } from '@carrel/common/api/connections';
import type { PersonCard } from '@carrel/common/entities/profile';
import { MAX_REQUEST_NOTE_LENGTH } from '@carrel/common/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToast } from '../contexts/ToastContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useEndpointMutation } from '../hooks/useEndpoint';
import { useIdentityWarning } from '../hooks/useIdentityWarning';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';
import { FormTextField } from './FormTextField';

const formSchema = z.object({ note: requestNoteSchema });

interface ConnectDialogProps {
  person: Pick<PersonCard, 'userId' | 'pseudonym'>;
  onClose: () => void;
}

export function ConnectDialog({ person, onClose }: ConnectDialogProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { guardText, warningDialog } = useIdentityWarning('send');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });
  const request = useEndpointMutation(requestConnectionEndpoint, {
    onSuccess({ connectionId, isActive }) {
      onClose();
      if (isActive) navigation.navigate('Chat', { connectionId });
      else showToast(t('requests.sent'));
    },
  });
  const submitRequest = handleSubmit(({ note }) =>
    guardText(note, () => request.mutate({ userId: person.userId, note })),
  );

  return (
    <Dialog title={person.pseudonym} message={t('requests.explanation')} onClose={onClose}>
      <FormTextField
        control={control}
        name="note"
        label={t('common.optionalNote')}
        characterLimit={MAX_REQUEST_NOTE_LENGTH}
        multiline
      />
      <ErrorText error={request.error} />
      <ActionButton label={t('requests.send')} isBusy={request.isPending} onPress={submitRequest} />
      {warningDialog}
    </Dialog>
  );
}
