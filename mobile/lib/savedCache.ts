import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { CACHE_LIFETIME_MS, queryClient } from './queryClient';
import { session } from './session';

type SavedQuery = PersistedClient['clientState']['queries'][number];

// Android cannot read back a stored value of more than 2 MB.
const MAX_SAVED_QUERIES = 40;
const ALWAYS_SAVED: unknown[] = ['getMe', 'getWallet'];

const persister = createAsyncStoragePersister({ storage: AsyncStorage, serialize });

/** Restores the offline copy of this sign-in and workspace, and wipes it when either changes. */
export async function openSavedCache(): Promise<() => void> {
  let owner = session.get();
  const options = () => ({
    queryClient,
    persister,
    buster: `${owner.signInId}/${owner.workspaceId}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }: Pick<SavedQuery, 'state'>) => state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  // An unreadable copy is discarded, and the app starts without one.
  await persistQueryClientRestore(options()).catch(() => undefined);
  let stopSaving = persistQueryClientSubscribe(options());

  const stopWatching = session.subscribe(() => {
    const next = session.get();
    const sameUser = next.signInId === owner.signInId;
    if (sameUser && next.workspaceId === owner.workspaceId) return;
    stopSaving();
    owner = next;
    void persister.removeClient();
    stopSaving = persistQueryClientSubscribe(options());
    queryClient.removeQueries({
      predicate: ({ queryKey }) => !(sameUser && queryKey[0] === 'getMe'),
    });
  });
  return () => {
    stopWatching();
    stopSaving();
  };
}

function serialize(client: PersistedClient): string {
  const rank = ({ queryKey, state }: SavedQuery): number =>
    ALWAYS_SAVED.includes(queryKey[0]) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  const queries = [...client.clientState.queries]
    .sort((a, b) => rank(b) - rank(a))
    .slice(0, MAX_SAVED_QUERIES)
    .map(lastGoodCopy);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Without its last failure, and with only the first page of a list. */
function lastGoodCopy(query: SavedQuery): SavedQuery {
  const paged = query.state.data as Partial<InfiniteData<unknown>> | null;
  const data = paged?.pageParams
    ? { pages: paged.pages?.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) }
    : query.state.data;
  const state = { ...query.state, data, error: null, fetchFailureReason: null };
  return { ...query, state: { ...state, status: 'success' } };
}
