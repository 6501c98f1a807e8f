import { ApiError } from '@weeknight/core/api/api-error.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import type { PullCursor, PullPage, ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import type { RowIds, TableName } from '@weeknight/core/sync/scope-rows.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { executePreparedStatement } from '../database/prepared-statements.ts';
import { groupStoredRows, type StoredRow } from './scope-repository.ts';

/** A page ends with the row that reaches this size. */
const PAGE_BYTES = 200_000;
/** Added to each row's size, so that a page with `MAX_PAGE_ROW_COUNT` rows is always full. */
const ROW_OVERHEAD_BYTES = 100;
const MAX_PAGE_ROW_COUNT = PAGE_BYTES / ROW_OVERHEAD_BYTES;

interface PullRequest {
  userId: string;
  scopeId: string;
  cursor: PullCursor | null;
}

interface PageRow {
  version: number;
  id: string;
  tableName: TableName;
  /** Null for a purge marker. */
  data: SyncedRow | null;
  fillsPage: boolean;
}

interface PageState extends ScopeCursor {
  startsSnapshot: boolean;
  /** The version at which the pull started. The device has no row that was purged before it. */
  startVersion: number;
  rows: PageRow[];
}

/** Reads from one database snapshot. Returns undefined unless the user is a member of the scope. */
async function readPageState(
  database: Database,
  { userId, scopeId, cursor }: PullRequest,
): Promise<PageState | undefined> {
  const cursorVersion = cursor?.version ?? 0;
  const lastRow = cursor?.lastRow ?? { version: cursorVersion + 1, id: '', tableName: '' };
  const { rows } = await executePreparedStatement(
    database,
    sql<PageState>`
      select
        scopes.epoch,
        scopes.version,
        not is_cursor_usable as starts_snapshot,
        start_version,
        (
          select coalesce(json_agg(json_build_object(
            'version', version, 'id', id, 'tableName', table_name, 'data', data,
            'fillsPage', end_offset >= ${sql.lit(PAGE_BYTES)}
          ) order by end_offset), '[]')
          from (
            select version, id, table_name, data, row_bytes,
              sum(row_bytes) over (order by version, id, table_name rows unbounded preceding) as end_offset
            from scope_rows
            cross join lateral (
              select coalesce(byte_count, 0) + ${sql.lit(ROW_OVERHEAD_BYTES)} as row_bytes
            ) as row_size
            where scope_id = scopes.id
              and (version, id, table_name) > (last_row_version, ${lastRow.id}, ${lastRow.tableName})
              and (data is not null or version > start_version)
            order by version, id, table_name
            limit ${sql.lit(MAX_PAGE_ROW_COUNT)}
          ) as following_rows
          where end_offset - row_bytes < ${sql.lit(PAGE_BYTES)}
        ) as rows
      from scopes
      cross join lateral (
        select epoch is not distinct from ${cursor?.epoch ?? null}
          and ${cursorVersion} between min_cursor_version and version as is_cursor_usable
      ) as cursor_check
      cross join lateral (
        select
          case when is_cursor_usable then ${cursorVersion} else version end as start_version,
          case when is_cursor_usable then ${lastRow.version} else -1 end as last_row_version
      ) as page_start
      where scopes.id = ${scopeId}
        and scopes.id in (${userId}, (select household_id from household_members where user_id = ${userId}))
    `,
  );
  return rows[0];
}

function buildNextCursor({ epoch, version, startVersion, rows }: PageState): PullCursor {
  const row = rows.at(-1);
  if (!row?.fillsPage) return { epoch, version };
  return {
    epoch,
    version: startVersion,
    lastRow: { version: row.version, id: row.id, tableName: row.tableName },
  };
}

/** Returns the next page of the rows that changed after the request's cursor, oldest change first. */
export async function pullPage(database: Database, request: PullRequest): Promise<PullPage> {
  const state = await readPageState(database, request);
  // A missing scope and another user's scope give the same error.
  if (!state) throw new ApiError(403, 'not_a_member', 'You’re not a member of this household.');

  const storedRows: StoredRow[] = [];
  const purgedIds: RowIds = {};
  for (const { id, tableName, data } of state.rows) {
    if (data) storedRows.push({ tableName, data });
    else (purgedIds[tableName] ??= []).push(id);
  }
  return {
    cursor: buildNextCursor(state),
    scopeVersion: state.version,
    startsSnapshot: state.startsSnapshot,
    changes: groupStoredRows(storedRows),
    purgedIds,
  };
}
