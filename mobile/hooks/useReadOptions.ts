import { keepPreviousData } from '@tanstack/react-query';
import { useIsShown } from './useIsShown';
import { useOnline } from './useOnline';

export interface ReadOptions {
  enabled?: boolean;
  pollMs?: number | false;
  staleMs?: number;
  /** Keeps showing the last reply while a changed request loads. */
  keepPrevious?: boolean;
}

interface ObserverOptions {
  enabled?: boolean;
  subscribed: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
  placeholderData?: typeof keepPreviousData;
}

/** A hidden screen stops observing: it neither polls nor renders, and refetches on return. */
export function useReadOptions(options: ReadOptions = {}): ObserverOptions {
  const online = useOnline();
  return {
    enabled: options.enabled,
    subscribed: useIsShown(),
    refetchInterval: options.pollMs,
    staleTime: options.staleMs,
    // Offline, the last reply would pass for the answer to the new request.
    placeholderData: options.keepPrevious && online ? keepPreviousData : undefined,
  };
}
