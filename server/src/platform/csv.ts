import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';

export type CsvRow = (string | number | null)[];

const FORMULA_START = /^[=+\-@\t\r]/;
const NEGATIVE_AMOUNT = /^-\d+\.\d\d$/;

/** A spreadsheet runs text that starts like a formula, unless an apostrophe leads it. */
function inert(text: string): string {
  return FORMULA_START.test(text) && !NEGATIVE_AMOUNT.test(text) ? `'${text}` : text;
}

type Pages = AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>;

async function* lines(header: CsvRow, pages: Pages): AsyncGenerator<string> {
  // Without the byte order mark, spreadsheets garble accents.
  yield stringify([header], { bom: true, record_delimiter: 'windows' });
  for await (const rows of pages) {
    yield stringify(rows, {
      record_delimiter: 'windows',
      quoted_match: /[\r\n;\t]/,
      cast: { string: inert },
    });
    // The embedded database answers without yielding, which would keep other requests waiting.
    await setImmediate();
  }
}

/** A CSV reply that reads its next page only when the client has taken the last. */
export function csvDownload(
  saveAs: string,
  header: CsvRow,
  pages: Pages,
): { contentType: string; saveAs: string; body: Readable } {
  const body = Readable.from(lines(header, pages), { objectMode: false });
  return { contentType: 'text/csv; charset=utf-8', saveAs, body };
}
