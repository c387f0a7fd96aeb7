import { sql, type SelectQueryBuilder } from 'kysely';
import { invalid } from '../refusal';

export interface PageQuery {
  limit: number;
  cursor?: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const CURSOR = /^(\d{1,15})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** One page, newest first, by keyset on a time column (`table.column`) and that table's id. */
export async function readPage<DB, Table extends keyof DB, Row, Item>(
  rows: SelectQueryBuilder<DB, Table, Row>,
  timeColumn: `${Table & string}.${string}`,
  { limit, cursor }: PageQuery,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const time = sql.ref(timeColumn);
  const id = sql.ref(timeColumn.replace(/\..*/, '.id'));
  let query = rows;
  if (cursor) {
    const [, afterMs, afterId] = CURSOR.exec(cursor) ?? [];
    if (!afterId) throw invalid({ cursor: 'Use the nextCursor of the previous page.' });
    query = query.where(sql<boolean>`(${time}, ${id}) < (${afterMs}::bigint, ${afterId}::uuid)`);
  }
  const found = (await query
    .select(sql<string>`${time} || '_' || ${id}`.as('pageCursor'))
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute()) as (Row & { pageCursor: string })[];
  const shown = found.slice(0, limit);
  return {
    items: shown.map((row) => present(row)),
    nextCursor: found.length > limit ? (shown.at(-1)?.pageCursor ?? null) : null,
  };
}

/** A LIKE pattern that finds the text anywhere, taking `%` and `_` literally. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
