import { isIPv6, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { serveWebApp } from '../http/web';
import { OperatorError } from '../operatorError';
import { packagePath } from '../packagePath';
import type { Settings } from '../settings';

const GRACE_MS = 20_000;
const IDLE_CHECK_MS = 100;

/** Where a browser on this machine finds the server. */
export function localUrl({ host, port }: Pick<Settings, 'host' | 'port'>): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

export const addWebApp = (app: FastifyInstance): Promise<void> =>
  serveWebApp(app, packagePath('dist/web'));

/** Gives the address that it listens on. */
export async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    const cause = code === 'EADDRINUSE' ? 'another program is using that port' : code;
    throw new OperatorError(`Cannot listen on HOST ${host}, PORT ${port}: ${cause}.`);
  });
  return localUrl({ host, port: (app.server.address() as AddressInfo).port });
}

export function stopSignal(): Promise<unknown> {
  // npm passes Ctrl-C on as well, so a second signal must not cut the first one short.
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Waits for SIGTERM or Ctrl-C, then finishes what is in flight and closes the app. */
export async function serveUntilStopped(app: FastifyInstance): Promise<void> {
  await stopSignal();
  // A kept-alive connection would otherwise stay open long after its last reply.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await app.close();
}
