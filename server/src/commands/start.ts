import { buildApp } from '../app';
import { prepareSetup } from '../features/auth/setup';
import { withInstallation } from '../installation/open';
import { addWebApp, listen, serveUntilStopped } from './serve';

export function start(): Promise<void> {
  return withInstallation(process.env, async (installation) => {
    const { settings } = installation;
    const { app, ctx, startJobs } = await buildApp({ ...installation, logger: { level: 'warn' } });
    await addWebApp(app);
    const setupCode = await prepareSetup(ctx);
    const url = await listen(app, settings);
    startJobs();
    const stopped = serveUntilStopped(app);

    const consoleUrl = `${settings.publicUrl ?? url}/console`;
    if (setupCode && settings.setupCode) {
      console.log(`Make the first admin with your SETUP_CODE at ${consoleUrl}/setup`);
    } else if (setupCode) {
      console.log(`Make the first admin at ${consoleUrl}/setup?code=${setupCode}`);
    }
    console.log(`Pay Per Call is running at ${url}`);
    await stopped;
  });
}
