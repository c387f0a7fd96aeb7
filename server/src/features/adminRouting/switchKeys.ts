import type { SwitchKey } from '@ppc/core/contract/adminRouting';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Tables } from '../../db/tables';
import type { Member } from '../../handler';
import { hashToken, newToken } from '../../platform/tokens';
import { notFound } from '../../refusal';
import { acting } from '../adminAccess/acting';

export function presentSwitchKey(row: Selectable<Tables['switchKeys']>): SwitchKey {
  return { id: row.id, name: row.name, createdAt: row.createdAtMs, revokedAt: row.revokedAtMs };
}

export function createSwitchKey(
  ctx: Context,
  admin: Member,
  name: string,
): Promise<SwitchKey & { key: string }> {
  const key = newToken();
  return acting(ctx, admin, async (trx, record) => {
    const row = await trx
      .insertInto('switchKeys')
      .values({ id: newId(), name, keyHash: hashToken(key), createdAtMs: ctx.clock.nowMs() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await record(admin.workspace.id, `Created the switch key "${name}"`);
    return { ...presentSwitchKey(row), key };
  });
}

export async function revokeSwitchKey(ctx: Context, admin: Member, id: string): Promise<void> {
  await acting(ctx, admin, async (trx, record) => {
    const { name, revokedAtMs } = await trx
      .selectFrom('switchKeys')
      .select(['name', 'revokedAtMs'])
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (revokedAtMs !== null) return;
    await trx
      .updateTable('switchKeys')
      .set({ revokedAtMs: ctx.clock.nowMs() })
      .where('id', '=', id)
      .execute();
    await record(admin.workspace.id, `Revoked the switch key "${name}"`);
  });
  ctx.switchKeys.forget();
}
