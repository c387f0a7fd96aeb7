import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Clock } from './clock';

const LIFETIME_MS = 5 * 60 * 1000;
const SIGNED = /^(.*[?&]expires=(\d+))&signature=([\w-]{43})$/;

export interface SignedUrls {
  /** An absolute link to one `signedUrl` endpoint. The signature covers the path and the query. */
  create(origin: string, path: string, query?: Record<string, string | undefined>): string;
  isValid(pathAndQuery: string): boolean;
}

export function createSignedUrls(secret: string, clock: Clock): SignedUrls {
  const sign = (target: string): string =>
    createHmac('sha256', secret).update(`signed-url:${target}`).digest('base64url');

  return {
    create(origin, path, query = {}) {
      const search = new URLSearchParams();
      for (const [key, value] of Object.entries(query)) {
        if (value !== undefined) search.append(key, value);
      }
      search.append('expires', String(clock.nowMs() + LIFETIME_MS));
      const target = `${path}?${search}`;
      return `${origin}${target}&signature=${sign(target)}`;
    },
    isValid(pathAndQuery) {
      const [, target, expires, signature] = SIGNED.exec(pathAndQuery) ?? [];
      if (!target || !signature || Number(expires) <= clock.nowMs()) return false;
      return timingSafeEqual(Buffer.from(signature), Buffer.from(sign(target)));
    },
  };
}
