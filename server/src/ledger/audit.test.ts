import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { sharedMarket } from '../testing/sharedMarket';
import { auditBooks } from './audit';
import { AUDIT_CHECKS } from './auditChecks';
import { creditCall } from './entries';

const { market, books } = sharedMarket();

beforeAll(async () => {
  const { campaign } = await market.buyerWithBid();
  const { id } = await books.call(await market.call(campaign, 120));
  await market.call(campaign, 30);
  await market.ring(campaign);
  await market.db
    .transaction()
    .execute((trx) => creditCall(trx, { callId: id, nowMs: market.clock.nowMs() }));
});

const UNGUARDED = 'alter table wallet_entries disable trigger entries_are_final;';
const DAMAGE = [
  `${UNGUARDED} update wallet_entries set balance_after_cents = 1 where type = 'charge'`,
  'update wallets set balance_cents = balance_cents + 1',
  'update holds set destination_id = bid_id',
  'update calls set charge_cents = 0',
  `${UNGUARDED} update wallet_entries set amount_cents = 1 where type = 'credit'`,
  'update calls set duration_sec = 89 where qualified',
  'update calls set daily_cap = 1',
  'delete from bids',
  'update bid_days set charged_calls = 0',
  'update call_totals set payout_cents = 1 where span_ms = 900000',
  'update market_totals set unsold = 1',
  'delete from statement_lines',
  'update talk_times set from_sec = from_sec + 5',
];

test.each(Object.keys(AUDIT_CHECKS).map((problem, index) => [problem, DAMAGE[index]]))(
  'the audit notices: %s',
  async (problem, damage) => {
    const trx = await market.db.startTransaction().execute();
    try {
      await sql.raw(damage).execute(trx);
      expect(await auditBooks(trx)).toContainEqual(expect.stringContaining(problem));
    } finally {
      await trx.rollback().execute();
    }
  },
);

test.each([
  'update wallet_entries set note = 1',
  'delete from wallet_entries',
  'update wallets set balance_cents = -1, held_cents = -1',
  'update wallets set held_cents = balance_cents + 1',
])('the database itself refuses: %s', async (statement) => {
  await expect(sql.raw(statement).execute(market.db)).rejects.toThrow(
    /never changed|check constraint/,
  );
});
