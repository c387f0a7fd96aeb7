import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../db/outage';
import { notFound, Refusal, refused, tooLarge, unavailable } from '../refusal';

function asRefusal(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge('A request body may be 1 MB at most.');
  if (error.code === 'FST_ERR_BAD_URL' || error.statusCode === 414) return notFound();
  if (error.statusCode && error.statusCode < 500) return refused('malformed', error.message);
  return null;
}

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  let refusal = asRefusal(error);
  if (!refusal) {
    // Only the stack: a database error's other properties quote the row.
    request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
    refusal = isDatabaseOutage(error)
      ? unavailable()
      : new Refusal(500, 'internal', 'Something went wrong on our side.');
  }
  const { status, code, message, fields } = refusal;
  void reply.code(status).type('application/json').send({ code, message, fields });
}
