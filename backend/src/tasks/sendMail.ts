import type { Mail } from '../notifications/mailer';
import { logError } from '../utils/logError';
import type { Job } from './jobs';

/** All mail goes through this job, so an SMTP outage delays it and fails no request. */
export const sendMailJob: Job<Mail> = {
  name: 'sendMail',
  async run({ mailer }, mail) {
    const isSent = await mailer.sendMail(mail).then(
      () => true,
      (error: unknown) => logError('sendMail', error),
    );
    // The runtime logs what a job throws, and an SMTP error quotes the recipient's address.
    if (!isSent) throw new Error('SMTP delivery failed; the queue will retry.');
  },
};
