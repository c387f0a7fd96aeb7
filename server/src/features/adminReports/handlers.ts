import { adminReportsEndpoints, type ReportFigures } from '@ppc/core/contract/adminReports';
import { centsToDecimal } from '@ppc/core/rules/money';
import type { Handlers } from '../../handler';
import { csvDownload, type CsvRow } from '../../platform/csv';
import { readReport } from './report';

const HEADER = ['Name', 'Calls', 'Qualified', 'Unsold', 'Revenue', 'Credits', 'Payouts', 'Margin'];

function csvRow(name: string, figures: ReportFigures): CsvRow {
  const { calls, qualified, unsold, revenue, credits, payouts, margin } = figures;
  const amounts = [revenue, credits, payouts, margin].map(centsToDecimal);
  return [name, calls, qualified, unsold, ...amounts];
}

export const adminReportsHandlers: Handlers<typeof adminReportsEndpoints> = {
  getReport: ({ db }, { caller, query }) => readReport(db, query, caller.workspace.timeZone),

  exportReport: ({ signedUrls }, { caller, query, http }) => ({
    url: signedUrls.create(http.origin, adminReportsEndpoints.downloadReport.path, {
      ...query,
      timeZone: caller.workspace.timeZone,
    }),
  }),

  async downloadReport({ db }, { query }) {
    const { rows, total } = await readReport(db, query, query.timeZone);
    const lines = [...rows.map((row) => csvRow(row.name, row)), csvRow('Total', total)];
    return csvDownload(`report-by-${query.groupBy}-${query.from}-${query.to}.csv`, HEADER, [lines]);
  },
};
