import { execFileSync } from 'node:child_process';
import { centsToDecimal } from '@ppc/core/rules/money';
import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { freshMarket } from '../../testing/market';
import { requireProgram } from '../../testing/programs';

const CALLS_AT_ONCE = 100;

async function printedInvoice(market, buyer) {
  const [invoice] = (await ok(buyer.get('/invoices'))).items;
  const { url } = await ok(buyer.get(`/invoices/${invoice.id}/pdf`));
  const input = (await market.anonymous.get(url)).raw;
  const text = execFileSync(requireProgram('pdftotext'), ['-layout', '-', '-'], { input });
  return { invoice, text: text.toString() };
}

test("a month of 3,000 calls prints the buyer's name and the ledger's total", async () => {
  const market = await freshMarket();
  const { buyer, campaign } = await market.buyerWithBid({
    workspace: { name: 'Łódź Señor Ltd' },
    balanceCents: 20_000_000,
    amountCents: 3517,
    dailyCap: 10_000,
  });
  for (let placed = 0; placed < 3000; placed += CALLS_AT_ONCE) {
    await Promise.all(Array.from({ length: CALLS_AT_ONCE }, () => market.call(campaign)));
  }
  const credit = { type: 'credit', amount: '12.34', reason: 'Our mistake' };
  await ok(market.admin.post(`/admin/wallets/${buyer.workspaceId}/adjustments`, credit));

  const { invoice, text } = await printedInvoice(market, buyer);
  const { ledgerCents } = await market.db
    .selectFrom('walletEntries')
    .select((eb) => eb.fn.sum('amountCents').as('ledgerCents'))
    .where('type', 'in', ['charge', 'credit'])
    .executeTakeFirstOrThrow();
  expect(invoice.total).toBe(centsToDecimal(-ledgerCents));
  expect(text).toContain('Łódź Señor Ltd');
  expect(text).toMatch(/Total +3,000 +105,510\.00 +12\.34 +105,497\.66/);
}, 120_000);

test("a customer's invoice carries its partner's brand, and runs on to further pages", async () => {
  const market = await freshMarket();
  const partner = await market.workspace({ kind: 'partner' });
  await ok(partner.put('/partner/brand', { name: 'Žižkov Calls', color: '#0F766E' }));
  const buyer = await market.buyer({
    kind: 'partner_customer',
    partnerId: partner.workspaceId,
    balanceCents: 500_000,
  });
  await market.destination(buyer);
  for (let line = 1; line <= 40; line++) {
    const campaign = await market.campaign({ name: `Campaign ${line}` });
    const ids = { campaignId: campaign.id, workspaceId: buyer.workspaceId };
    await market.insert('bids', { ...ids, amountCents: 3500, dailyCap: 1 });
    await market.call(campaign);
  }

  const { text } = await printedInvoice(market, buyer);
  expect(text).toContain('Žižkov Calls');
  expect(text).not.toContain('Marketplace');
  expect(text.match(/Campaign \d+ +1 +35\.00/g)).toHaveLength(40);
  expect(text).toMatch(/Total +40 +1,400\.00/);
});
