import { z } from 'zod';
import { endpoint } from './define';
import { id, localDate, money, signedUrl, text } from './fields';

const REPORT_GROUPINGS = ['campaign', 'buyer', 'publisher'] as const;

/** Calls count on the day they started, and money on the day it was posted. */
const figuresSchema = z.object({
  calls: z.int(),
  qualified: z.int(),
  unsold: z.int(),
  revenue: money,
  credits: money,
  /** Owed to publishers, less what accepted disputes took back. */
  payouts: money,
  /** Revenue less credits and payouts. */
  margin: money,
});
export type ReportFigures = z.output<typeof figuresSchema>;

const reportRowSchema = figuresSchema.extend({ id: id.nullable(), name: z.string() });
export type ReportRow = z.output<typeof reportRowSchema>;

const reportSchema = z.object({
  rows: z.array(reportRowSchema),
  total: figuresSchema,
  timeZone: z.string(),
});
export type Report = z.output<typeof reportSchema>;

const reportQuery = z
  .object({
    from: localDate,
    to: localDate,
    groupBy: z.enum(REPORT_GROUPINGS, 'Choose campaign, buyer or publisher.').default('campaign'),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first.',
  });
export type ReportQuery = z.output<typeof reportQuery>;

export const adminReportsEndpoints = {
  getReport: endpoint({
    method: 'GET',
    path: '/admin/reports',
    summary: "Totals from one of the platform's local dates to another, both included",
    access: 'admin',
    query: reportQuery,
    output: reportSchema,
  }),
  exportReport: endpoint({
    method: 'GET',
    path: '/admin/reports/export',
    summary: 'A short-lived link to a report as CSV',
    access: 'admin',
    query: reportQuery,
    output: signedUrl,
  }),
  downloadReport: endpoint({
    method: 'GET',
    path: '/files/report.csv',
    summary: "The CSV behind a report's link",
    access: 'signedUrl',
    query: reportQuery.safeExtend({ timeZone: text(100) }),
    download: ['text/csv'],
  }),
};
