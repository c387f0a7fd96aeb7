import { randomUUID } from 'node:crypto';
import type { ReplyOf, RequestOf } from '@ppc/core/contract/index';
import { Actor } from './actor';

type RouteRequest = Partial<RequestOf<'routeCall'>['body']>;
type Routed = ReplyOf<'routeCall'> & { callId: string };

/** Places calls as a phone switch does. */
export class PhoneSwitch extends Actor {
  async ring(campaign: { id: string }, request: RouteRequest = {}): Promise<Routed> {
    const body = {
      callId: randomUUID(),
      campaignId: campaign.id,
      from: '+15125550142',
      ...request,
    };
    return { ...(await this.call('routeCall', { body })), callId: body.callId };
  }

  async answer({ callId }: { callId: string }): Promise<void> {
    await this.call('reportCallEvents', { body: { events: [{ type: 'answered', callId }] } });
  }

  async end({ callId }: { callId: string }, talkSec: number): Promise<void> {
    const ended = { type: 'ended' as const, callId, talkMs: talkSec * 1000 };
    await this.call('reportCallEvents', { body: { events: [ended] } });
  }

  /** A whole call, from ring to hang-up. */
  async place(campaign: { id: string }, talkSec = 120, request?: RouteRequest): Promise<Routed> {
    const routed = await this.ring(campaign, request);
    await this.end(routed, talkSec);
    return routed;
  }
}
