import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@weeknight/core/account/account-schemas.ts';
import type { MailMessage } from '../mail/mailer.ts';
import { renderCodeEmail } from './render-code-email.ts';

export type CodeEmailBuilder = (to: string, code: string, link: string) => MailMessage;

export function buildSignInEmail(to: string, code: string, link: string): MailMessage {
  const instruction = 'Enter this code in the app to sign in.';
  const footer = `The code and the link work once and expire in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask to sign in, you can ignore this email.`;
  return {
    to,
    subject: `${code} is your Weeknight code`,
    text: `Enter this code in Weeknight: ${code}\n\nOr open this link on your phone:\n${link}\n\n${footer}\n`,
    html: renderCodeEmail({ heading: 'Dinner is one step away', instruction, code, link, footer }),
  };
}

export function buildDeletionEmail(to: string, code: string): MailMessage {
  const instruction = 'Enter this code on the web page to delete your Weeknight account.';
  const footer = `The code expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email and nothing will change.`;
  return {
    to,
    subject: `${code} is your code to delete your Weeknight account`,
    text: `${instruction}\n\n${code}\n\n${footer}\n`,
    html: renderCodeEmail({ heading: 'Delete your account?', instruction, code, footer }),
  };
}
