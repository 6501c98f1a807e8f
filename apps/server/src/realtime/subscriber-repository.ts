import type { ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import { sql } from 'kysely';
import type { ServerDependencies } from '../context/server-context.ts';

/** What a session may receive over a socket. */
export interface Subscriber {
  tokenHash: string;
  userId: string;
  scopes: { scopeId: string; cursor: ScopeCursor }[];
  /** Changes when the members, or the set of members with an active entitlement, change. */
  membershipFingerprint: string;
}

/** Returns the subscriber of each valid session in `tokenHashes`, by token hash. */
export async function readSubscribers(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  tokenHashes: string[],
): Promise<Map<string, Subscriber>> {
  const now = new Date(clock.getTime());
  const { rows } = await sql<Subscriber>`
    select
      sessions.token_hash,
      sessions.user_id,
      (
        select json_agg(json_build_object(
          'scopeId', id, 'cursor', json_build_object('epoch', epoch, 'version', version)
        ) order by id)
        from scopes where id in (sessions.user_id, membership.household_id)
      ) as scopes,
      (
        select md5(string_agg(concat(id, entitlement_expires_at > ${now}), ',' order by id))
        from users
        where id = any(sessions.user_id || array(
          select user_id from household_members where household_id = membership.household_id
        ))
      ) as membership_fingerprint
    from sessions
    left join household_members as membership on membership.user_id = sessions.user_id
    where sessions.token_hash = any(${tokenHashes}) and sessions.expires_at > ${now}
      and sessions.user_id is not null
  `.execute(database);
  return new Map(rows.map((subscriber) => [subscriber.tokenHash, subscriber]));
}
