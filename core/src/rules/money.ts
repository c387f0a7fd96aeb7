export type DecimalMark = '.' | ',';
export type AmountReading = { cents: number } | { problem: string };

const NOT_AN_AMOUNT = { problem: 'Enter an amount, such as 35.00.' };
const TOO_MANY_DECIMALS = { problem: 'Use at most two decimals.' };
const AMBIGUOUS = { problem: 'Use at most two decimals, and write thousands as 1000.' };
const MAX_WHOLE_DIGITS = 12;

const CURRENCY_SIGN = /^(?:[A-Z]{3}|[A-Z]{0,2}\$|[€£¥₹])|(?:[A-Z]{3}|[$€£¥₹])$/gi;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;
const LONE_MARK_BEFORE_THREE = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The wire form of an amount: `3500` is `"35.00"`. */
export function centsToDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/**
 * Reads an amount as people type it, and never rounds. `1,000` can only be read with the
 * decimal mark of the typist's locale.
 */
export function readAmount(typed: string, localeMark?: DecimalMark): AmountReading {
  const text = typed
    .trim()
    .replace(CURRENCY_SIGN, '')
    .trim()
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1');
  if (!/^[\d.,]+$/.test(text) || !/\d/.test(text)) return NOT_AN_AMOUNT;

  if (LONE_MARK_BEFORE_THREE.test(text)) {
    if (!localeMark) return AMBIGUOUS;
    return text.includes(localeMark) ? TOO_MANY_DECIMALS : toCents(text, '');
  }
  const markAt = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (markAt < 0 || GROUPED_DIGITS.test(text)) return toCents(text, '');

  const whole = text.slice(0, markAt);
  const wholeIsClear = /^\d*$/.test(whole) || GROUPED_DIGITS.test(whole);
  if (!wholeIsClear || whole.includes(text.charAt(markAt))) return NOT_AN_AMOUNT;
  return toCents(whole, text.slice(markAt + 1));
}

function toCents(whole: string, fraction: string): AmountReading {
  const digits = whole.replace(/[.,]/g, '');
  if (fraction.length > 2) return TOO_MANY_DECIMALS;
  if (digits.length > MAX_WHOLE_DIGITS) return { problem: 'That amount is too large.' };
  return { cents: Number(digits + fraction.padEnd(2, '0')) };
}
