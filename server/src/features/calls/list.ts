import type { Call } from '@ppc/core/contract/calls';
import { sql, type SqlBool } from 'kysely';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import { callsOf, presentCall, withDetails } from './read';
import { callsIn, type Scope } from './scope';

interface CallPageQuery extends PageQuery {
  olderThan?: string;
  newerThan?: string;
}

export async function readCallPage(db: Db, scope: Scope, page: CallPageQuery): Promise<Page<Call>> {
  const { buyer } = scope;
  let calls = withDetails(callsIn(db, scope));
  const besideId = page.newerThan ?? page.olderThan;
  if (besideId) {
    const { startedAtMs } = await callsOf(db, buyer)
      .select('startedAtMs')
      .where('id', '=', besideId)
      .executeTakeFirstOrThrow(notFound);
    const side = sql.raw(page.newerThan ? '>' : '<');
    calls = calls.where(
      sql<SqlBool>`(calls.started_at_ms, calls.id) ${side} (${startedAtMs}::bigint, ${besideId}::uuid)`,
    );
  }
  if (!page.newerThan) {
    return readPage(calls, 'calls.startedAtMs', page, (row) => presentCall(row, buyer));
  }
  const rows = await calls.orderBy('startedAtMs').orderBy('id').limit(page.limit).execute();
  return { items: rows.reverse().map((row) => presentCall(row, buyer)), nextCursor: null };
}
