import { SERVICES_OF_KIND } from '@ppc/core/access/workspaces';
import { newId } from '../db/ids';
import { hashToken, newToken } from '../platform/tokens';
import { clientOf } from './client';

const FAR_FUTURE_MS = Date.parse('2200-01-01T00:00:00Z');
const ROLE_OF_KIND = { platform: 'admin', partner: 'partner', affiliate: 'affiliate' };

/**
 * Signed-in people, written straight to the database. Their sessions and second factor outlast
 * any move of the clock, unless a test passes `mfaVerifiedAtMs`.
 */
export function peopleOf(app, { db, clock }) {
  const insert = (table, row) =>
    db
      .insertInto(table)
      .values({ id: newId(), createdAtMs: clock.nowMs(), ...row })
      .returningAll()
      .executeTakeFirstOrThrow();

  async function user({ email = `${newId()}@example.com`, mfaVerifiedAtMs = FAR_FUTURE_MS } = {}) {
    const token = newToken();
    const { id: userId } = await insert('users', { email, name: 'Sam Lee', emailProven: true });
    const session = { tokenHash: hashToken(token), mfaVerifiedAtMs, expiresAtMs: FAR_FUTURE_MS };
    await insert('sessions', { userId, ...session });
    return clientOf(app, { token, userId, email });
  }

  async function join(workspaceId, { role = 'member', ...person } = {}) {
    const { token, userId, email } = await user(person);
    const membership = await insert('memberships', { userId, workspaceId, role, status: 'active' });
    return clientOf(app, { token, userId, email, workspaceId, membershipId: membership.id });
  }

  /** A new workspace, given as its owner (or admin, partner or affiliate). */
  async function workspace({ kind = 'buyer', ...columns } = {}) {
    const { id } = await insert('workspaces', {
      kind,
      name: 'Northwind Insurance',
      country: 'US',
      status: 'approved',
      enabledServices: SERVICES_OF_KIND[kind],
      timeZone: 'UTC',
      ...columns,
    });
    return join(id, { role: ROLE_OF_KIND[kind] ?? 'owner' });
  }

  return { insert, user, join, workspace };
}
