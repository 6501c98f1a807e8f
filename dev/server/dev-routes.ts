import type { Profile } from '@weeknight/core/account/account.ts';
import { getCalendarDate, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { publishAccount } from '@weeknight/server/account/publish-account.ts';
import { findOrCreateUser, updateProfile } from '@weeknight/server/account/user-repository.ts';
import { createSession } from '@weeknight/server/auth/sessions.ts';
import type { ServerContext } from '@weeknight/server/dependencies.ts';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { FakeMailer } from '../fakes/server/fake-mailer.ts';
import { createSampleAccount } from './sample-account.ts';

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

async function createUser(
  context: ServerContext,
  { email, sampleStartDate }: DevSessionRequest,
): Promise<string> {
  if (!sampleStartDate)
    return findOrCreateUser(context, email ?? `cook-${randomUUID().slice(0, 8)}@example.com`);
  return createSampleAccount(
    context,
    sampleStartDate === true ? getCalendarDate(context.clock.getTime()) : sampleStartDate,
  );
}

async function grantSubscription(context: ServerContext, userId: string): Promise<void> {
  const entitlementExpiresAt = new Date(context.clock.getTime() + 30 * DAY_MS);
  await context.database
    .updateTable('users')
    .set({ entitlementExpiresAt })
    .where('id', '=', userId)
    .execute();
  await publishAccount(context, userId);
}

/** Routes for the preview's control panel and for tests. They need no credentials. */
export function registerDevRoutes(
  server: FastifyInstance,
  context: ServerContext,
  mailer: FakeMailer,
): void {
  server.get<{ Querystring: { email?: string } }>('/dev/sign-in-mail', (request) => ({
    mail: mailer.findLatestMail(request.query.email),
  }));

  server.post<{ Body: DevSessionRequest }>('/dev/sessions', async ({ body }) => {
    const userId = await createUser(context, body);
    await updateProfile(context.database, userId, {
      displayName: 'Alex',
      isOnboarded: true,
      ...body.profile,
    });
    if (body.isSubscribed) await grantSubscription(context, userId);
    return createSession(context, userId);
  });
}
