import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { testId } from '@/testing/people';
import { queryClient } from './queryClient';
import { openSavedCache } from './savedCache';
import { session } from './session';

const WALLET = ['getWallet', {}];
const ME = ['getMe', {}];
let close: () => void;

async function saved(): Promise<string> {
  await jest.advanceTimersByTimeAsync(3000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function restart(whileClosed = () => {}): Promise<void> {
  await saved();
  close();
  queryClient.clear();
  whileClosed();
  await session.restore();
  close = await openSavedCache();
}

jest.useFakeTimers();
beforeEach(async () => {
  await AsyncStorage.clear();
  session.signIn('secret-token');
  session.chooseWorkspace(testId(1));
  close = await openSavedCache();
  queryClient.setQueryData(WALLET, { balance: 777 });
  queryClient.setQueryData(ME, { name: 'Dana' });
});
afterEach(async () => {
  close();
  await saved();
});

test('the balance survives a restart and a rotated token, which is never saved with it', async () => {
  session.passMfa('secret-token-2');
  await restart();
  expect(queryClient.getQueryData(WALLET)).toEqual({ balance: 777 });
  expect(await saved()).not.toContain('secret-token');
});

test('signing out wipes memory and storage', async () => {
  expect(await saved()).toContain('Dana');
  session.signOut();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await saved()).not.toMatch(/balance|Dana/);
});

test('switching workspace wipes all but who the user is', async () => {
  session.chooseWorkspace(testId(2));
  expect(queryClient.getQueryData(WALLET)).toBeUndefined();
  expect(queryClient.getQueryData(ME)).toEqual({ name: 'Dana' });
  expect(await saved()).not.toContain('balance');
});

test('a copy left behind by another sign-in is not restored', async () => {
  await restart(() => session.signIn('someone-else'));
  expect(queryClient.getQueryData(WALLET)).toBeUndefined();
});

test('the copy is bounded: first pages, recent queries, and always the balance', async () => {
  await saved();
  for (let n = 0; n < 100; n++) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData(['listCalls', n], { pages: ['one', 'two'], pageParams: [null, 'c'] });
  }
  await restart();
  expect(queryClient.getQueryCache().getAll()).toHaveLength(40);
  expect(queryClient.getQueryData(['listCalls', 99])).toEqual({
    pages: ['one'],
    pageParams: [null],
  });
  expect(queryClient.getQueryData(WALLET)).toEqual({ balance: 777 });
});
