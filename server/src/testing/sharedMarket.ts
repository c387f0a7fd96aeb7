import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { auditBooks } from '../ledger/audit';
import { booksOf } from './books';
import { openMarket } from './market';

/** One market for a whole test file, filled in before its first test and audited after each. */
export function sharedMarket(options?) {
  const market = {} as Awaited<ReturnType<typeof openMarket>>;
  const books = {} as ReturnType<typeof booksOf>;
  beforeAll(async () => {
    Object.assign(market, await openMarket(options));
    Object.assign(books, booksOf(market));
  });
  afterEach(async () => expect(await auditBooks(market.db)).toEqual([]));
  afterAll(() => market.close());
  return { market, books };
}
