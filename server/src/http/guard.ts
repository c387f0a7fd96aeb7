import type { Access } from '@ppc/core/contract/define';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Member, SignedIn } from '../handler';
import { forbidden, tooMany, unauthorized } from '../refusal';
import { authenticate, authorize } from './authenticate';

export type Caller = Member | SignedIn | null;
export type Guard = (access: Access, request: FastifyRequest) => Promise<Caller>;

export function createGuard(app: FastifyInstance, ctx: Context): Guard {
  const userIds = new WeakMap<FastifyRequest, string>();
  const countRequest = app.createRateLimit({
    max: ctx.settings.rateLimitPerMin,
    timeWindow: 60_000,
    keyGenerator: (request) => userIds.get(request) ?? request.ip,
  });

  return async (access, request) => {
    if (access === 'public') return null;
    if (access === 'signedUrl') {
      if (!ctx.signedUrls.isValid(request.url)) throw forbidden('This link has expired.');
      return null;
    }
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (access === 'switch') {
      if (!token || !(await ctx.switchKeys.isValid(token))) throw unauthorized();
      return null;
    }

    const signIn = await authenticate(ctx, token);
    userIds.set(request, signIn.user.userId);
    const count = await countRequest(request);
    if (!count.isAllowed && count.isExceeded) {
      throw tooMany(`Too many requests. Try again in ${count.ttlInSeconds} s.`);
    }
    if (access === 'signedIn') return signIn.user;
    return authorize(ctx, signIn, request.headers['x-workspace-id']?.toString(), access);
  };
}
