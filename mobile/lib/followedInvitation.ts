import { createStore } from './store';

/** The invitation whose link opened the app, kept while its reader signs in or creates a login. */
export const followedInvitation = createStore<{ id: string; code: string } | null>(null);
