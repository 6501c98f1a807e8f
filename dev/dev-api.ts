import type { Profile, Session } from '@weeknight/core/account/account.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import type { SignInMail } from './fakes/server/fake-mailer.ts';

/** The body of `POST /dev/sessions`. */
export interface DevSessionRequest {
  /** Defaults to a new address. */
  email?: string;
  /** Applied over an onboarded profile. */
  profile?: Partial<Profile>;
  isSubscribed?: boolean;
  /** Seeds a new sample household whose plan starts on this date, or on the server's if true. */
  sampleStartDate?: CalendarDate | true;
}

/** Calls the dev server's `/dev` routes, for the control panel, fakes and tests. */
export class DevApi {
  private readonly apiUrl: string;

  constructor(apiUrl: string) {
    this.apiUrl = apiUrl;
  }

  createSession(request: DevSessionRequest): Promise<Session> {
    return this.requestJson('/dev/sessions', request);
  }

  /** Returns the latest sign-in mail to `email`, or to anyone when `email` is omitted. */
  async findSignInMail(email?: string): Promise<SignInMail | null> {
    const query = email ? `?email=${encodeURIComponent(email)}` : '';
    const { mail } = await this.requestJson<{ mail: SignInMail | null }>(
      `/dev/sign-in-mail${query}`,
    );
    return mail;
  }

  /** Sends a POST when `body` is given, and a GET otherwise. */
  async requestJson<Result>(path: string, body?: object): Promise<Result> {
    const response = await fetch(
      this.apiUrl + path,
      body && {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok)
      throw new Error(`${path} returned status ${response.status}: ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as Result;
  }
}
