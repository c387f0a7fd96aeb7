// Less than this is only the network's delay, and following it would make timers stutter.
const TOLERANCE_MS = 2000;

let aheadMs = 0;

export function noteServerTime(serverMs: number): void {
  const measuredMs = serverMs - Date.now();
  if (Math.abs(measuredMs - aheadMs) > TOLERANCE_MS) aheadMs = measuredMs;
}

/** Calls are timed by the server, and a phone's clock may be minutes out. */
export function onServerClock(deviceMs: number): number {
  return deviceMs + aheadMs;
}
