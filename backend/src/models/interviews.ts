import type { InterviewAnswer, InterviewSetup } from '@carrel/common/api/coach';
import { ApiError } from '@carrel/common/api/endpoint';
import {
  MAX_ANSWER_SCORE,
  MAX_SESSION_SCORE,
  type InterviewTurn,
} from '@carrel/common/entities/coachSession';
import type { Profile } from '@carrel/common/entities/profile';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import {
  buildSessionFields,
  findOwnSession,
  getCoachSessions,
  toCoachProfile,
} from './coachSessions';
import { consumeModelAllowance } from './modelAllowance';

async function getOwnInterview(userId: string, sessionId: string, transaction?: Transaction) {
  const session = await findOwnSession(userId, sessionId, transaction);
  if (session?.kind !== 'interview') throw new ApiError('not_found');
  return session;
}

function getInterviewScore(turns: InterviewTurn[]): number {
  const meanScore = turns.reduce((sum, { score }) => sum + score, 0) / turns.length;
  return Math.round((meanScore / MAX_ANSWER_SCORE) * MAX_SESSION_SCORE);
}

/** Returns the id of the new session. */
export async function startInterview(
  context: BackendContext,
  profile: Profile,
  setup: InterviewSetup,
): Promise<string> {
  await consumeModelAllowance(context, profile.userId, 'coach');
  const person = toCoachProfile(profile, context.now);
  const questions = await context.model.writeInterviewQuestions(person, setup);
  const sessionId = randomUUID();
  await getCoachSessions()
    .doc(sessionId)
    .create({
      ...buildSessionFields(context, profile.userId, sessionId),
      kind: 'interview',
      input: setup.role,
      output: { level: setup.level, questions, turns: [], summary: null },
    });
  return sessionId;
}

/** The first answer to a question stands, so a repeated request changes nothing. */
export async function answerInterviewQuestion(
  context: BackendContext,
  profile: Profile,
  { sessionId, questionIndex, answer }: InterviewAnswer,
): Promise<void> {
  const { userId } = profile;
  const { input: role, output } = await getOwnInterview(userId, sessionId);
  if (questionIndex < output.turns.length) return;
  const question = output.questions[questionIndex];
  if (!question || questionIndex > output.turns.length) throw new ApiError('invalid_request');

  await consumeModelAllowance(context, userId, 'coach');
  const person = toCoachProfile(profile, context.now);
  const setup = { role, level: output.level };
  const turn = { question, answer };
  const isLastQuestion = questionIndex === output.questions.length - 1;
  const [assessment, summary] = await Promise.all([
    context.model.assessAnswer(person, setup, turn),
    isLastQuestion
      ? context.model.summarizeInterview(person, setup, [...output.turns, turn])
      : null,
  ]);

  const turns = [...output.turns, { ...turn, ...assessment }];
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const latest = await getOwnInterview(userId, sessionId, transaction);
    if (latest.output.turns.length !== questionIndex) return;
    transaction.set(getCoachSessions().doc(sessionId), {
      ...latest,
      output: { ...output, turns, summary },
      score: isLastQuestion ? getInterviewScore(turns) : null,
    });
    if (isLastQuestion) recordEvent('coachSessionCompleted', { sessionId, userId });
  });
}
