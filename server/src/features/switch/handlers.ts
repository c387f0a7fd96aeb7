import { callEvent, type EventResult, type switchEndpoints } from '@ppc/core/contract/switch';
import type { z } from 'zod';
import type { Handlers } from '../../handler';

function invalidEvent({ issues }: z.ZodError): EventResult {
  const problems = issues.map(({ path, message }) => `${path.join('.') || 'event'}: ${message}`);
  return { status: 'invalid', message: problems.join(' ') };
}

export const switchHandlers: Handlers<typeof switchEndpoints> = {
  routeCall: (ctx, { body }) => ctx.engine.route(body),

  async reportCallEvents(ctx, { body }) {
    const readings = body.events.map((event) => callEvent.safeParse(event));
    const results = await ctx.engine.report(readings.flatMap(({ data }) => data ?? []));
    let next = 0;
    return {
      results: readings.map(({ error }) =>
        error ? invalidEvent(error) : (results[next++] as EventResult),
      ),
    };
  },
};
