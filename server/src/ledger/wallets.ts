import type { Db, Tables, Trx } from '../db/tables';

export interface Wallet {
  workspaceId: string;
  balanceCents: number;
  heldCents: number;
  entryCount: number;
}

export const WALLET_COLUMNS = ['workspaceId', 'balanceCents', 'heldCents', 'entryCount'] as const;

export const emptyWallet = (workspaceId: string): Wallet => ({
  workspaceId,
  balanceCents: 0,
  heldCents: 0,
  entryCount: 0,
});

export const availableCents = (wallet: Wallet): number => wallet.balanceCents - wallet.heldCents;

/**
 * Stops all routing and all other movement of money until the transaction ends. Take it before
 * any other lock, and keep the transaction short.
 */
export function lockBooks(trx: Trx): Promise<Tables['books']> {
  return trx
    .selectFrom('books')
    .select(['revision', 'marketRevision'])
    .forUpdate()
    .executeTakeFirstOrThrow();
}

export async function readWallet(db: Db, workspaceId: string): Promise<Wallet> {
  const wallet = await db
    .selectFrom('wallets')
    .select(WALLET_COLUMNS)
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  return wallet ?? emptyWallet(workspaceId);
}
