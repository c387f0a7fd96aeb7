import type { Context } from '../../context';
import type { Job } from '../../platform/jobs';
import { deliverMail } from './outbox';

async function deleteExpired({ db, clock }: Context): Promise<void> {
  for (const table of ['sessions', 'signInLinks', 'attempts', 'outbox'] as const) {
    await db.deleteFrom(table).where('expiresAtMs', '<=', clock.nowMs()).execute();
  }
}

export const authJobs: Job<Context>[] = [
  { name: 'deliver mail', everyMs: 1000, run: deliverMail },
  { name: 'delete expired sign-in data', everyMs: 60 * 60_000, run: deleteExpired },
];
