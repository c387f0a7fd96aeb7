import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Exchange } from '../testing/sip/exchange';
import { CHARGED, eventually, expectCalls, MISSED } from '../testing/sip/expectations';
import { startParty } from '../testing/sip/sipp';
import { agreesTo, buyer, caller, hears, play, talk } from '../testing/sip/steps';

const exchange = new Exchange();
beforeAll(() => exchange.open().then(() => undefined));
afterAll(() => exchange.close());

const TAKES_THE_CALL = [buyer.rings, buyer.answers, agreesTo('BYE')];
const TALKS = [caller.dials, caller.isAnswered, talk(1500), caller.hangsUp];

/** One call to one buyer, each side following its script. */
async function converse(callerSteps, buyerSteps, { campaign, from } = {}) {
  const line = await exchange.line(campaign);
  const winner = await exchange.buyer(line);
  const desk = await startParty(buyerSteps, winner);
  await exchange.dial(line, callerSteps, { from });
  await desk.done;
  return winner;
}

/** The best bidder fails by its script, and the next takes the call. */
async function expectFailover(failing) {
  const line = await exchange.line();
  const [first, second] = [await exchange.buyer(line, { amount: 50 }), await exchange.buyer(line)];
  const desks = [await startParty(failing, first), await startParty(TAKES_THE_CALL, second)];
  await exchange.dial(line, TALKS);
  await Promise.all(desks.map((desk) => desk.done));
  await expectCalls(first, [MISSED]);
  await expectCalls(second, [CHARGED]);
}

function toneFile(name, halfPeriod) {
  const path = join(exchange.server.env.DATA_DIR, name);
  const square = (_, sample) => (Math.floor(sample / halfPeriod) % 2 ? 0x20 : 0xa0);
  writeFileSync(path, Uint8Array.from({ length: 8000 }, square));
  return path;
}

function pitchHz(wav, channel) {
  const samples = [];
  for (let at = 44 + 2 * channel; at < wav.length; at += 4) samples.push(wav.readInt16LE(at));
  const sounding = samples.filter((sample) => sample !== 0);
  const rises = sounding.filter((sample, index) => sample > 0 && sounding[index - 1] < 0).length;
  return Math.round((rises * 8000) / sounding.length / 50) * 50;
}

describe.concurrent('through the switch', () => {
  test(
    'a party that vanishes ends the call as lost, without the unconfirmed time',
    { timeout: 180_000 },
    async () => {
      const winner = await converse(
        [caller.dials, caller.isAnswered, agreesTo('BYE')],
        [buyer.rings, buyer.answers],
        { campaign: { bufferSec: 20 } },
      );
      await expectCalls(winner, [{ state: 'completed', endReason: 'lost', qualified: false }]);
    },
  );

  test('a buyer who never answers is left after the ring time', () =>
    expectFailover([buyer.rings, buyer.ringsUntilCancelled]));

  test.each(['486 Busy Here', '603 Decline', '302 Moved Temporarily'])(
    'a buyer who says %s is passed over',
    (status) => expectFailover([buyer.rings, buyer.refuses(status)]),
  );

  test('a call past the buffer is charged when the caller hangs up', async () => {
    const winner = await converse(TALKS, TAKES_THE_CALL);
    await expectCalls(winner, [
      { ...CHARGED, callerNumber: '+15125550142', endReason: 'caller', recordingKey: null },
    ]);
  });

  test('a short call is free when the buyer hangs up', async () => {
    const winner = await converse(
      [caller.dials, caller.isAnswered, agreesTo('BYE')],
      [buyer.rings, buyer.answers, talk(300), buyer.hangsUp],
      { campaign: { bufferSec: 60 } },
    );
    await expectCalls(winner, [
      { state: 'completed', qualified: false, charge: 0, endReason: 'buyer' },
    ]);
  });

  test('a caller who gives up while it rings leaves a missed call', async () => {
    const winner = await converse(
      [caller.dials, hears(100), hears(180), caller.cancels],
      [buyer.rings, buyer.isCancelled],
    );
    await expectCalls(winner, [{ ...MISSED, endReason: 'cancelled' }]);
  });

  test('hold passes, and a transfer does not', async () => {
    const winner = await converse(
      [caller.dials, caller.isAnswered, talk(1500), caller.holds, agreesTo('BYE')],
      [buyer.rings, buyer.answers, buyer.isHeld, buyer.transfers, hears(403), buyer.hangsUp],
    );
    await expectCalls(winner, [CHARGED]);
  });

  test('a withheld caller is put through without a number', async () => {
    const winner = await converse(TALKS, TAKES_THE_CALL, { from: 'anonymous' });
    await expectCalls(winner, [{ ...CHARGED, callerNumber: null }]);
  });

  test('a call that nobody bids on is refused, and kept for admins', async () => {
    const line = await exchange.line();
    await exchange.dial(line, [caller.dials, caller.isRefused(480)]);
    const { items } = await exchange.market.admin.call('listAdminCalls', { query: { limit: 200 } });
    expect(items.filter((call) => call.campaignId === line.id)).toMatchObject([
      { buyerWorkspaceId: null, rejectReason: 'no_buyer' },
    ]);
  });

  test('a capped buyer gets no further call', async () => {
    const line = await exchange.line();
    const winner = await exchange.buyer(line, { dailyCap: 1 });
    const desk = await startParty(TAKES_THE_CALL, winner);
    await exchange.dial(line, TALKS);
    await desk.done;
    await exchange.dial(line, [caller.dials, caller.isRefused(480)]);
    await expectCalls(winner, [CHARGED]);
  });

  test('a number target goes out through the trunk, and a SIP target at the trunk does not', async () => {
    const line = await exchange.line();
    const atTrunk = `sip:+19005550100@127.0.0.1:${exchange.outboundPort}`;
    const freeloader = await exchange.buyer(line, { amount: 50, target: atTrunk });
    const winner = await exchange.buyer(line, { target: '(212) 555-0112' });
    const trunk = await startParty(TAKES_THE_CALL, { port: exchange.outboundPort });
    await exchange.dial(line, TALKS);
    expect((await trunk.done).match(/^INVITE \S+@/m)[0]).toBe('INVITE sip:+12125550112@');
    await expectCalls(freeloader, [MISSED]);
    await expectCalls(winner, [CHARGED]);
  });

  test("a trunk's ping is answered, and an unlisted source is refused", async () => {
    const line = await exchange.line();
    const winner = await exchange.buyer(line);
    await exchange.dial(line, [caller.pings, hears(200)]);
    await exchange.dial(line, [caller.pings, hears(403)], { address: '127.0.0.2' });
    await exchange.dial(line, [caller.dials, caller.isRefused(403)], { address: '127.0.0.2' });
    await expectCalls(winner, []);
  });

  test('a recording has the caller on the left and the buyer on the right', async () => {
    const winner = await converse(
      [caller.dials, caller.isAnswered, play(toneFile('400', 10)), talk(3000), caller.hangsUp],
      [buyer.rings, buyer.answers, play(toneFile('1000', 4)), agreesTo('BYE')],
      { campaign: { record: true } },
    );
    const [{ id }] = await expectCalls(winner, [CHARGED]);
    const { url } = await eventually(() => winner.buyer.call('getRecording', { params: { id } }));
    const wav = Buffer.from(await (await fetch(url)).arrayBuffer());
    expect(wav.readUInt16LE(22)).toBe(2);
    expect([pitchHz(wav, 0), pitchHz(wav, 1)]).toEqual([400, 1000]);
  });
});
