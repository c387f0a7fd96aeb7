import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { fakeServer, refusal } from '@/testing/fakeServer';
import { testId } from '@/testing/people';
import { api } from './api';
import { session } from './session';

const wallet = { balance: 123_450, held: 3500, currency: 'USD' };

beforeEach(() => {
  session.signIn('first');
  session.chooseWorkspace(testId(1));
});
afterEach(() => void jest.useRealTimers());

test('sends the token and workspace, and decodes money to cents', async () => {
  const requests = fakeServer({ getWallet: wallet });
  expect(await api('getWallet', {})).toEqual(wallet);
  expect(requests[0]?.headers).toEqual({
    Authorization: 'Bearer first',
    'X-Workspace-Id': testId(1),
  });
});

test('typed text stays one query value, and blanks are left out', async () => {
  const requests = fakeServer({ listWalletEntries: { items: [], nextCursor: null } });
  await api('listWalletEntries', { query: { cursor: '+1 a&limit=9#', type: undefined } });
  expect(requests[0]?.query).toEqual({ cursor: '+1 a&limit=9#' });
});

test('a 401 signs out', async () => {
  fakeServer({ getWallet: refusal(401) });
  await expect(api('getWallet', {})).rejects.toMatchObject({ status: 401 });
  expect(session.get()).toMatchObject({ token: null, workspaceId: null });
});

test('a late 401 for a token that has been rotated does not', async () => {
  fakeServer({
    getWallet: () => {
      session.passMfa('second');
      return refusal(401);
    },
  });
  await expect(api('getWallet', {})).rejects.toMatchObject({ status: 401 });
  expect(session.get().token).toBe('second');
});

test('mfa_required forgets the verification and keeps the sign-in', async () => {
  session.passMfa('second');
  fakeServer({ getWallet: refusal(403, { code: 'mfa_required' }) });
  await expect(api('getWallet', {})).rejects.toMatchObject({ code: 'mfa_required' });
  expect(session.get()).toMatchObject({ token: 'second', mfaVerifiedAtMs: null });
});

test.each([
  ['an unreachable server', () => Promise.reject(new TypeError('Network request failed'))],
  ["a proxy's error page", async () => ({ status: 502, text: async () => '<html>' }) as Response],
  ['a captive portal', async () => ({ status: 200, text: async () => '<html>' }) as Response],
])('%s is offline, until the server answers anything', async (_, answer) => {
  fakeServer({ getWallet: answer, getHealth: refusal(429) });
  await expect(api('getWallet', {})).rejects.toMatchObject({ code: 'offline' });
  expect(onlineManager.isOnline()).toBe(false);
  await expect(api('getHealth', {})).rejects.toMatchObject({ status: 429 });
  expect(onlineManager.isOnline()).toBe(true);
});

test('a slow request is given up after 15 s, and is not taken for offline', async () => {
  jest.useFakeTimers();
  globalThis.fetch = (_, init) =>
    new Promise((_, reject) => init?.signal?.addEventListener('abort', reject));
  const failed = jest.fn();
  api('getWallet', {}).catch(failed);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  expect(onlineManager.isOnline()).toBe(true);
});
