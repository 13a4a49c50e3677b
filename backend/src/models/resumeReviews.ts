import type { ResumeInput } from '@carrel/common/api/coach';
import type { Profile } from '@carrel/common/entities/profile';
import { randomUUID } from 'node:crypto';
import type { BackendContext } from '../context';
import { redactResume } from '../resume/redactResume';
import { buildSessionFields, getCoachSessions, toCoachProfile } from './coachSessions';
import { getIdentity } from './identities';
import { consumeModelAllowance } from './modelAllowance';

/** Returns the text as the model would receive it. The file is not stored. */
export async function readResume(userId: string, pdfBase64: string): Promise<string> {
  const { readPdfText } = await import('../resume/readPdfText');
  const { realName } = await getIdentity(userId);
  return redactResume(await readPdfText(Buffer.from(pdfBase64, 'base64')), realName);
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
  await getCoachSessions()
    .doc(sessionId)
    .create({
      ...buildSessionFields(context, userId, sessionId),
      kind: 'resume',
      input: text,
      output: { ...review, job },
      score,
    });
  await context.emitEvent('coachSessionCompleted', { sessionId, userId });
  return sessionId;
}
