import { setTimeout } from 'node:timers/promises';
import { freeUdpPort } from '../../phoneSwitch/probes';
import { spawnCommand, type Env, type RunningCommand } from '../system/command';
import { Marketplace, type BuyerWithBid } from '../system/marketplace';
import { Server } from '../system/server';
import { startParty, type PartyOptions } from './sipp';

type Campaign = BuyerWithBid['campaign'];
export type Line = Campaign & { number: string };

/** A real installation with its switch, and sipp as its trunk and its buyers. */
export class Exchange {
  readonly server: Server;
  market!: Marketplace;
  running!: RunningCommand;
  sipPort = 0;
  outboundPort = 0;
  private numbers = 0;

  constructor(env: Env = {}) {
    this.server = new Server({ env: { ALLOW_PRIVATE_SIP_TARGETS: 'true', ...env } });
  }

  async open(): Promise<this> {
    this.market = await new Marketplace(await this.server.start()).setUp();
    this.sipPort = await freeUdpPort();
    this.outboundPort = await freeUdpPort();
    await this.startSwitch();
    return this;
  }

  async startSwitch(overrides: Env = {}): Promise<void> {
    const env = {
      ...this.server.env,
      API_URL: this.server.url,
      SWITCH_KEY: this.market.phoneSwitch.token ?? '',
      SIP_LISTEN: `127.0.0.1:${this.sipPort}`,
      SIP_TRUNKS: '127.0.0.1',
      SIP_OUTBOUND: `127.0.0.1:${this.outboundPort}`,
      ...overrides,
    };
    const running = (this.running = spawnCommand(['switch'], { env }));
    while (!running.output().includes('is running at')) {
      if (running.child.exitCode !== null) throw new Error(running.output());
      await setTimeout(50);
    }
  }

  stopSwitch(): Promise<number | null> {
    this.running.child.kill('SIGTERM');
    return this.running.exited;
  }

  async close(): Promise<void> {
    if (this.running) await this.stopSwitch();
    await this.server.remove();
  }

  /** A campaign with a tracking number of its own, and a buffer of one second unless given. */
  async line(fields: Parameters<Marketplace['campaign']>[0] = {}): Promise<Line> {
    const number = `+1800555${1000 + (this.numbers += 1)}`;
    const campaign = await this.market.campaign({ bufferSec: 1, ...fields });
    const body = { campaignId: campaign.id, payout: 0, trackingNumber: number };
    await this.market.admin.call('createOffer', { body });
    return { ...campaign, number };
  }

  /** A buyer whose one destination is a free port on loopback, unless a target is given. */
  async buyer(
    campaign: Campaign,
    { target, ...terms }: Parameters<Marketplace['buyerWithBid']>[0] & { target?: string } = {},
  ): Promise<BuyerWithBid & { port: number }> {
    const made = await this.market.buyerWithBid({ campaign, ...terms });
    const port = await freeUdpPort();
    const body = { target: target ?? `sip:desk@127.0.0.1:${port}`, concurrencyCap: 1000 };
    await made.buyer.call('updateDestination', { params: { id: made.destination.id }, body });
    return { ...made, port };
  }

  /** Calls in from the trunk, and gives the messages that it saw. */
  async dial(
    { number }: Pick<Line, 'number'>,
    steps: string[],
    { from = '+15125550142', args = [], ...options }: PartyOptions & { from?: string } = {},
  ): Promise<string> {
    const dialling = [`127.0.0.1:${this.sipPort}`, '-s', number, '-key', 'caller', from, ...args];
    return (await startParty(steps, { ...options, args: dialling })).done;
  }
}
