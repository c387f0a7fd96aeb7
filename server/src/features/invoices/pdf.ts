import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { DateTime } from 'luxon';
import PdfDocument from 'pdfkit';
import type { Statement } from './statement';

const resolve = createRequire(import.meta.url).resolve;
// The standard PDF fonts stop at Western European letters.
const REGULAR = resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
const BOLD = resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf');

const MARGIN_PT = 48;
const BAND_PT = 84;
const INK = '#111827';
const MUTED = '#4B5563';
const RULE = '#E5E7EB';

const figures = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });
const amount = (cents: number): string => figures.format(cents / 100);
const count = (calls: number): string => calls.toLocaleString('en-US');
const monthName = (period: string): string =>
  DateTime.fromISO(period, { locale: 'en-US' }).toFormat('LLLL yyyy');

export function renderInvoice(statement: Statement): Promise<Buffer> {
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN_PT,
    font: REGULAR,
    info: { Title: `Invoice, ${monthName(statement.period)}` },
  });
  drawBand(pdf, statement);
  drawAddressee(pdf, statement);
  drawLines(pdf, statement);
  drawFootnote(pdf, statement);
  pdf.end();
  return buffer(pdf);
}

function drawBand(pdf: PDFKit.PDFDocument, { issuer }: Statement): void {
  const width = pdf.page.width - 2 * MARGIN_PT;
  pdf.rect(0, 0, pdf.page.width, BAND_PT).fill(issuer.color);
  pdf.font(BOLD).fontSize(18).fillColor('white');
  pdf.text(issuer.name, MARGIN_PT, 30, { width: width - 100, height: 30, ellipsis: true });
  pdf.font(REGULAR).text('Invoice', MARGIN_PT, 30, { width, align: 'right' });
}

function drawAddressee(pdf: PDFKit.PDFDocument, statement: Statement): void {
  const status = statement.status === 'paid' ? 'Paid' : 'Open until the month ends';
  pdf
    .fontSize(10)
    .fillColor(MUTED)
    .text('Billed to', MARGIN_PT, BAND_PT + 28);
  pdf.font(BOLD).fontSize(15).fillColor(INK).text(statement.billedTo).moveDown(0.5);
  pdf.font(REGULAR).fontSize(10);
  pdf.text(`Period: ${monthName(statement.period)} (${statement.timeZone})`);
  pdf.text(`Status: ${status}`);
  pdf.text(`Invoice: ${statement.id}`).moveDown(2);
}

function drawLines(pdf: PDFKit.PDFDocument, { lines, currency }: Statement): void {
  const sum = (key: 'chargedCalls' | 'chargeCents' | 'creditCents'): number =>
    lines.reduce((total, line) => total + line[key], 0);
  const cellsOf = (line: Statement['lines'][number]): string[] => [
    line.label,
    count(line.chargedCalls),
    amount(line.chargeCents),
    amount(line.creditCents),
    amount(line.chargeCents - line.creditCents),
  ];
  const totals = {
    label: 'Total',
    chargedCalls: sum('chargedCalls'),
    chargeCents: sum('chargeCents'),
    creditCents: sum('creditCents'),
  };
  const figureColumn = { width: 88, align: { x: 'right' } } as const;
  const table = pdf.table({
    columnStyles: ['*', { ...figureColumn, width: 56 }, figureColumn, figureColumn, figureColumn],
    defaultStyle: { border: [0, 0, 1, 0], borderColor: RULE, padding: [7, 2] },
  });

  pdf.font(BOLD);
  table.row(['Campaign', 'Calls', 'Charges', 'Credits', `Net (${currency})`]);
  pdf.font(REGULAR);
  for (const line of lines) table.row(cellsOf(line));
  pdf.font(BOLD);
  table.row(cellsOf(totals));
  table.end();
}

function drawFootnote(pdf: PDFKit.PDFDocument, { currency }: Statement): void {
  pdf.font(REGULAR).fontSize(9).fillColor(MUTED).moveDown(2);
  pdf.text(
    `Amounts are in ${currency}. Each charge was taken from your wallet when its call ended, so nothing is due. Export the month from Calls to see every call.`,
    MARGIN_PT,
  );
}
