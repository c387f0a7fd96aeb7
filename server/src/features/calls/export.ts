import { setTimeout } from 'node:timers/promises';
import type { Call } from '@ppc/core/contract/calls';
import { centsToDecimal } from '@ppc/core/rules/money';
import type { Db } from '../../db/tables';
import type { Download } from '../../handler';
import { csvDownload, type CsvRow } from '../../platform/csv';
import { readCallPage } from './list';
import type { Scope } from './scope';

// Small enough that routing never waits long for the embedded database's one connection.
const ROWS_PER_READ = 100;

const yesOrNo = (fact: unknown): string => (fact ? 'yes' : 'no');

const COLUMNS: Record<string, (call: Call) => CsvRow[number]> = {
  Time: (call) => call.localTime,
  Campaign: (call) => call.campaignName,
  Destination: (call) => call.destinationName,
  Caller: (call) => call.callerNumber,
  Area: (call) => call.callerArea,
  Region: (call) => call.region,
  State: (call) => call.state,
  'Duration (s)': (call) => call.durationSec,
  'Buffer (s)': (call) => call.bufferSec,
  Qualified: (call) => yesOrNo(call.qualified),
  Charge: (call) => centsToDecimal(call.charge),
  'Repeat caller': (call) => yesOrNo(call.repeatOfCallId),
  Dispute: (call) => call.dispute?.status ?? null,
  'Call ID': (call) => call.id,
};

async function* pagesOf(db: Db, scope: Scope): AsyncGenerator<CsvRow[]> {
  const cells = Object.values(COLUMNS);
  let cursor: string | undefined;
  do {
    const startedAtMs = performance.now();
    const { items, nextCursor } = await readCallPage(db, scope, { limit: ROWS_PER_READ, cursor });
    // Resting as long as the read took leaves half of the database's time to everyone else.
    await setTimeout(performance.now() - startedAtMs);
    yield items.map((call) => cells.map((cell) => cell(call)));
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export function callsCsv(db: Db, scope: Scope): Download {
  return csvDownload('calls.csv', Object.keys(COLUMNS), pagesOf(db, scope));
}
