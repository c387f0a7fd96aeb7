import { expect, onTestFinished } from 'vitest';
import { createPostgresDatabase } from '../database';
import { runCommand } from './command';
import { Marketplace } from './marketplace';
import { Server } from './server';
import { Traffic } from './traffic';

const FUNDED_CENTS = 5_000_000;

/** Removed when the test ends. */
export function testServer(options?) {
  const server = new Server(options);
  onTestFinished(() => server.remove());
  return server;
}

export async function onPostgres(serverUrl?) {
  return { DATABASE_URL: await createPostgresDatabase(serverUrl), SECRET_KEY: crypto.randomUUID() };
}

export async function expectAuditToPass({ env }) {
  const { code, output } = await runCommand(['audit'], env);
  expect(output).toContain('The books add up.');
  expect(code).toBe(0);
}

async function everyItem(actor, endpoint) {
  const items = [];
  let cursor;
  do {
    const page = await actor.call(endpoint, { query: { limit: 200, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function expectBuyerWhole({ buyer, destination, bid, fundedCents }, acknowledged) {
  const dialled = acknowledged.filter(({ target }) => target === destination.target);
  const charged = dialled.filter(({ talkSec }) => talkSec >= 90);
  const calls = await everyItem(buyer, 'listCalls');
  expect(calls.map((call) => `${call.switchCallId} ${call.durationSec}`).sort()).toEqual(
    dialled.map((call) => `${call.callId} ${call.talkSec}`).sort(),
  );
  const entries = await everyItem(buyer, 'listWalletEntries');
  expect(entries.filter(({ type }) => type === 'charge')).toHaveLength(charged.length);
  expect(await buyer.call('getWallet')).toMatchObject({
    balance: fundedCents - charged.length * bid.amount,
    held: 0,
  });
  return charged.length;
}

/** Three buyers under load: the best bid meets its cap, the next its balance, the last neither. */
export async function startLoad(server, ...otherServers) {
  const market = await new Marketplace(server).setUp();
  const campaign = await market.campaign({ minBid: '1.00' });
  // It is about noon there, so no cap starts afresh during the test.
  const hoursAhead = 12 - new Date().getUTCHours();
  const timeZone = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
  const buyers = [];
  for (const [amount, dailyCap, fundedCents] of [
    ['9.00', 25, FUNDED_CENTS],
    ['5.00', 10_000, 10_200],
    ['1.00', 10_000, FUNDED_CENTS],
  ]) {
    const balance = String(fundedCents / 100);
    const made = await market.buyerWithBid({ campaign, amount, dailyCap, balance });
    await made.buyer.call('updateWorkspace', { body: { timeZone } });
    buyers.push({ ...made, fundedCents });
  }
  const urls = [server, ...otherServers].map(({ url }) => url);
  const traffic = new Traffic(urls, market.phoneSwitch.token, campaign.id);
  onTestFinished(() => traffic.abandon());

  /** Ends the load and the first server, and checks all that was acknowledged. */
  async function expectNothingLost() {
    await traffic.passed(120);
    await traffic.stop();
    const charged = [];
    for (const buyer of buyers) charged.push(await expectBuyerWhole(buyer, traffic.acknowledged));
    expect(charged).toEqual([25, 20, expect.any(Number)]);
    expect([...traffic.statuses].filter((status) => status !== 503)).toEqual([200]);
    expect(await server.stop()).toBe(0);
    await expectAuditToPass(server);
  }

  return { market, traffic, expectNothingLost };
}
