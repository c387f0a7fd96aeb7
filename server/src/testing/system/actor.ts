import { randomInt } from 'node:crypto';
import type { Endpoint } from '@ppc/core/contract/define';
import {
  contract,
  type EndpointName,
  type ReplyOf,
  type RequestOf,
} from '@ppc/core/contract/index';

export interface Identity {
  token?: string;
  workspaceId?: string;
}

type Arguments<N extends EndpointName> =
  object extends RequestOf<N> ? [request?: RequestOf<N>] : [request: RequestOf<N>];

interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** A made-up client address. It only ever travels in a header. */
export const forwardedFor = (): Record<string, string> => ({
  'x-forwarded-for': `198.18.${randomInt(256)}.${randomInt(256)}`,
});

/** Someone who calls a running server over HTTP, by the contract's names. */
export class Actor {
  url: string;
  token?: string;
  workspaceId?: string;

  constructor(url: string, { token, workspaceId }: Identity = {}) {
    this.url = url;
    this.token = token;
    this.workspaceId = workspaceId;
  }

  /** The reply as it came. A Buffer body is uploaded as the endpoint's first media type. */
  send(name: EndpointName, { params = {}, query = {}, body }: AnyRequest = {}): Promise<Response> {
    const { method, path, upload }: Endpoint = contract[name];
    const filled = path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key] ?? ''));
    const url = new URL(filled, this.url);
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(key, String(value));
    }
    return fetch(url, {
      method,
      headers: {
        ...forwardedFor(),
        'content-type': upload?.[0] ?? 'application/json',
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(this.workspaceId && { 'x-workspace-id': this.workspaceId }),
      },
      body: upload ? new Uint8Array(body as Buffer) : JSON.stringify(body),
    });
  }

  /** The decoded reply (cents, epoch ms) of a request that must succeed. */
  async call<N extends EndpointName>(name: N, ...[request]: Arguments<N>): Promise<ReplyOf<N>> {
    const response = await this.send(name, request as AnyRequest);
    const text = await response.text();
    if (!response.ok) throw new Error(`${name} answered ${response.status}: ${text}`);
    const { output }: Endpoint = contract[name];
    return output?.parse(JSON.parse(text)) as ReplyOf<N>;
  }
}
