import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose an accented letter.
const normalized = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

/** Takes as long without a hash, so that its time does not tell which addresses have a login. */
export async function isPassword(typed: string, passwordHash?: string | null): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalized(typed));
  await hashPassword(typed);
  return false;
}
