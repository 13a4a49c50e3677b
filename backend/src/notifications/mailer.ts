import type { BackendSettings } from '../settings';
import { memoize } from '../utils/memoize';

/** Mail is plain text, so no user input is ever interpreted as markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: BackendSettings): Mailer {
  const getTransport = memoize(async () => (await import('nodemailer')).createTransport(SMTP_URL));
  return {
    async sendMail({ to, ...content }) {
      const transport = await getTransport();
      await transport.sendMail({ ...content, from: MAIL_FROM, to: { name: '', address: to } });
    },
  };
}
