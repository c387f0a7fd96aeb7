import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import helmet from 'helmet';
import { notFound, refused } from '../refusal';
import type { Settings } from '../settings';
import { sendError } from './errors';

const BODY_LIMIT_BYTES = 1024 * 1024;
// Room for a switch's 200-character call id, percent-encoded.
const PARAM_LIMIT = 2400;

// Built once: Fastify's plugin builds it for every request, at a tenth of the cost of a call.
const secure = helmet({
  // A phone on the local network reaches the stand-in over plain HTTP.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

export async function createServer(
  settings: Settings,
  logger: FastifyServerOptions['logger'] = false,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    // URLs carry signatures and caller numbers.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    routerOptions: { maxParamLength: PARAM_LIMIT },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });

  // Clients that always send this content type may still send no body.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) => {
    try {
      done(null, body === '' ? undefined : JSON.parse(body as string));
    } catch {
      done(refused('malformed', 'The body is not valid JSON.'));
    }
  });

  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  // Tokens travel in a header and never in a cookie, so other origins gain nothing.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(rateLimit, { global: false });
  return app;
}
