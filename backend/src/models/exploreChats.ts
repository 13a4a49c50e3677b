import type { CoachQuestion } from '@carrel/common/api/coach';
import { ApiError } from '@carrel/common/api/endpoint';
import { MAX_TURN_COUNT } from '@carrel/common/entities/coachSession';
import type { Profile } from '@carrel/common/entities/profile';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import {
  buildSessionFields,
  findOwnSession,
  getCoachSessions,
  toCoachProfile,
} from './coachSessions';
import { consumeModelAllowance } from './modelAllowance';

/** Returns undefined for a new chat, and throws unless the chat can take another turn. */
async function findOpenChat(userId: string, sessionId: string, transaction?: Transaction) {
  const session = await findOwnSession(userId, sessionId, transaction);
  if (!session) return undefined;
  if (session.kind !== 'explore') throw new ApiError('not_found');
  if (session.output.turns.length >= MAX_TURN_COUNT) throw new ApiError('coach_chat_full');
  return session;
}

/** Stores a turn only once its answer is whole. A chat counts as completed with its first turn. */
export async function askCoach(
  context: BackendContext,
  profile: Profile,
  { sessionId, question }: CoachQuestion,
  onDelta: (delta: string) => void,
): Promise<string> {
  const { userId } = profile;
  const previousTurns = (await findOpenChat(userId, sessionId))?.output.turns ?? [];
  await consumeModelAllowance(context, userId, 'coach');
  const person = toCoachProfile(profile, context.now);
  const answer = await context.model.streamAdvice(person, { previousTurns, question }, onDelta);

  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const latest = await findOpenChat(userId, sessionId, transaction);
    const isDeleted = !latest && previousTurns.length > 0;
    if (isDeleted) throw new ApiError('not_found');
    transaction.set(getCoachSessions().doc(sessionId), {
      ...(latest ?? { ...buildSessionFields(context, userId, sessionId), input: question }),
      kind: 'explore',
      output: { turns: [...(latest?.output.turns ?? []), { question, answer }] },
    });
    if (!latest) recordEvent('coachSessionCompleted', { sessionId, userId });
  });
  return answer;
}
