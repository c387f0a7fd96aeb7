import type { Call } from '@ppc/core/contract/calls';
import { useEffect, useRef } from 'react';
import { listenToCalls } from '@/services/callUpdates';
import { useIsShown } from './useIsShown';
import { useOnline } from './useOnline';
import { useSession } from './useSession';

const POLL_MS = 5000;
const AFTER_EVENT_MS = 1000;

interface Listener {
  onCall: (call: Call) => void;
  /** Every 5 s, and soon after an event, for the totals that events do not carry. */
  onPoll: () => void;
}

/** The socket and the poll together. Both stop when paused, hidden, in the background or offline. */
export function useCallUpdates(enabled: boolean, listener: Listener): void {
  const { token, workspaceId } = useSession();
  const shown = useIsShown();
  const online = useOnline();
  const latest = useRef(listener);
  useEffect(() => {
    latest.current = listener;
  });

  useEffect(() => {
    if (!enabled || !shown || !online || !token) return;
    const poll = setInterval(() => latest.current.onPoll(), POLL_MS);
    let soon: ReturnType<typeof setTimeout> | undefined;
    const stopListening = listenToCalls({ token, workspaceId }, (call) => {
      latest.current.onCall(call);
      soon ??= setTimeout(() => {
        soon = undefined;
        latest.current.onPoll();
      }, AFTER_EVENT_MS);
    });
    return () => {
      clearInterval(poll);
      clearTimeout(soon);
      stopListening();
    };
  }, [enabled, shown, online, token, workspaceId]);
}
