import { randomInt } from 'node:crypto';

// Without 0, 1, I, L and O, which get mistaken for each other.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A code that people read aloud or type into a bank's form. It guards nothing. */
export function newSpokenCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
