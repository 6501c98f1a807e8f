import type { Mailer, MailMessage } from '@weeknight/server/mail/mailer.ts';

export interface SignInMail {
  email: string;
  code: string;
  linkToken: string;
}

/** Records sign-in mail instead of sending it. */
export class FakeMailer implements Mailer {
  private readonly mails: SignInMail[] = [];
  private readonly onMail: ((mail: SignInMail) => void) | undefined;

  constructor(onMail?: (mail: SignInMail) => void) {
    this.onMail = onMail;
  }

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    const mail = {
      email: to,
      code: /\d+/.exec(subject)?.[0] ?? '',
      linkToken: /token=(\S+)/.exec(text)?.[1] ?? '',
    };
    this.mails.push(mail);
    this.onMail?.(mail);
  }

  /** Returns the latest mail to `email`, or to anyone if it is omitted. */
  findLatestMail(email?: string): SignInMail | null {
    return this.mails.findLast((mail) => !email || mail.email === email) ?? null;
  }
}
