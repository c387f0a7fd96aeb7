import { withExistingInstallation } from '../installation/open';
import { auditBooks } from '../ledger/audit';
import { OperatorError } from '../operatorError';

export function audit(): Promise<void> {
  return withExistingInstallation(process.env, async ({ database }) => {
    console.log('Checking the books...');
    const problems = await auditBooks(database.db);
    if (problems.length > 0) {
      throw new OperatorError(['The books do not add up:', ...problems].join('\n  '));
    }
    console.log('The books add up.');
  });
}
