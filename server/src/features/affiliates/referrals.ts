import type { Referral } from '@ppc/core/contract/affiliates';
import { newId } from '../../db/ids';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';
import { newSpokenCode } from '../../platform/spokenCodes';
import { invalid } from '../../refusal';

const CODE_LENGTH = 8;

interface ReferredApplication {
  code: string;
  workspaceId: string;
  applicantUserId: string;
  nowMs: number;
}

/** The affiliate's one code, made on first need. */
export async function referralCodeOf(
  db: Db,
  affiliateId: string,
  affiliateUserId: string,
): Promise<string> {
  const { code } = await db
    .insertInto('referralCodes')
    .values({ affiliateId, affiliateUserId, code: newSpokenCode(CODE_LENGTH) })
    // An update that changes nothing, so that the existing row is returned.
    .onConflict((taken) => taken.column('affiliateId').doUpdateSet({ affiliateId }))
    .returning('code')
    .executeTakeFirstOrThrow();
  return code;
}

/** A workspace keeps its first referral, whatever code a resubmission carries. */
export async function recordReferral(trx: Db, application: ReferredApplication): Promise<void> {
  const { code, workspaceId, applicantUserId, nowMs } = application;
  const { affiliateId } = await trx
    .selectFrom('referralCodes')
    .innerJoin('workspaces', 'workspaces.id', 'referralCodes.affiliateId')
    .select('affiliateId')
    .where('code', '=', code.replace(/[\s-]/g, '').toUpperCase())
    .where('workspaces.status', '=', 'approved')
    .executeTakeFirstOrThrow(() =>
      invalid({ referralCode: 'No affiliate has this code. Check it, or leave it empty.' }),
    );
  const ownMembership = await trx
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ workspaceId: affiliateId, userId: applicantUserId, status: 'active' }))
    .executeTakeFirst();
  if (ownMembership) throw invalid({ referralCode: 'You cannot use your own referral code.' });

  await trx
    .insertInto('referrals')
    .values({ id: newId(), affiliateId, workspaceId, createdAtMs: nowMs })
    .onConflict((referred) => referred.column('workspaceId').doNothing())
    .execute();
}

export function readReferrals(
  db: Db,
  affiliateId: string,
  query: PageQuery,
): Promise<Page<Referral>> {
  const referrals = db
    .selectFrom('referrals')
    .innerJoin('referralCodes', 'referralCodes.affiliateId', 'referrals.affiliateId')
    .innerJoin('workspaces', 'workspaces.id', 'referrals.workspaceId')
    .select([
      'referrals.id',
      'affiliateUserId',
      'workspaceId',
      'workspaces.name as workspaceName',
      'workspaces.status as workspaceStatus',
      'referrals.createdAtMs as createdAt',
    ])
    .where('referrals.affiliateId', '=', affiliateId);
  return readPage(referrals, 'referrals.createdAtMs', query, (referral) => referral);
}
