import { useEffect, useState } from 'react';
import { useIsShown } from './useIsShown';

/** The time in epoch ms, ticking while the screen is shown. */
export function useNow(everyMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const shown = useIsShown();
  useEffect(() => {
    if (!shown) return;
    const tick = (): void => setNowMs(Date.now());
    tick();
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, shown]);
  return nowMs;
}
