import type { QueuedDispute } from '@ppc/core/contract/disputes';
import type { DisputeStatus } from '@ppc/core/rules/disputes';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';
import { presentDispute } from './present';

export function readQueue(
  db: Db,
  { status, ...page }: PageQuery & { status?: DisputeStatus },
): Promise<Page<QueuedDispute>> {
  const all = db
    .selectFrom('disputes')
    .innerJoin('calls', 'calls.id', 'disputes.callId')
    .innerJoin('campaigns', 'campaigns.id', 'calls.campaignId')
    .innerJoin('workspaces', 'workspaces.id', 'disputes.workspaceId')
    .selectAll('disputes')
    .select(['workspaces.name as workspaceName', 'campaigns.name as campaignName'])
    .select(['callerArea', 'startedAtMs', 'durationSec', 'calls.bufferSec', 'chargeCents'])
    .select('recordingKey');
  const disputes = status ? all.where('disputes.status', '=', status) : all;
  return readPage(disputes, 'disputes.createdAtMs', page, (row) => ({
    ...presentDispute(row),
    workspaceName: row.workspaceName,
    call: {
      ...row,
      startedAt: row.startedAtMs,
      charge: row.chargeCents,
      hasRecording: row.recordingKey !== null,
    },
  }));
}
