import type { Language } from '@carrel/common/languages';
import { getAuth } from 'firebase-admin/auth';
import { ignoreMissingAuthUser } from '../models/users';
import { getTranslator } from '../notifications/translator';
import type { Job } from './jobs';
import { sendMailJob } from './sendMail';

/** Queued, so that neither the reply nor its timing tells whether `email` has an account. */
export const sendPasswordResetJob: Job<{ email: string; language: Language }> = {
  name: 'sendPasswordReset',
  async run(context, { email, language }) {
    const authRecord = await getAuth().getUserByEmail(email).catch(ignoreMissingAuthUser);
    if (!authRecord || authRecord.disabled) return;
    const resetUrl = new URL(await getAuth().generatePasswordResetLink(email));
    resetUrl.searchParams.set('lang', language);
    const translate = await getTranslator(language);
    await sendMailJob.run(context, {
      to: email,
      subject: translate('mail.resetSubject'),
      text: `${translate('mail.resetBody')}\n\n${resetUrl.href}`,
    });
  },
};
