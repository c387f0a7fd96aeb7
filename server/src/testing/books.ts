import { readWallet } from '../ledger/wallets';
import { readStandings } from '../routing/standings';

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Reads what routing has written, without going through any screen's endpoint. */
export function booksOf({ db, clock }) {
  const attempts = ({ callId }) =>
    db
      .selectFrom('calls')
      .selectAll()
      .where('switchCallId', '=', callId)
      .orderBy('ordinal')
      .execute();
  return {
    attempts,
    call: async (routed) => (await attempts(routed)).at(-1),
    wallet: ({ workspaceId }) => readWallet(db, workspaceId),
    charges: ({ workspaceId }) =>
      db
        .selectFrom('walletEntries')
        .selectAll()
        .where('workspaceId', '=', workspaceId)
        .where('type', '=', 'charge')
        .execute(),
    standing: async ({ id, workspaceId }) =>
      (await readStandings(db, { workspaceId }, clock.nowMs())).get(id),
    async skips({ id }) {
      const rows = await db.selectFrom('bidSkips').selectAll().where('bidId', '=', id).execute();
      return Object.fromEntries(rows.map(({ reason, calls }) => [reason, calls]));
    },
    edit: (table, { id }, columns) =>
      db.updateTable(table).set(columns).where('id', '=', id).execute(),
  };
}
