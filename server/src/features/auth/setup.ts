import { createHmac } from 'node:crypto';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { lockBooks } from '../../ledger/wallets';
import { hashToken } from '../../platform/tokens';
import { invalid } from '../../refusal';
import { addMember, createWorkspace } from '../workspace/create';
import { countAttempt, LIMITS } from './limits';
import { hashPassword } from './passwords';
import { startSession, type SignInReply } from './sessions';
import { insertUser } from './users';

interface FirstAdmin {
  code: string;
  email: string;
  password: string;
  name: string;
  timeZone: string;
}

async function isSetUp(db: Db): Promise<boolean> {
  const platform = await db
    .selectFrom('workspaces')
    .select('id')
    .where('kind', '=', 'platform')
    .executeTakeFirst();
  return platform !== undefined;
}

/** The setup code, until an admin exists. Derived from the secret, so every process has the same. */
export async function prepareSetup({ db, settings, secret }: Context): Promise<string | null> {
  if (await isSetUp(db)) return null;
  return (
    settings.setupCode ?? createHmac('sha256', secret).update('setup').digest('hex').slice(0, 32)
  );
}

export async function setUp(ctx: Context, admin: FirstAdmin, ip: string): Promise<SignInReply> {
  const done = { code: 'This server is set up already. Sign in instead.' };
  const code = await prepareSetup(ctx);
  if (code === null) throw invalid(done);
  await countAttempt(ctx, LIMITS.failuresOfSource(ip));
  // Hashes are compared, so that the time taken says nothing of the code.
  if (hashToken(admin.code) !== hashToken(code.replace(/\s/g, ''))) {
    throw invalid({ code: 'This is not the code that the server printed.' });
  }

  const { email, name, timeZone } = admin;
  const passwordHash = await hashPassword(admin.password);
  const createdAtMs = ctx.clock.nowMs();
  return ctx.db.transaction().execute(async (trx) => {
    await lockBooks(trx);
    if (await isSetUp(trx)) throw invalid(done);
    // The code vouches for the address; unproven, a mailed link would drop the authenticator.
    const user = await insertUser(trx, {
      email,
      name,
      passwordHash,
      emailProven: true,
      createdAtMs,
    });
    if (!user) throw invalid({ email: 'This address has a login already. Use another.' });
    const platform = await createWorkspace(trx, {
      kind: 'platform',
      name: 'Marketplace',
      country: ctx.settings.defaultCountry,
      status: 'approved',
      timeZone,
      createdAtMs,
    });
    await addMember(trx, { workspaceId: platform.id, userId: user.id, role: 'admin', createdAtMs });
    return startSession(trx, user, createdAtMs);
  });
}
