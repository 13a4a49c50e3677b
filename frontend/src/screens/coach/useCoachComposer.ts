import { MAX_COACH_MESSAGE_LENGTH } from '@carrel/common/api/coach';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useDraft } from '../../hooks/useDraft';
import { useIsOnline } from '../../hooks/useIsOnline';

interface ComposerOptions {
  draftName: string;
  /** The number of turns in the stored session. */
  turnCount: number;
  requestReply: (text: string) => Promise<unknown>;
}

interface SentText {
  text: string;
  turnIndex: number;
}

/** A sent text stays in the draft, hidden from the input, until the server has stored its turn. */
export function useCoachComposer({ draftName, turnCount, requestReply }: ComposerOptions) {
  const { storage } = useSession();
  const isOnline = useIsOnline();
  const { draft, setDraft, removeSentText } = useDraft(draftName);
  const request = useMutation({ mutationFn: (text: string) => requestReply(text) });

  // Persisted, because the turn can be stored after the person has left the screen or the app.
  const storageKey = `sentText/${draftName}`;
  const [sent, setSent] = useState(() => storage.read<SentText | null>(storageKey) ?? null);
  useEffect(() => storage.writeCache(storageKey, sent), [storage, storageKey, sent]);
  if (sent && turnCount > sent.turnIndex) {
    removeSentText(sent.text);
    setSent(null);
  }

  const hiddenText = sent && (request.isPending || request.isSuccess) ? sent.text : '';

  function sendDraft() {
    setSent({ text: draft, turnIndex: turnCount });
    request.mutate(draft);
  }

  function resetRequest() {
    setSent(null);
    request.reset();
  }

  return {
    inputProps: {
      value: draft.slice(hiddenText.length),
      characterLimit: MAX_COACH_MESSAGE_LENGTH,
      isSendDisabled: !isOnline || request.isPending || hiddenText !== '',
      onChangeText: (text: string) => setDraft(hiddenText + text),
      onSend: sendDraft,
    },
    pendingText: hiddenText.trim() || null,
    error: sent ? request.error : null,
    isPending: request.isPending,
    resetRequest,
  };
}
