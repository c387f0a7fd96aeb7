import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { EndpointName } from '@ppc/core/contract/index';
import { Actor } from './actor';

const CLIENTS = 8;
const PAUSE_MS = 25;
const TALK_SECS = [120, 120, 30];

export interface AcknowledgedCall {
  callId: string;
  /** The destination that the route named, or undefined for a rejection. */
  target?: string;
  talkSec: number;
}

/**
 * Whole calls from several clients at once. Like a switch, each repeats a request until it is
 * acknowledged and never after, so whatever a server acknowledges and then loses stays lost.
 */
export class Traffic {
  readonly acknowledged: AcknowledgedCall[] = [];
  /** Every HTTP status seen. */
  readonly statuses = new Set<number>();
  private readonly switches: Actor[];
  private readonly clients: Promise<void>[];
  private isStopped = false;
  private isAbandoned = false;
  private turn = 0;

  constructor(urls: string[], key: string | undefined, campaignId: string) {
    this.switches = urls.map((url) => new Actor(url, { token: key }));
    this.clients = Array.from({ length: CLIENTS }, () => this.placeCalls(campaignId));
  }

  /** Resolves once this many further calls have been acknowledged. */
  async passed(calls: number): Promise<void> {
    const goal = this.acknowledged.length + calls;
    while (this.acknowledged.length < goal && !this.isAbandoned) await setTimeout(PAUSE_MS);
  }

  /** Finishes the calls that have begun. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.all(this.clients);
  }

  abandon(): void {
    this.isStopped = this.isAbandoned = true;
  }

  private async placeCalls(campaignId: string): Promise<void> {
    while (!this.isStopped) {
      const callId = randomUUID();
      const talkSec = TALK_SECS[this.turn % TALK_SECS.length] ?? 0;
      const { target } = await this.insist('routeCall', {
        callId,
        campaignId,
        from: '+15125550142',
      });
      if (target) {
        const events = [{ type: 'ended', callId, talkMs: talkSec * 1000 }];
        await this.insist('reportCallEvents', { events });
      }
      this.acknowledged.push({ callId, target, talkSec });
      await setTimeout(PAUSE_MS);
    }
  }

  private async insist(name: EndpointName, body: object): Promise<{ target?: string }> {
    while (!this.isAbandoned) {
      try {
        const via = this.switches[this.turn++ % this.switches.length] as Actor;
        const response = await via.send(name, { body });
        this.statuses.add(response.status);
        const reply = (await response.json()) as { target?: string };
        if (response.ok) return reply;
      } catch {
        // The server is down.
      }
      await setTimeout(PAUSE_MS);
    }
    return {};
  }
}
