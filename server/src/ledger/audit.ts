import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { AUDIT_CHECKS } from './auditChecks';

const EXAMPLES_PER_CHECK = 5;

/**
 * Works out every balance, hold and total again from the calls and entries, and lists what does
 * not agree. Each check is one statement, so calls may go on meanwhile.
 */
export async function auditBooks(db: Db): Promise<string[]> {
  const problems: string[] = [];
  for (const [problem, query] of Object.entries(AUDIT_CHECKS)) {
    const { rows } = await sql<{ subject: string }>`
      with found (subject) as materialized (${sql.raw(query)})
      select subject from found limit ${EXAMPLES_PER_CHECK}`.execute(db);
    problems.push(...rows.map(({ subject }) => `${problem}: ${subject}`));
  }
  return problems;
}
