import { randomUUID } from 'node:crypto';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { forwardedFor, type Identity } from '../../server/src/testing/system/actor';
import { Marketplace } from '../../server/src/testing/system/marketplace';
import { Server, type ServerOptions } from '../../server/src/testing/system/server';
import { standInOf, type StandIn } from './standIn';

/** Someone signed in, or just a server for a signed-out visit. */
type Visitor = Identity & { url: string };
type Open = (visitor: Visitor, path?: string) => Promise<Page>;

interface TestFixtures {
  /** Opens a path of the web app in `page`. */
  open: Open;
  /** Opens it on another device, for a second person. */
  openBeside: Open;
  /** An empty real installation of this test's own. */
  startServer(options?: ServerOptions): Promise<Server>;
  /** The same, with its first admin and a switch key. */
  startMarket(options?: ServerOptions): Promise<Marketplace>;
}

interface WorkerFixtures {
  market: Marketplace;
  standIn: StandIn;
}

const SESSION_KEY = 'session';
const START_TIMEOUT_MS = 240_000;

async function visit(page: Page, { url, token, workspaceId }: Visitor, path = '/'): Promise<Page> {
  await page.setExtraHTTPHeaders(forwardedFor());
  await page.goto(`${url}/health`);
  await page.evaluate(
    ({ key, session }) => {
      localStorage.clear();
      if (session.token) localStorage.setItem(key, JSON.stringify(session));
    },
    {
      key: SESSION_KEY,
      session: { token, workspaceId, signInId: randomUUID(), mfaVerifiedAtMs: Date.now() },
    },
  );
  await page.goto(`${url}/console${path}`);
  return page;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  market: [
    async ({}, provide) => {
      const server = await new Server().start();
      await provide(await new Marketplace(server).setUp());
      await server.remove();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],

  standIn: [
    async ({}, provide) => {
      const server = await new Server({ command: 'demo' }).start();
      await provide(standInOf(server));
      await server.remove();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],

  async startServer({}, provide) {
    const servers: Server[] = [];
    await provide((options) => {
      const server = new Server(options);
      servers.push(server);
      return server.start();
    });
    await Promise.all(servers.map((server) => server.remove()));
  },

  startMarket: ({ startServer }, provide) =>
    provide(async (options) => new Marketplace(await startServer(options)).setUp()),

  async page({ page }, provide) {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.message));
    await provide(page);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  open: ({ page }, provide) => provide((visitor, path) => visit(page, visitor, path)),

  async openBeside({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (visitor, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      return visit(await context.newPage(), visitor, path);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
