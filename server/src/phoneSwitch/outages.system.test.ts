import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Exchange } from '../testing/sip/exchange';
import { CHARGED, eventually, expectCalls, MISSED } from '../testing/sip/expectations';
import { startParty } from '../testing/sip/sipp';
import { agreesTo, buyer, caller, hears, talk } from '../testing/sip/steps';
import { runCommand } from '../testing/system/command';

const exchange = new Exchange();
beforeAll(() => exchange.open().then(() => undefined));
afterAll(() => exchange.close());

async function liveCall(callerEnding) {
  const line = await exchange.line();
  const winner = await exchange.buyer(line);
  const desk = await startParty([buyer.rings, buyer.answers, agreesTo('BYE')], winner);
  const dialling = exchange.dial(line, [caller.dials, caller.isAnswered, ...callerEnding]);
  await eventually(async () =>
    expect((await winner.buyer.call('listCalls')).items).toMatchObject([{ state: 'live' }]),
  );
  return { line, winner, over: Promise.all([dialling, desk.done]) };
}

test('a hang-up during 10 s without the server, and a restart of the switch, is charged once', async () => {
  const { line, winner, over } = await liveCall([talk(6000), caller.hangsUp]);
  await exchange.server.stop('SIGKILL');
  await Promise.all([over, setTimeout(10_000)]);
  await exchange.dial(line, [caller.dials, caller.isRefused(503)]);
  expect(await exchange.stopSwitch()).toBe(0);
  await exchange.startSwitch();
  await exchange.server.start();
  await expectCalls(winner, [CHARGED]);
});

test('a caller who gives up while the call is being routed leaves no hold', async () => {
  const line = await exchange.line();
  const winner = await exchange.buyer(line);
  exchange.server.running.child.kill('SIGSTOP');
  const dialling = exchange.dial(line, [caller.dials, hears(100), talk(200), caller.cancelsEarly]);
  await setTimeout(1200);
  exchange.server.running.child.kill('SIGCONT');
  await dialling;
  await expectCalls(winner, [{ ...MISSED, endReason: 'cancelled' }]);
});

test('stopping the switch hangs up live calls and settles them', async () => {
  const { winner, over } = await liveCall([agreesTo('BYE')]);
  await setTimeout(1000);
  expect(await exchange.stopSwitch()).toBe(0);
  await over;
  await expectCalls(winner, [{ ...CHARGED, endReason: 'lost' }]);
  await exchange.startSwitch();
});

test('by default, a name that resolves to a private address is not dialled', async () => {
  await exchange.stopSwitch();
  await exchange.startSwitch({ ALLOW_PRIVATE_SIP_TARGETS: '' });
  const line = await exchange.line();
  const winner = await exchange.buyer(line, { target: 'sip:desk@localhost:5999' });
  await exchange.dial(line, [caller.dials, caller.isRefused(480)]);
  await expectCalls(winner, [MISSED]);
  expect(exchange.running.output()).toContain('localhost is a private address');
});

test('the command names missing settings', async () => {
  const { code, output } = await runCommand(['switch'], { SIP_LISTEN: '0.0.0.0' });
  expect(code).toBe(1);
  expect(output).toMatch(/SWITCH_KEY is required.*SIP_LISTEN must.*SIP_TRUNKS is required/s);
});
