import { getPartnerId, type Connection } from '@carrel/common/entities/connection';
import { buildTextMessage, messageBodySchema } from '@carrel/common/entities/message';
import { MAX_MESSAGE_LENGTH } from '@carrel/common/limits';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { MessageInput } from '../../components/MessageInput';
import { useAccount } from '../../contexts/AccountContext';
import { useOutbox } from '../../contexts/OutboxContext';
import { useToast } from '../../contexts/ToastContext';
import { useDraft } from '../../hooks/useDraft';
import { useIdentityWarning } from '../../hooks/useIdentityWarning';
import { Openers } from './Openers';

export function Composer({ connection }: { connection: Connection }) {
  const { userId, language } = useAccount().profile;
  const outbox = useOutbox();
  const { showError } = useToast();
  const { draft, setDraft, removeSentText } = useDraft(`chat/${connection.id}`);
  const { guardText, warningDialog } = useIdentityWarning('send');
  const isStoring = useRef(false);

  async function queueDraft() {
    // A double tap must not queue the draft twice while storage is busy.
    if (isStoring.current) return;
    isStoring.current = true;
    try {
      const fields = {
        id: randomUUID(),
        connectionId: connection.id,
        senderId: userId,
        body: messageBodySchema.parse(draft),
        language,
      };
      await outbox.add(buildTextMessage(fields, new Date()));
      removeSentText(draft);
    } catch (error) {
      showError(error);
    }
    isStoring.current = false;
  }

  function sendDraft() {
    if (connection.revealedAt) void queueDraft();
    else guardText(draft, () => void queueDraft());
  }

  return (
    <>
      {connection.messageCount === 0 && draft === '' && (
        <Openers partnerId={getPartnerId(connection, userId)} onSelect={setDraft} />
      )}
      <MessageInput
        value={draft}
        characterLimit={MAX_MESSAGE_LENGTH}
        onChangeText={setDraft}
        onSend={sendDraft}
      />
      {warningDialog}
    </>
  );
}
