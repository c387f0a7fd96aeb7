export const WHOLE_NUMBER_DIGITS = 10;

/** The digits of a search that a stored E.164 number would hold: a dialling prefix is dropped. */
export function searchDigits(typed: string): string {
  const digits = typed
    .replace(/\(0\)/, '')
    .replace(/(?:ext|x|#)[\s.=]*\d*\s*$/i, '')
    .replace(/\D/g, '');
  return digits.length >= WHOLE_NUMBER_DIGITS ? digits.replace(/^(011(?=\d{9})|0+)/, '') : digits;
}
