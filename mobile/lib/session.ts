import { createStore } from './store';
import { uniqueKey } from './uniqueKey';
import { vault } from './vault';

export interface Session {
  token: string | null;
  /** Names this sign-in where the token must not be written, and outlives its rotation. */
  signInId: string | null;
  workspaceId: string | null;
  /** By this device's clock, so that a wrong clock cannot lock anyone out. */
  mfaVerifiedAtMs: number | null;
}

const VAULT_KEY = 'session';
const SIGNED_OUT: Session = {
  token: null,
  signInId: null,
  workspaceId: null,
  mfaVerifiedAtMs: null,
};

const store = createStore(SIGNED_OUT);

function update(changes: Partial<Session>): void {
  store.set({ ...store.get(), ...changes });
  vault.write(VAULT_KEY, JSON.stringify(store.get()));
}

export const session = {
  get: store.get,
  subscribe: store.subscribe,
  async restore(): Promise<void> {
    const saved = await vault.read(VAULT_KEY);
    if (saved) store.set({ ...SIGNED_OUT, ...JSON.parse(saved) });
  },
  signIn: (token: string): void => update({ ...SIGNED_OUT, token, signInId: uniqueKey() }),
  passMfa: (token: string): void => update({ token, mfaVerifiedAtMs: Date.now() }),
  expireMfa: (): void => update({ mfaVerifiedAtMs: null }),
  chooseWorkspace: (workspaceId: string): void => update({ workspaceId }),
  signOut: (): void => update(SIGNED_OUT),
};
