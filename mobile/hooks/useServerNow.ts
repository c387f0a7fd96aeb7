import { onServerClock } from '@/lib/serverClock';
import { useNow } from './useNow';

export function useServerNow(everyMs: number): number {
  return onServerClock(useNow(everyMs));
}
