import { requestConnectionEndpoint, requestNoteSchema } from '@carrel/common/api/connections';
import type { PersonCard } from '@carrel/common/entities/profile';
import { MAX_REQUEST_NOTE_LENGTH } from '@carrel/common/limits';
import { useTranslation } from 'react-i18next';
import { useToast } from '../contexts/ToastContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDraft } from '../hooks/useDraft';
import { useEndpointMutation } from '../hooks/useEndpoint';
import { useIdentityWarning } from '../hooks/useIdentityWarning';
import { getValidationMessage } from '../utils/errorMessage';
import { ActionButton } from './ActionButton';
import { AdultNotice } from './AdultNotice';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';
import { TextField } from './TextField';

interface ConnectDialogProps {
  person: Pick<PersonCard, 'userId' | 'pseudonym' | 'role'>;
  onClose: () => void;
}

export function ConnectDialog({ person, onClose }: ConnectDialogProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { guardText, warningDialog } = useIdentityWarning('send');
  const { draft, setDraft } = useDraft(`request/${person.userId}`);
  const { data: note, error: noteError } = requestNoteSchema.safeParse(draft);
  const request = useEndpointMutation(requestConnectionEndpoint, {
    onSuccess({ connectionId, isActive }) {
      onClose();
      if (isActive) navigation.navigate('Chat', { connectionId });
      else showToast(t('requests.sent'));
    },
  });

  function submitRequest() {
    if (note !== undefined) guardText(note, () => request.mutate({ userId: person.userId, note }));
  }

  return (
    <Dialog title={person.pseudonym} message={t('requests.explanation')} onClose={onClose}>
      <AdultNotice partnerRole={person.role} />
      <TextField
        value={draft}
        onChangeText={setDraft}
        error={getValidationMessage(t, noteError?.issues[0]?.message)}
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
