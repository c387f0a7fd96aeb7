import type { Endpoint } from '@ppc/core/contract/define';
import { fieldMessages } from '@ppc/core/contract/fields';
import { contract } from '@ppc/core/contract/index';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Download, HttpDetails } from '../handler';
import { invalid, notFound, refused } from '../refusal';
import { createGuard, type Caller } from './guard';
import { handlers } from './handlers';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

type AnyHandler = (ctx: Context, request: object) => unknown;

export function mountContract(app: FastifyInstance, ctx: Context): void {
  const guard = createGuard(app, ctx);
  app.decorateRequest('caller', null);

  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    const handle = handlers[name as keyof typeof handlers] as AnyHandler;
    void app.register(async (scope) => {
      if (endpoint.upload) {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser([...endpoint.upload], async () => undefined);
      }
      scope.route({
        method: endpoint.method,
        url: endpoint.path,
        // Before the body is read, so that a stranger learns nothing of ids or input.
        onRequest: async (request) => {
          request.caller = await guard(endpoint.access, request);
        },
        handler: async (request, reply) =>
          send(reply, endpoint, await handle(ctx, readRequest(ctx, endpoint, request))),
      });
    });
  }
}

function readRequest(ctx: Context, endpoint: Endpoint, request: FastifyRequest): object {
  const params = endpoint.params?.safeParse(request.params);
  if (params?.error) throw notFound();
  return {
    caller: request.caller,
    params: params?.data,
    query: parse(endpoint.query, request.query),
    body: parse(endpoint.body, request.body ?? {}),
    get http(): HttpDetails {
      const origin = ctx.settings.publicUrl ?? `${request.protocol}://${request.host}`;
      return { headers: request.headers, ip: request.ip, origin, stream: request.raw };
    },
  };
}

function parse(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;
  const fields = fieldMessages(result.error);
  if (Object.keys(fields).length > 0) throw invalid(fields);
  throw refused('invalid', result.error.issues[0]?.message ?? 'The request is not valid.');
}

function send(reply: FastifyReply, endpoint: Endpoint, result: unknown): FastifyReply {
  reply.header('cache-control', 'no-store');
  if (endpoint.output) return reply.send(endpoint.output.encode(result));
  if (!endpoint.download) return reply.code(204).send();

  const { status = 200, contentType, headers = {}, saveAs, body } = result as Download;
  if (saveAs) {
    const filename = saveAs.replace(/[^\w.-]/g, '_');
    reply.header('content-disposition', `attachment; filename="${filename}"`);
  }
  return reply.code(status).type(contentType).headers(headers).send(body);
}
