import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { streamCoachAnswer } from '../../services/coachStream';
import { announceToScreenReader } from '../../utils/announce';
import { useCoachComposer } from './useCoachComposer';
import { useCoachSession } from './useCoachSession';

export type ExploreChat = ReturnType<typeof useExploreChat>;

export function useExploreChat() {
  const [sessionId, setSessionId] = useState<string | null>(null);
  const [partialAnswer, setPartialAnswer] = useState('');
  const session = useCoachSession(sessionId);
  const storedTurns = session?.kind === 'explore' ? session.output.turns : [];

  async function requestReply(question: string) {
    const input = { sessionId: sessionId ?? randomUUID(), question };
    let answer = '';
    setSessionId(input.sessionId);
    setPartialAnswer(answer);
    await streamCoachAnswer(input, (delta) => {
      answer += delta;
      setPartialAnswer(answer);
    });
    announceToScreenReader(answer);
  }

  const composer = useCoachComposer({
    draftName: 'coach/explore',
    turnCount: storedTurns.length,
    requestReply,
  });
  const question = composer.pendingText;

  return {
    composer,
    isOpen: sessionId !== null,
    session,
    turns: question === null ? storedTurns : [...storedTurns, { question, answer: partialAnswer }],
    /** Null returns to the start page. */
    openSession: (newSessionId: string | null) => {
      composer.resetRequest();
      setSessionId(newSessionId);
    },
  };
}
