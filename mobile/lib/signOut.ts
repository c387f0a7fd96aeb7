import { api } from './api';
import { session } from './session';

/** The device forgets its token at once, even where the server cannot be told. */
export function signOut(): void {
  api('logOut', {}).catch(() => undefined);
  session.signOut();
}
