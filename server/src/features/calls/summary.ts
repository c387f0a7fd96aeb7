import { can } from '@ppc/core/access/permissions';
import type { CallSummary } from '@ppc/core/contract/calls';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import type { Member } from '../../handler';
import { totalsBetween } from '../../ledger/totals';
import { readWallet } from '../../ledger/wallets';
import { dayRange, localTime } from '../../platform/localTime';
import { findLowFunds, findStoppage } from './warnings';

const sumOf = (column: string) => sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column);

export async function readSummary(db: Db, member: Member, nowMs: number): Promise<CallSummary> {
  const { id, timeZone } = member.workspace;
  const { day } = localTime(nowMs, timeZone);
  const { fromMs, toMs } = dayRange(day, day, timeZone);

  const ended = await totalsBetween(db, fromMs, toMs)
    .select(['calls', 'answered', 'qualified', 'talkSec', 'spendCents'].map(sumOf))
    .where('buyerWorkspaceId', '=', id)
    .$castTo<Record<'calls' | 'answered' | 'qualified' | 'talkSec' | 'spendCents', number>>()
    .executeTakeFirstOrThrow();
  const inFlight = await db
    .selectFrom('holds')
    .select([
      sql<number>`count(*)`.as('now'),
      sql<number>`count(*) filter (where cap_day = ${day})`.as('today'),
    ])
    .where('workspaceId', '=', id)
    .executeTakeFirstOrThrow();
  const balance = can(member, 'wallet.read') ? (await readWallet(db, id)).balanceCents : null;

  return {
    spend: ended.spendCents,
    calls: ended.calls + inFlight.today,
    qualified: ended.qualified,
    liveNow: inFlight.now,
    averageTalkSec: ended.answered && Math.round(ended.talkSec / ended.answered),
    balance,
    lowFunds: balance === null ? null : await findLowFunds(db, id, balance, day),
    notReceiving: await findStoppage(db, id, nowMs),
  };
}
