import type { ReplyOf, RequestOf } from '@ppc/core/contract/index';
import { Agent, request } from 'undici';
import type { SwitchSettings } from './switchSettings';

const ROUTE_TIMEOUT_MS = 2000;
const REPORT_TIMEOUT_MS = 15_000;

export interface CallEvent {
  type: 'answered' | 'ended';
  callId: string;
  attempt: number;
  at: string;
  talkMs?: number;
  reason?: 'caller' | 'buyer' | 'max_length' | 'cancelled' | 'lost';
}

export interface SwitchApi {
  route(call: RequestOf<'routeCall'>['body']): Promise<ReplyOf<'routeCall'>>;
  report(events: CallEvent[]): Promise<unknown>;
  upload(callId: string, wav: Buffer): Promise<unknown>;
  close(): Promise<void>;
}

export class ApiRefusal extends Error {
  constructor(readonly status: number) {
    super(status === 401 ? 'the server does not accept SWITCH_KEY' : `the server said ${status}`);
  }
}

export function connectSwitchApi({ apiUrl, switchKey }: SwitchSettings): SwitchApi {
  const dispatcher = new Agent({ connectTimeout: ROUTE_TIMEOUT_MS });

  async function send<Reply>(path: string, body: object, headersTimeout: number): Promise<Reply> {
    const isAudio = Buffer.isBuffer(body);
    const reply = await request(`${apiUrl}/switch/${path}`, {
      dispatcher,
      headersTimeout,
      method: isAudio ? 'PUT' : 'POST',
      headers: {
        authorization: `Bearer ${switchKey}`,
        'content-type': isAudio ? 'audio/wav' : 'application/json',
      },
      body: isAudio ? body : JSON.stringify(body),
    });
    const text = await reply.body.text();
    if (reply.statusCode >= 300) throw new ApiRefusal(reply.statusCode);
    return JSON.parse(text || 'null') as Reply;
  }

  return {
    route: (call) => send('route', call ?? {}, ROUTE_TIMEOUT_MS),
    report: (events) => send('events', { events }, REPORT_TIMEOUT_MS),
    upload: (callId, wav) => send(`calls/${callId}/recording`, wav, REPORT_TIMEOUT_MS),
    close: () => dispatcher.destroy(),
  };
}
