import type { ResumeInput } from '@carrel/common/api/coach';
import { ApiError } from '@carrel/common/api/endpoint';
import type { Profile } from '@carrel/common/entities/profile';
import { randomUUID } from 'node:crypto';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { redactResume } from '../resume/redactResume';
import { buildSessionFields, getCoachSessions, toCoachProfile } from './coachSessions';
import { getIdentity } from './identities';
import { consumeModelAllowance } from './modelAllowance';

/** Uploads wait in memory for the PDF thread, so an instance admits this many, one per person. */
const MAX_PENDING_UPLOAD_COUNT = 12;
const uploadingUserIds = new Set<string>();

/** Returns the text as the model would receive it. The file is not stored. */
export async function readResume(userId: string, pdfBase64: string): Promise<string> {
  if (uploadingUserIds.has(userId) || uploadingUserIds.size >= MAX_PENDING_UPLOAD_COUNT)
    throw new ApiError('rate_limited');
  uploadingUserIds.add(userId);
  try {
    const { readPdfText } = await import('../resume/readPdfText');
    const { realName } = await getIdentity(userId);
    return redactResume(await readPdfText(Buffer.from(pdfBase64, 'base64')), realName);
  } finally {
    uploadingUserIds.delete(userId);
  }
}

/** Returns the id of the new session. */
export async function reviewResume(
  context: BackendContext,
  profile: Profile,
  input: ResumeInput,
): Promise<string> {
  const { userId } = profile;
  const { job } = input;
  await consumeModelAllowance(context, userId, 'coach');
  const text = redactResume(input.text, (await getIdentity(userId)).realName);
  const person = toCoachProfile(profile, context.now);
  const { score, ...review } = await context.model.reviewResume(person, { text, job });

  const sessionId = randomUUID();
  await runTransactionWithEvents(context, (transaction, recordEvent) => {
    transaction.create(getCoachSessions().doc(sessionId), {
      ...buildSessionFields(context, userId, sessionId),
      kind: 'resume',
      input: text,
      output: { ...review, job },
      score,
    });
    recordEvent('coachSessionCompleted', { sessionId, userId });
  });
  return sessionId;
}
