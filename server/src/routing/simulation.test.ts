import { expect, test } from 'vitest';
import { auditBooks } from '../ledger/audit';
import { readWallet } from '../ledger/wallets';
import { freshMarket } from '../testing/market';
import { simulate } from '../testing/simulation';

test.each([
  { seed: 20270313, now: '2027-03-13T12:00:00Z' },
  { seed: 20271106, now: '2027-11-06T12:00:00Z' },
])(
  'days of traffic across daylight saving agree with a plain model (seed $seed)',
  async ({ seed, now }) => {
    const market = await freshMarket({ now });
    const model = await simulate(market, seed, 1000);

    const calls = await market.db.selectFrom('calls').selectAll().orderBy('id').execute();
    expect(
      calls.map((call) => [
        call.switchCallId,
        call.attempt,
        call.state,
        call.qualified,
        call.chargeCents,
      ]),
    ).toEqual(
      model.calls.map((call) => [
        call.callId,
        call.attempt,
        call.state,
        call.qualified,
        call.charge,
      ]),
    );
    for (const workspace of model.workspaces) {
      expect(await readWallet(market.db, workspace.id)).toMatchObject({
        balanceCents: model.balance(workspace),
        heldCents: model.held(workspace),
      });
    }
    expect(await auditBooks(market.db)).toEqual([]);

    // The run must have been eventful enough to prove something.
    const outcomes = new Set(
      calls.flatMap((call) => call.decision.map(([, , outcome]) => outcome)),
    );
    expect([...outcomes]).toEqual(
      expect.arrayContaining(['capped', 'cap_held', 'closed', 'lines_busy', 'insufficient_funds']),
    );
    expect(calls.filter((call) => call.chargeCents > 0).length).toBeGreaterThan(50);
    expect(market.clock.nowMs() - Date.parse(now)).toBeGreaterThan(24 * 3_600_000);
  },
);
