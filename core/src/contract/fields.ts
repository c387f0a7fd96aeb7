import { z } from 'zod';
import { centsToDecimal, readAmount } from '../rules/money';

const NAME_LIMIT = 200;
const NOTE_LIMIT = 5000;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const id = z.guid('Choose one from the list.').toLowerCase();
export const idParams = z.object({ id });

/** In a reply: `"35.00"` on the wire, cents in code. */
export const money = z.codec(z.string(), z.int(), {
  decode: (decimal) => Number(decimal.replace('.', '')),
  encode: centsToDecimal,
});

/** ISO 8601 on the wire, epoch milliseconds in code. */
export const instant = z.codec(z.iso.datetime({ offset: true }), z.number(), {
  decode: (iso) => Date.parse(iso),
  encode: (ms) => new Date(ms).toISOString(),
});

/** `YYYY-MM-DD` in the workspace's time zone. */
export const localDate = z.iso
  .date('Enter a date as YYYY-MM-DD.')
  .refine((date) => date >= '1970' && date < '3000', 'Enter a date from 1970 to 2999.');

/** In a request: an amount as typed, or a JSON number, read as cents. */
export function amount(minCents: number, maxCents: number): z.ZodType<number, string | number> {
  const outOfRange = `Enter an amount from ${centsToDecimal(minCents)} to ${centsToDecimal(maxCents)}.`;
  return z
    .union([z.string().max(40, outOfRange), z.number()], 'Enter an amount, such as 35.00.')
    .transform((typed, check) => {
      const reading = readAmount(String(typed), typeof typed === 'number' ? '.' : undefined);
      if ('problem' in reading) check.addIssue(reading.problem);
      else if (reading.cents < minCents || reading.cents > maxCents) check.addIssue(outOfRange);
      else return reading.cents;
      return z.NEVER;
    });
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** Trimmed text that may be empty. Every string that reaches the database starts from this. */
export function text(maxLength: number): z.ZodString {
  return z
    .string('Fill this in.')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the characters that are not text.');
}

export const name = text(NAME_LIMIT).min(1, 'Fill this in.');
export const note = text(NOTE_LIMIT);
export const requiredNote = note.min(1, 'Fill this in.');
export const searchText = text(NAME_LIMIT);

export const email = text(NAME_LIMIT)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.com.');

/** Extend it with a list's own filters. */
export const pageQuery = z.object({
  limit: z.coerce.number<number>().pipe(wholeNumber(1, 200)).default(50),
  cursor: text(NAME_LIMIT).optional(),
});

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const signedUrl = z.object({ url: z.string() });

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.output<typeof errorReply>;

/** The first message for each top-level field. */
export function fieldMessages(error: z.ZodError): Record<string, string> {
  const named = error.issues.filter((issue) => issue.path.length > 0).reverse();
  return Object.fromEntries(named.map((issue) => [String(issue.path[0]), issue.message]));
}
