import { sql } from 'kysely';
import type { CallRow } from '../db/schema/calls';
import { CHANGE_SLOTS } from '../db/schema/ledgerRoutines';
import type { Db, Trx } from '../db/tables';
import { notFound } from '../refusal';
import { lockBooks, readWallet } from './wallets';
import { writeAside } from './write';

const MOST_CHANGED_CALLS = 200;

/** Changes a call outside routing, so that its version rises and its buyer's feed hears of it. */
export async function touchCall(
  trx: Trx,
  callId: string,
  set: Partial<Pick<CallRow, 'recordingKey' | 'qualityFlag' | 'flagReason'>> = {},
): Promise<Pick<CallRow, 'id' | 'buyerWorkspaceId'>> {
  await lockBooks(trx);
  const call = await trx
    .updateTable('calls')
    .set({ ...set, version: sql`version + 1` })
    .where('id', '=', callId)
    .returning(['id', 'buyerWorkspaceId'])
    .executeTakeFirstOrThrow(notFound);
  if (call.buyerWorkspaceId) {
    const wallet = await readWallet(trx, call.buyerWorkspaceId);
    await writeAside(trx, { wallets: [{ ...wallet, callIds: [callId] }] });
  }
  return call;
}

/**
 * The calls changed since an earlier answer's `seq`. Sequence numbers are given out under the
 * books' lock, so no commit can be missed. Null ids mean that the reader must reload its list.
 */
export async function readCallChanges(
  db: Db,
  workspaceId: string,
  sinceSeq?: number,
): Promise<{ seq: number; callIds: string[] | null }> {
  const wallet = await db
    .selectFrom('wallets')
    .select('changeSeq')
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  const seq = wallet?.changeSeq ?? 0;
  if (sinceSeq === seq) return { seq, callIds: [] };
  if (sinceSeq === undefined || sinceSeq > seq || seq - sinceSeq > CHANGE_SLOTS) {
    return { seq, callIds: null };
  }

  const slots = Array.from({ length: seq - sinceSeq }, (_, back) => (seq - back) % CHANGE_SLOTS);
  const commits = await db
    .selectFrom('callChanges')
    .select('callIds')
    .where('workspaceId', '=', workspaceId)
    .where(sql<boolean>`slot = any (${slots})`)
    .where('seq', '<=', seq)
    .execute();
  const callIds = [...new Set(commits.flatMap((commit) => commit.callIds))];
  const isWhole = commits.length === slots.length && callIds.length <= MOST_CHANGED_CALLS;
  return { seq, callIds: isWhole ? callIds : null };
}
