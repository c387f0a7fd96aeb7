import type { Role } from './workspaces';

const MFA_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** Whether this role must pass the authenticator prompt before it goes on. */
export function isMfaDue(role: Role, verifiedAtMs: number | null, nowMs: number): boolean {
  if (role !== 'admin' && role !== 'partner') return false;
  return verifiedAtMs === null || nowMs - verifiedAtMs >= MFA_LIFETIME_MS;
}
