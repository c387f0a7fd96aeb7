import type { Endpoint } from '@ppc/core/contract/define';
import {
  contract,
  type EndpointName,
  type ReplyOf,
  type RequestOf,
} from '@ppc/core/contract/index';
import { ApiError } from './apiError';
import { queryClient } from './queryClient';
import { SERVER_URL } from './serverUrl';
import { session } from './session';
import { exchange } from './transport';

interface CallOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Calls an endpoint of the contract: wire values in, decoded reply out. */
export async function api<N extends EndpointName>(
  name: N,
  request: RequestOf<N>,
  { signal, idempotencyKey }: CallOptions = {},
): Promise<ReplyOf<N>> {
  const endpoint: Endpoint = contract[name];
  const { params, query, body = {} } = request as AnyRequest;
  const { token, workspaceId } = session.get();
  try {
    const reply = await exchange(urlOf(endpoint.path, { params, query }), {
      method: endpoint.method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(workspaceId && { 'X-Workspace-Id': workspaceId }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...(endpoint.body && { 'Content-Type': 'application/json' }),
      },
      body: endpoint.body && JSON.stringify(body),
      signal,
    });
    return endpoint.output?.parse(reply) as ReplyOf<N>;
  } catch (error) {
    // A late refusal of a token that has since been replaced says nothing of the new one.
    if (error instanceof ApiError && token && token === session.get().token) heed(error);
    throw error;
  }
}

/** The signed-in layout watches the session and the memberships, and does the navigating. */
function heed({ status, code }: ApiError): void {
  if (status === 401) session.signOut();
  else if (code === 'mfa_required') session.expireMfa();
  else if (status === 403) void queryClient.invalidateQueries({ queryKey: ['getMe'] });
}

function urlOf(path: string, { params = {}, query = {} }: AnyRequest): string {
  const encode = (value: unknown): string => encodeURIComponent(String(value));
  const filled = path.replace(/:(\w+)/g, (_, key: string) => encode(params[key]));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([key, value]) => `${key}=${encode(value)}`)
    .join('&');
  return `${SERVER_URL}${filled}${search && `?${search}`}`;
}
