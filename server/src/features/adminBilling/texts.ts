import type { OperatorTexts } from '@ppc/core/contract/adminBilling';
import type { Db, Tables, Trx } from '../../db/tables';
import { lockBooks } from '../../ledger/wallets';
import { recordActivity, type Actor } from '../../platform/activity';

type TextKind = Tables['operatorTexts']['kind'];

interface VersionedText {
  version: number;
  body: string;
}

const KINDS = ['bankInstructions', 'serviceTerms'] as const;

/** Version 1 of each text, shown until the operator writes its own. */
const FIRST_TEXTS: Record<TextKind, string> = {
  bankInstructions:
    'Ask for our bank details under Support, and quote the reference on your transfer.',
  serviceTerms:
    'The operator has not published its service terms here yet. Ask for them under Support before you add funds.',
};

const NAMES: Record<TextKind, string> = {
  bankInstructions: 'bank instructions',
  serviceTerms: 'service terms',
};

export async function currentText(db: Db, kind: TextKind): Promise<VersionedText> {
  const written = await db
    .selectFrom('operatorTexts')
    .select(['version', 'body'])
    .where('kind', '=', kind)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return written ?? { version: 1, body: FIRST_TEXTS[kind] };
}

export async function currentTermsVersion(db: Db): Promise<number> {
  return (await currentText(db, 'serviceTerms')).version;
}

export async function readTexts(db: Db): Promise<OperatorTexts> {
  const bank = await currentText(db, 'bankInstructions');
  const terms = await currentText(db, 'serviceTerms');
  return { bankInstructions: bank.body, serviceTerms: terms.body, termsVersion: terms.version };
}

/** Old versions are kept, since an application records the one that it agreed to. */
export async function saveTexts(
  trx: Trx,
  actor: Actor,
  platformId: string,
  texts: Partial<Record<TextKind, string>>,
): Promise<void> {
  // Two admins saving at once take turns, and so get a version each.
  await lockBooks(trx);
  for (const kind of KINDS) {
    const body = texts[kind];
    const current = await currentText(trx, kind);
    if (body === undefined || body === current.body) continue;
    const version = current.version + 1;
    await trx
      .insertInto('operatorTexts')
      .values({ kind, version, body, createdAtMs: actor.atMs })
      .execute();
    const summary = `Published version ${version} of the ${NAMES[kind]}`;
    await recordActivity(trx, { ...actor, workspaceId: platformId, summary });
  }
}
