import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { findOrCreateUser, updateProfile } from '@weeknight/server/users/user-repository.ts';
import { createSession } from '@weeknight/server/auth/sessions.ts';
import { recordSubscription } from '@weeknight/server/billing/record-subscription.ts';
import type { ServerContext } from '@weeknight/server/context/server-context.ts';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { DevSessionRequest } from '../dev-api.ts';
import { buildFakeReceipt } from '../fakes/fake-receipt.ts';
import type { FakeMailer } from '../fakes/server/fake-mailer.ts';
import { convertFakeReceipt } from '../fakes/server/fake-purchase-verifier.ts';
import { createSampleAccount } from './sample-account.ts';
import { buildSampleArchive } from './sample-archive.ts';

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

function grantSubscription(context: ServerContext, userId: string): Promise<void> {
  return recordSubscription(context, {
    store: 'appStore',
    subscription: convertFakeReceipt(buildFakeReceipt(userId), context.clock),
    verifiedAt: new Date(context.clock.getTime()),
  });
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

  server.get('/dev/sample.paprikarecipes', buildSampleArchive);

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
