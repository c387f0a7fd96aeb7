import type { AdminQueues } from '@ppc/core/contract/adminOverview';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';

/** A badge needs no more, and a neglected queue then costs no more to count. */
const MOST_COUNTED = 1000;

function countOf(rows: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(select count(*) from (select from ${rows} limit ${MOST_COUNTED}) as waiting)`;
}

export function readQueues(db: Db): Promise<AdminQueues> {
  return db
    .selectNoFrom([
      countOf(sql`applications where decision = 'pending'`).as('applications'),
      countOf(sql`disputes where status = 'open'`).as('disputes'),
      countOf(sql`calls where quality_flag order by started_at_ms`).as('flaggedCalls'),
      countOf(sql`fundings where status = 'pending'`).as('fundings'),
      countOf(sql`support_tickets where status = 'open'`).as('tickets'),
    ])
    .executeTakeFirstOrThrow();
}
