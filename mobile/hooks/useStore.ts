import { useSyncExternalStore } from 'react';
import type { Store } from '@/lib/store';

export function useStore<State>({ subscribe, get }: Omit<Store<State>, 'set'>): State {
  return useSyncExternalStore(subscribe, get);
}
