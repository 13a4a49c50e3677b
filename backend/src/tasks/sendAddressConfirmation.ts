import type { RateLimit } from '@carrel/common/api/endpoint';
import { getAuth } from 'firebase-admin/auth';
import type { BackendContext } from '../context';
import { findProfile } from '../models/profiles';
import { consumeRateLimit } from '../models/rateLimits';
import { findAuthRecord } from '../models/users';
import { getTranslator } from '../notifications/translator';
import { normalizeEmailAddress } from '../utils/normalizeEmailAddress';
import { enqueueJob, type Job } from './jobs';
import { sendMailJob } from './sendMail';

/** Anyone can sign up with a stranger's address, so the limit follows the mailbox. */
const LIMIT_PER_ADDRESS: RateLimit = { maxCount: 3, windowSeconds: 86_400 };

async function findUnconfirmedAddress(userId: string): Promise<string | undefined> {
  const authRecord = await findAuthRecord(userId);
  return authRecord?.emailVerified ? undefined : authRecord?.email;
}

/** Mails the link that sets `emailVerified` on the Auth record. */
export const sendAddressConfirmationJob: Job<{ userId: string }> = {
  name: 'sendAddressConfirmation',
  async run(context, { userId }) {
    const [email, profile] = await Promise.all([
      findUnconfirmedAddress(userId),
      findProfile(userId),
    ]);
    if (!email || profile?.status !== 'active') return;
    const confirmationUrl = new URL(await getAuth().generateEmailVerificationLink(email));
    confirmationUrl.searchParams.set('lang', profile.language);
    const translate = await getTranslator(profile.language);
    await sendMailJob.run(context, {
      to: email,
      subject: translate('mail.confirmSubject'),
      text: `${translate('mail.confirmBody')}\n\n${confirmationUrl.href}`,
    });
  },
};

export async function requestAddressConfirmation(
  context: BackendContext,
  userId: string,
): Promise<'enqueued' | 'unnecessary' | 'rateLimited'> {
  const email = await findUnconfirmedAddress(userId);
  if (!email) return 'unnecessary';
  const limitKey = `addressConfirmation:${normalizeEmailAddress(email)}`;
  if (!(await consumeRateLimit(context, limitKey, LIMIT_PER_ADDRESS))) return 'rateLimited';
  await enqueueJob(context, sendAddressConfirmationJob, { userId });
  return 'enqueued';
}
