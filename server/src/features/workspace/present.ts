import type { Workspace } from '@ppc/core/contract/identity';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tables } from '../../db/tables';
import { notFound } from '../../refusal';
import type { WorkspaceRow } from './create';

type BrandedRow = WorkspaceRow & Pick<Workspace, 'brand'>;

const brand = sql<Workspace['brand']>`(
  select json_build_object('name', partner.brand_name, 'color', partner.brand_color)
  from workspaces as partner
  where partner.id = coalesce(workspaces.partner_id, workspaces.id)
    and partner.brand_name is not null and partner.brand_color is not null
)`;

export function selectWorkspaces(db: Db): SelectQueryBuilder<Tables, 'workspaces', BrandedRow> {
  return db.selectFrom('workspaces').selectAll('workspaces').select(brand.as('brand'));
}

export function presentWorkspace({ settings }: Context, row: BrandedRow): Workspace {
  return { ...row, currency: settings.currency };
}

export async function readWorkspace(ctx: Context, id: string, db = ctx.db): Promise<Workspace> {
  const row = await selectWorkspaces(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  return presentWorkspace(ctx, row);
}
