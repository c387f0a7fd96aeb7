/** An expected "no", sent to the caller as `{code, message, fields?}`. Anything else is a bug. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const unauthorized = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in to continue.');

export const mfaRequired = (): Refusal =>
  new Refusal(403, 'mfa_required', 'Enter the code from your authenticator app.');

export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);

/** Takes no argument from Kysely, so it also serves `executeTakeFirstOrThrow(notFound)`. */
export const notFound = (): Refusal => new Refusal(404, 'not_found', 'That could not be found.');

export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);

export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);

export const tooMany = (message: string): Refusal => new Refusal(429, 'too_many', message);

/** A rule says no, and no one field is at fault. */
export const refused = (code: string, message: string): Refusal => new Refusal(422, code, message);

export const invalid = (fields: Record<string, string>): Refusal =>
  new Refusal(422, 'invalid', Object.values(fields)[0] ?? 'The request is not valid.', fields);

export const unavailable = (): Refusal =>
  new Refusal(503, 'unavailable', 'The server is busy. Try again in a moment.');
