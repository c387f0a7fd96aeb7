import { setTimeout } from 'node:timers/promises';
import { TOTP } from 'otpauth';

const STEP_MS = 30_000;

export interface Authenticator {
  secret: string;
  /** A code that has not been given before, since each works once. */
  nextCode(clockOffsetMs?: number): Promise<string>;
}

/** Takes the otpauth URI, or the secret as the screen shows it. */
export function authenticatorOf(uriOrSecret: string): Authenticator {
  const secret = /secret=(\w+)/.exec(uriOrSecret)?.[1] ?? uriOrSecret.replace(/\s/g, '');
  const totp = new TOTP({ secret });
  let lastStep = 0;
  return {
    secret,
    async nextCode(clockOffsetMs = 0) {
      const nowMs = Date.now() + clockOffsetMs;
      lastStep = Math.max(lastStep + 1, Math.floor(nowMs / STEP_MS));
      // The server takes a code one step early, and no earlier.
      await setTimeout(Math.max(0, (lastStep - 1) * STEP_MS - nowMs));
      return totp.generate({ timestamp: lastStep * STEP_MS });
    },
  };
}
