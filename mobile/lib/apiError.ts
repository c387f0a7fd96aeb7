import type { ErrorReply } from '@ppc/core/contract/fields';

/** A refusal from the server or, with status 0, no answer at all. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorReply) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function isOffline(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'offline';
}

/** Whether sending the same request again could help. */
export function isPassing(error: unknown): boolean {
  return !(error instanceof ApiError) || [0, 429].includes(error.status) || error.status >= 500;
}

export function messageOf(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';
  return Object.values(error.fields)[0] ?? error.message;
}
