import { expect, jest, test } from '@jest/globals';
import { useIsFocused } from '@react-navigation/native';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useApiQuery } from '@/hooks/useApiQuery';
import { refresh } from '@/lib/queryClient';
import { refusal } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';
import { Button } from './Button';
import { PagedList } from './PagedList';
import { Screen } from './Screen';
import { Text } from './Text';

const wallet = { balance: 100, held: 0, currency: 'USD' };
const unreachable = () => Promise.reject(new TypeError('Network request failed'));

function Balances() {
  const query = useApiQuery('getWallet', {});
  return (
    <Screen title="Wallet" scroll={false}>
      <PagedList
        query={{ ...query, items: query.data && [query.data] }}
        keyOf={({ currency }) => currency}
        renderItem={({ balance }) => <Text>{balance} cents</Text>}
        header={<Button label="Add funds" onPress={() => {}} />}
        empty={{ icon: 'wallet-outline', title: 'Nothing yet', hint: 'Add funds.' }}
      />
    </Screen>
  );
}

test('offline with nothing saved, one notice fills the screen, and Retry brings the data', async () => {
  let connected = false;
  const getWallet = () => (connected ? wallet : unreachable());
  await renderScreen(<Balances />, { replies: { getWallet, getHealth: { status: 'ok' } } });
  expect(await screen.findByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  expect(screen.getAllByText('No connection')).toHaveLength(1);

  connected = true;
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('100 cents')).toBeOnTheScreen();
});

test('offline with data, it stays under the notice with its age, and actions are disabled', async () => {
  const getWallet = jest.fn(async () => wallet);
  await renderScreen(<Balances />, { replies: { getWallet } });
  await screen.findByText('100 cents');

  getWallet.mockImplementation(unreachable);
  await act(() => refresh());
  expect(await screen.findByText(/Read-only. Updated/)).toBeOnTheScreen();
  expect(screen.getByText('100 cents')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add funds' })).toBeDisabled();
});

test('a failed load says why, and can be retried', async () => {
  const answers = [refusal(503, { message: 'The server is busy.' }), wallet];
  await renderScreen(<Balances />, { replies: { getWallet: () => answers.shift()! } });
  await screen.findByText('The server is busy.');
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('100 cents')).toBeOnTheScreen();
});

test("the header carries the partner's brand, over the workspace's status", async () => {
  const workspace = {
    status: 'suspended',
    brand: { name: 'Acme Leads', color: '#0F766E' },
  } as const;
  await renderScreen(<Screen title="Calls" />, { workspace });
  expect(screen.getByText('Acme Leads · Northwind Insurance')).toBeOnTheScreen();
  expect(screen.getByText('Workspace suspended')).toBeOnTheScreen();
});

test('a hidden tab asks for nothing', async () => {
  jest.mocked(useIsFocused).mockReturnValue(false);
  const { requests } = await renderScreen(<Balances />, { replies: { getWallet: wallet } });
  await act(() => refresh());
  jest.mocked(useIsFocused).mockReturnValue(true);
  expect(requests).toEqual([]);
});
