import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { v5 } from 'uuid';
import { newId } from '../db/ids';
import { conflict } from '../refusal';

/** A request that may be sent again. Its `id` is the primary key of the row that it writes. */
export interface Attempt {
  id: string;
  requestDigest: string;
}

/** The same `Idempotency-Key` in the same workspace gives the same id. */
export function attemptOf(
  secret: string,
  workspaceId: string,
  headers: IncomingHttpHeaders,
  request: object,
): Attempt {
  const key = headers['idempotency-key']?.toString();
  return {
    id: key ? v5(`${workspaceId}:${key}`, v5.URL) : newId(),
    requestDigest: createHmac('sha256', secret).update(JSON.stringify(request)).digest('hex'),
  };
}

/** The row that an earlier try wrote, provided that it asked for the same thing. */
export function replayOf<Row extends Attempt>(earlier: Row, attempt: Attempt): Row {
  if (earlier.requestDigest === attempt.requestDigest) return earlier;
  throw conflict('key_reused', 'This Idempotency-Key was already used for a different request.');
}
