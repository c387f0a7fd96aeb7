export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Stands still until it is moved. */
export function fakeClock(startIso) {
  let nowMs = Date.parse(startIso);
  return {
    nowMs: () => nowMs,
    advance: (ms) => void (nowMs += ms),
    set: (iso) => void (nowMs = Date.parse(iso)),
  };
}
