import { MAX_COACH_MESSAGE_LENGTH } from '@carrel/common/api/coach';
import { useMutation } from '@tanstack/react-query';
import { useDraft } from '../../hooks/useDraft';
import { useIsOnline } from '../../hooks/useIsOnline';

interface ComposerOptions {
  draftName: string;
  /** The number of turns in the stored session. */
  turnCount: number;
  requestReply: (text: string) => Promise<unknown>;
}

/** A sent text stays in the draft, hidden from the input, until the server has stored its turn. */
export function useCoachComposer({ draftName, turnCount, requestReply }: ComposerOptions) {
  const isOnline = useIsOnline();
  const { draft, setDraft, removeSentText } = useDraft(draftName);
  const { mutate, reset, variables, error, isPending } = useMutation({
    mutationFn: ({ text }: { text: string; turnIndex: number }) => requestReply(text),
    onSettled(_reply, requestError, { text, turnIndex }) {
      if (!requestError || turnCount > turnIndex) removeSentText(text);
    },
  });
  // The listener and the reply arrive in either order, so the stored turn count decides.
  const isUnstored = variables?.turnIndex === turnCount;
  const pendingText = isUnstored && !error ? variables.text.trim() : null;
  const hiddenText = isPending && draft.startsWith(variables.text) ? variables.text : '';

  return {
    inputProps: {
      value: draft.slice(hiddenText.length),
      characterLimit: MAX_COACH_MESSAGE_LENGTH,
      isSendDisabled: !isOnline || isPending || pendingText !== null,
      onChangeText: (text: string) => setDraft(hiddenText + text),
      onSend: () => mutate({ text: draft, turnIndex: turnCount }),
    },
    pendingText,
    error: isUnstored ? error : null,
    isPending,
    reset,
  };
}
