/** Unique, not secret. `crypto.randomUUID` is missing on phones and over plain HTTP. */
export function uniqueKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
