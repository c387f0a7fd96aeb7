import type { MarketCall, MarketCallQuery, TracedCall } from '@ppc/core/contract/adminCalls';
import { id as idField } from '@ppc/core/contract/fields';
import type { Context } from '../../context';
import { readPage, type Page } from '../../db/paging';
import type { Db } from '../../db/tables';
import { addDays, startOfDayMs } from '../../platform/localTime';
import { toE164 } from '../../platform/phoneNumbers';
import { notFound } from '../../refusal';

function selectCalls(db: Db) {
  return db
    .selectFrom('calls')
    .leftJoin('campaigns', 'campaigns.id', 'calls.campaignId')
    .leftJoin('workspaces as buyer', 'buyer.id', 'calls.buyerWorkspaceId')
    .leftJoin('workspaces as publisher', 'publisher.id', 'calls.publisherWorkspaceId')
    .select(['calls.id', 'switchCallId', 'attempt', 'campaignId', 'buyerWorkspaceId', 'state'])
    .select(['campaigns.name as campaignName', 'buyer.name as buyerName', 'destinationName'])
    .select(['publisher.name as publisherName', 'callerNumber', 'callerArea', 'recordingKey'])
    .select(['startedAtMs as startedAt', 'durationSec', 'calls.bufferSec', 'qualified'])
    .select(['chargeCents as charge', 'rejectReason', 'endReason', 'qualityFlag', 'flagReason']);
}

export function listCalls(
  { db, settings }: Context,
  query: MarketCallQuery,
  timeZone: string,
): Promise<Page<MarketCall>> {
  const { only, search, from, to } = query;
  let calls = selectCalls(db);
  if (only === 'flagged') calls = calls.where((eb) => eb.ref('qualityFlag'));
  if (only === 'unsold') calls = calls.where('buyerWorkspaceId', 'is', null);
  if (only === 'active')
    calls = calls.where('calls.id', 'in', db.selectFrom('holds').select('callId'));
  if (from) calls = calls.where('startedAtMs', '>=', startOfDayMs(from, timeZone));
  if (to) calls = calls.where('startedAtMs', '<', startOfDayMs(addDays(to, 1), timeZone));
  if (search) {
    calls = calls.where((eb) =>
      eb('switchCallId', '=', search)
        .or('callerNumber', '=', toE164(search, settings.defaultCountry))
        .or('calls.id', '=', idField.safeParse(search).data ?? null),
    );
  }
  return readPage(calls, 'calls.startedAtMs', query, (call) => call);
}

export async function traceCall(db: Db, id: string): Promise<TracedCall> {
  const call = await selectCalls(db).where('calls.id', '=', id).executeTakeFirstOrThrow(notFound);
  const attempts = await selectCalls(db)
    .select('decision')
    .where('switchCallId', '=', call.switchCallId)
    .orderBy('ordinal')
    .execute();
  const bidIds = attempts.flatMap(({ decision }) => decision.map(([bidId]) => bidId));
  const bidders = await db
    .selectFrom('bids')
    .innerJoin('workspaces', 'workspaces.id', 'bids.workspaceId')
    .select(['bids.id', 'workspaces.name'])
    .where((eb) => eb('bids.id', '=', eb.fn.any(eb.val(bidIds))))
    .execute();
  const nameOfBid = new Map(bidders.map((bidder) => [bidder.id, bidder.name]));

  return {
    ...call,
    attempts: attempts.map(({ decision, ...attempt }) => ({
      ...attempt,
      bids: decision.map(([bidId, rankValue, outcome]) => ({
        bidId,
        workspaceName: nameOfBid.get(bidId) ?? '',
        rankValue,
        outcome,
      })),
    })),
  };
}
