import type { Endpoint } from '@ppc/core/contract/define';
import type { ErrorReply } from '@ppc/core/contract/fields';
import { contract, type EndpointName, type ReplyOf } from '@ppc/core/contract/index';

export interface SeenRequest {
  name: EndpointName;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  headers: Record<string, string>;
}

type Answer<N extends EndpointName> = ReplyOf<N> | Response;

/** Decoded values, which pass through the contract's schemas both ways. Throwing is no network. */
export type Replies = {
  [N in EndpointName]?: Answer<N> | ((request: SeenRequest) => Answer<N> | Promise<Answer<N>>);
};

export function refusal(status: number, reply: Partial<ErrorReply> = {}): Response {
  const body = JSON.stringify({ code: 'refused', message: 'The server refused.', ...reply });
  return { status, text: async () => body } as Response;
}

/** Answers `fetch` by endpoint name, and returns the list that it logs each request in. */
export function fakeServer(replies: Replies): SeenRequest[] {
  const requests: SeenRequest[] = [];
  globalThis.fetch = async (address, init = {}) => {
    const url = new URL(String(address));
    const request = {
      ...match(init.method, url.pathname),
      query: Object.fromEntries(url.searchParams),
      body: init.body ? JSON.parse(String(init.body)) : undefined,
      headers: init.headers as Record<string, string>,
    };
    requests.push(request);
    if (!(request.name in replies)) return refusal(404, { message: `No fake ${request.name}.` });
    const reply = replies[request.name];
    return respond(
      contract[request.name],
      await (typeof reply === 'function' ? reply(request) : reply),
    );
  };
  return requests;
}

function respond({ output }: Endpoint, answer: unknown): Response {
  if (typeof (answer as Partial<Response> | undefined)?.text === 'function')
    return answer as Response;
  const encoded = output?.safeEncode(answer);
  if (encoded?.error) return refusal(500, { message: `Bad fake reply: ${encoded.error.message}` });
  return {
    status: output ? 200 : 204,
    text: async () => JSON.stringify(encoded?.data) ?? '',
  } as Response;
}

function match(method: string | undefined, path: string): Pick<SeenRequest, 'name' | 'params'> {
  const [best] = Object.entries<Endpoint>(contract)
    .flatMap(([name, endpoint]) => {
      const found = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
      return found && endpoint.method === method
        ? [{ name: name as EndpointName, params: { ...found.groups } }]
        : [];
    })
    .sort((a, b) => Object.keys(a.params).length - Object.keys(b.params).length);
  if (!best) throw new Error(`The contract has no ${method} ${path}.`);
  return best;
}
