import { readFile } from 'node:fs/promises';
import { controlsOf } from './support/controls';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

const TRACKING_NUMBER = '+18005550142';

test('an admin runs the marketplace, from an application to a report', async ({
  page,
  open,
  startMarket,
}) => {
  test.slow();
  const market = await startMarket();
  const { phoneSwitch } = market;
  const { buyer, campaign, destination } = await market.buyerWithBid({ amount: '25.00' });
  await market.buyerWithBid({ campaign, amount: '40.00' });
  await market.applicant({ kind: 'publisher', legalName: 'Lead Mill' });
  const { name: buyerName } = await buyer.call('getWorkspace');
  const dial = () => phoneSwitch.ring(campaign, { campaignId: undefined, to: TRACKING_NUMBER });
  const admin = controlsOf(await open(market.admin, '/applications'));
  const look = async (name: string) => {
    await expectAccessible(page);
    await screenshot(page, name);
  };

  await test.step('approves a publisher and gives it a number', async () => {
    await admin.press('Approve Lead Mill');
    await admin.finish('Approve');
    await admin.goTo('Campaigns');
    await admin.text(campaign.name).click();
    await admin.openTab('Offers');
    await admin.press('New offer');
    await admin.fill({ 'Tracking number': '800 555 0142', Payout: '12' });
    await page.getByRole('combobox', { name: 'Publisher' }).selectOption({ label: 'Lead Mill' });
    await look('offer-sheet');
    await admin.finish('Save offer');
    await expect(admin.text('(800) 555-0142')).toBeVisible();
    await look('offers');
  });

  await test.step('puts the lower bidder first', async () => {
    await admin.openTab('Routing');
    await admin.press(`Edit routing of Main line, ${buyerName}`);
    await admin.fill({ Priority: '1' });
    await look('routing-sheet');
    await admin.finish('Save routing');
    await look('routing');
    const sold = await dial();
    expect(sold).toMatchObject({ target: destination.target });
    await phoneSwitch.end(sold, 120);
    await phoneSwitch.answer(await dial());
  });

  await test.step('is told what a higher minimum stops', async () => {
    await admin.openTab('Terms');
    await admin.press('Edit campaign');
    await admin.fill({ 'Minimum bid': '10' });
    await admin.press('Save campaign');
    await expect(page.getByText('An offer pays out 12.00')).toBeVisible();
    await admin.fill({ 'Minimum bid': '30' });
    await admin.press('Save campaign');
    await expect(admin.text('This will stop 1 bid')).toBeVisible();
    await admin.finish('Save anyway');
    await expect(admin.text('$30.00')).toBeVisible();
    await look('campaign');
    await admin.openTab('Bids');
    await expect(admin.text('Bid below the minimum')).toBeVisible();
    await look('bids');
    await page.goBack();
  });

  await test.step('closes a stuck call and clears its flag', async () => {
    await admin.goTo('Quality');
    await admin.openTab('All calls');
    await page.getByRole('radio', { name: 'Ringing or live' }).click();
    await admin.text('Live').click();
    await expect(admin.text('Behind on priority or rank')).toBeVisible();
    await admin.press('Close stuck call');
    await admin.finish('Close call');
    await expect(admin.text('Flagged')).toBeVisible();
    await look('call');
    await page.goBack();
    await admin.openTab('Flagged (1)');
    await expect(admin.text('Closed by an admin')).toBeVisible();
    await look('flagged');
    await admin.text('Closed by an admin').click();
    await admin.press('Clear flag');
    await expect(admin.button('Flag call')).toBeVisible();
    await page.goBack();
    await expect(admin.text('No flagged calls')).toBeVisible();
  });

  await test.step('accepts a dispute', async () => {
    const [call] = (await buyer.call('listCalls', { query: { qualified: 'true' } })).items;
    await buyer.call('submitDispute', { params: { id: call!.id }, body: { reason: 'spam' } });
    await admin.openTab('Disputes');
    await admin.press(`Review the dispute from ${buyerName}`);
    await admin.finish('Credit $25.00');
    await phoneSwitch.end(await dial(), 120);
  });

  await test.step('reads and exports the totals', async () => {
    await admin.goTo('More');
    await admin.press(/^Reports/);
    await admin.openTab('By publisher');
    await expect(admin.text('Lead Mill')).toBeVisible();
    await look('reports');
    const download = page.waitForEvent('download');
    await admin.press('Export CSV');
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toContain('Lead Mill,3,2,0,65.00,25.00,12.00,28.00');
  });
});
