import { v7 } from 'uuid';

/** Ordered by time, so that new rows land at the end of their indexes. */
export function newId(): string {
  return v7();
}
