import type { EntryType, WalletEntry } from '@ppc/core/contract/wallet';
import { sql } from 'kysely';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';

const description = sql<string>`coalesce(
  (select name from calls join campaigns on campaigns.id = campaign_id where calls.id = call_id),
  note,
  'Reference ' || external_ref,
  ''
)`;

export function readEntries(
  db: Db,
  workspaceId: string,
  query: PageQuery & { type?: EntryType },
): Promise<Page<WalletEntry>> {
  let entries = db
    .selectFrom('walletEntries')
    .select([
      'id',
      'workspaceId',
      'type',
      'amountCents as amount',
      'balanceAfterCents as balanceAfter',
      'externalRef',
      'createdAtMs as createdAt',
      description.as('description'),
    ])
    .where('workspaceId', '=', workspaceId);
  if (query.type) entries = entries.where('type', '=', query.type);
  return readPage(entries, 'walletEntries.seq', query, (entry) => entry);
}
