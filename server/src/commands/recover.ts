import { recoverAdmin } from '../features/auth/recover';
import { withExistingInstallation } from '../installation/open';
import { systemClock } from '../platform/clock';
import { localUrl } from './serve';

export function recover(email: string): Promise<void> {
  return withExistingInstallation(process.env, async ({ database, settings }) => {
    const path = await recoverAdmin({ db: database.db, clock: systemClock }, email);
    console.log('The authenticator and the sign-ins of this admin are dropped.');
    console.log('With the server running, this link signs in once, to set a new password:');
    console.log(`${settings.publicUrl ?? localUrl(settings)}${path}`);
  });
}
