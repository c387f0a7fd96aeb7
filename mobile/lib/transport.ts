import { errorReply } from '@ppc/core/contract/fields';
import { onlineManager } from '@tanstack/react-query';
import { ApiError } from './apiError';

const TIMEOUT_MS = 15_000;
const TIMED_OUT = { code: 'timeout', message: 'The server took too long to answer.' };
const OFFLINE = { code: 'offline', message: 'No connection. Check your network and retry.' };

/** One exchange with the server. Its outcome is also how the app knows whether it is online. */
export async function exchange(url: string, init: RequestInit): Promise<unknown> {
  const { status, text } = await fetchText(url, init);
  const json = parseJson(text);
  const refusal = errorReply.safeParse(json).data;
  const accepted = status === 204 || (status < 300 && json !== undefined);
  // Anything else came from a proxy or a captive portal, not from the server.
  if (!accepted && !refusal) throw unreachable();

  onlineManager.setOnline(true);
  if (!accepted && refusal) throw new ApiError(status, refusal);
  return json;
}

async function fetchText(
  url: string,
  init: RequestInit,
): Promise<{ status: number; text: string }> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  init.signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    if (init.signal?.aborted) throw error;
    throw controller.signal.aborted ? new ApiError(0, TIMED_OUT) : unreachable();
  } finally {
    clearTimeout(timer);
    init.signal?.removeEventListener('abort', abort);
  }
}

function unreachable(): ApiError {
  onlineManager.setOnline(false);
  return new ApiError(0, OFFLINE);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
