import {
  convertScopeRows,
  EMPTY_FORMAT_1_ROWS,
  getEarliestDate,
  type Format1Rows,
} from '@weeknight/core/format-1/convert-scope.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { sql, type Kysely } from 'kysely';

async function convertScope(
  database: Kysely<unknown>,
  scopeId: string,
  today: CalendarDate,
): Promise<void> {
  const { rows: tables } = await sql<{ name: keyof Format1Rows; rows: unknown[] }>`
    with deleted_rows as (delete from scope_rows where scope_id = ${scopeId} returning table_name, data)
    select table_name as name, json_agg(data) as rows from deleted_rows group by table_name
  `.execute(database);
  const format1Rows = {
    ...EMPTY_FORMAT_1_ROWS,
    ...Object.fromEntries(tables.map(({ name, rows }) => [name, rows])),
  };
  await sql`
    insert into scope_rows (scope_id, id, table_name, version, data)
    select scopes.id, data ->> 'id', tables.key, scopes.version, data
    from scopes,
      jsonb_each(${JSON.stringify(convertScopeRows(format1Rows, { scopeId, today }))}::jsonb) as tables,
      jsonb_array_elements(tables.value) as data
    where scopes.id = ${scopeId}
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table scope_rows drop column plan_date;
    drop index scope_rows_recipe_owner_idx;
    create index scope_rows_recipe_owner_idx on scope_rows ((data ->> 'ownerId'))
      where data ->> 'ownerId' is not null;
  `.execute(database);

  const today = getEarliestDate(Date.now());
  const { rows: scopes } = await sql<{
    id: string;
  }>`select distinct scope_id as id from scope_rows`.execute(database);
  for (const { id } of scopes) await convertScope(database, id, today);
}
