import type { Customer } from '@ppc/core/contract/partners';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/tables';
import { notFound } from '../../refusal';

const ownerJoined = sql<boolean>`exists (
  select from memberships
  where workspace_id = workspaces.id and role = 'owner' and status = 'active'
)`;

const ownerEmail = sql<string | null>`(
  select coalesce(users.email, invite_email)
  from memberships left join users on users.id = user_id
  where workspace_id = workspaces.id and role = 'owner' and status <> 'removed'
  order by status = 'active' desc, memberships.created_at_ms
  limit 1
)`;

export function selectCustomers(
  db: Db,
  partnerId: string,
): SelectQueryBuilder<Tables, 'workspaces', Customer> {
  return db
    .selectFrom('workspaces')
    .select(['id', 'name', 'status', 'createdAtMs as createdAt'])
    .select([ownerJoined.as('ownerJoined'), ownerEmail.as('ownerEmail')])
    .where('partnerId', '=', partnerId);
}

/** Another partner's customer is not found. */
export function readCustomer(db: Db, partnerId: string, customerId: string): Promise<Customer> {
  return selectCustomers(db, partnerId)
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow(notFound);
}
