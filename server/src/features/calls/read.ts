import { can } from '@ppc/core/access/permissions';
import type { Call } from '@ppc/core/contract/calls';
import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { CallRow } from '../../db/schema/calls';
import type { Db, Tables } from '../../db/tables';
import { DAY_MS, localTime } from '../../platform/localTime';
import { presentDispute, type DisputeRow } from '../disputes/present';

export type Buyer = Selectable<Tables['workspaces']>;
export type CallQuery = SelectQueryBuilder<Tables, 'calls', object>;

const REPEAT_WINDOW_MS = 30 * DAY_MS;

/** The number, the search by it and the recording belong only to the buyer who answered. */
export const WAS_ANSWERED = sql<SqlBool>`calls.state in ('live', 'completed')`;

const SHOWN_COLUMNS = [
  'id',
  'switchCallId',
  'campaignId',
  'destinationId',
  'destinationName',
  'state',
  'startedAtMs',
  'answeredAtMs',
  'endedAtMs',
  'endReason',
  'durationSec',
  'qualified',
  'chargeCents',
  'priceCents',
  'bufferSec',
  'callerNumber',
  'callerArea',
  'callerRegion',
  'recordingKey',
  'qualityFlag',
  'version',
] as const;

type SoldCall = Pick<CallRow, (typeof SHOWN_COLUMNS)[number]> & {
  campaignId: string;
  destinationId: string;
  destinationName: string;
  campaignName: string;
  answered: SqlBool;
  repeatOfCallId: string | null;
  dispute: DisputeRow | null;
};

export function callsOf(db: Db, buyer: Buyer): CallQuery {
  return db.selectFrom('calls').where('calls.buyerWorkspaceId', '=', buyer.id);
}

/** Subqueries and not joins, so that only the rows of the page pay for them. */
export function withDetails(calls: CallQuery): SelectQueryBuilder<Tables, 'calls', SoldCall> {
  return calls
    .select(SHOWN_COLUMNS)
    .select([
      WAS_ANSWERED.as('answered'),
      sql`(select name from campaigns where id = calls.campaign_id)`.as('campaignName'),
      sql`(
        select earlier.id from calls earlier
        where earlier.caller_number = calls.caller_number
          and earlier.buyer_workspace_id = calls.buyer_workspace_id
          and earlier.started_at_ms between calls.started_at_ms - ${REPEAT_WINDOW_MS} and calls.started_at_ms
          and (earlier.started_at_ms < calls.started_at_ms or earlier.id < calls.id)
          and earlier.charge_cents > 0
        order by earlier.started_at_ms desc limit 1)`.as('repeatOfCallId'),
      sql`(
        select json_build_object(
          'id', id, 'callId', call_id, 'workspaceId', workspace_id, 'reason', reason, 'note', note,
          'status', status, 'decidedBy', decided_by, 'decidedAtMs', decided_at_ms,
          'decisionNote', decision_note, 'createdAtMs', created_at_ms)
        from disputes where call_id = calls.id)`.as('dispute'),
    ])
    .$castTo<SoldCall>();
}

/** `YYYY-MM-DD HH:mm:ss` */
export function localTimestamp(atMs: number, zone: string): string {
  const { day, time } = localTime(atMs, zone);
  return `${day} ${time}:${String(new Date(atMs).getUTCSeconds()).padStart(2, '0')}`;
}

export function presentCall(row: SoldCall, buyer: Buyer): Call {
  const mayListen = row.answered && can({ role: 'member', workspace: buyer }, 'recordings.read');
  return {
    ...row,
    buyerWorkspaceId: buyer.id,
    startedAt: row.startedAtMs,
    localTime: localTimestamp(row.startedAtMs, buyer.timeZone),
    answeredAt: row.answeredAtMs,
    endedAt: row.endedAtMs,
    charge: row.chargeCents,
    bidAmount: row.priceCents,
    region: row.callerRegion,
    callerNumber: row.answered ? row.callerNumber : null,
    repeatOfCallId: row.answered ? row.repeatOfCallId : null,
    recordingKey: mayListen ? row.recordingKey : null,
    dispute: row.dispute && presentDispute(row.dispute),
  };
}

/** Leaves out any id that is not one of these buyers'. */
export async function readCallsById(db: Db, buyers: Buyer[], ids: string[]): Promise<Call[]> {
  if (ids.length === 0) return [];
  const rows = await withDetails(db.selectFrom('calls'))
    .select('buyerWorkspaceId')
    .where(sql<SqlBool>`calls.id = any (${ids}::uuid[])`)
    .execute();
  const buyersById = new Map(buyers.map((buyer) => [buyer.id, buyer]));
  return rows.flatMap((row) => {
    const buyer = buyersById.get(row.buyerWorkspaceId ?? '');
    return buyer ? presentCall(row, buyer) : [];
  });
}
