import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

/** Below the app's request timeout, so the user sees the mail error rather than a network error. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message): Promise<void> {
      await transport.sendMail({ ...message, from: fromAddress });
    },
  };
}
