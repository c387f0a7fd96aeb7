import { newId } from '../../db/ids';
import type { Db } from '../../db/tables';
import { currentTermsVersion } from '../adminBilling/texts';
import type { ApplicationRow } from './present';

type Answers = Pick<
  ApplicationRow,
  'workspaceId' | 'legalName' | 'website' | 'expectedDailyCalls' | 'verticals'
>;

/** Puts a workspace's application in the admins' queue, in place of its earlier one. */
export async function fileApplication(
  trx: Db,
  answers: Answers,
  nowMs: number,
): Promise<ApplicationRow> {
  const { workspaceId, legalName, website, expectedDailyCalls, verticals } = answers;
  const submission = {
    legalName,
    website,
    expectedDailyCalls,
    verticals,
    termsVersion: await currentTermsVersion(trx),
    submittedAtMs: nowMs,
    decision: 'pending' as const,
  };
  // The reason stays, so that the admin sees which question was answered.
  return trx
    .insertInto('applications')
    .values({ id: newId(), workspaceId, ...submission })
    .onConflict((filed) => filed.column('workspaceId').doUpdateSet(submission))
    .returningAll()
    .executeTakeFirstOrThrow();
}
