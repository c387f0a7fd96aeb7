import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/renderScreen';
import { WalletScreen } from './WalletScreen';

const NOTHING = { items: [], nextCursor: null };
const replies = {
  getInstallation: { needsSetup: false, magicLinks: false, currency: 'USD', standIn: null },
  getWallet: { balance: 10_000, held: 3500, currency: 'USD' },
  listWalletEntries: NOTHING,
  listFundings: NOTHING,
  listInvoices: NOTHING,
};

test('held funds are shown apart from the balance', async () => {
  await renderScreen(<WalletScreen />, { replies });
  expect(await screen.findByText('$100.00')).toBeTruthy();
  expect(screen.getByText('$35.00')).toBeTruthy();
  expect(screen.getByText('$65.00')).toBeTruthy();
});

test('a workspace under review cannot add funds, even by a link', async () => {
  const workspace = { status: 'pending_review' } as const;
  await renderScreen(<WalletScreen />, { replies, workspace, params: { fund: '1' } });
  expect((await screen.findByLabelText('Add funds')).props.accessibilityState.disabled).toBe(true);
  expect(screen.queryByText('Get transfer details')).toBeNull();
});

test('an empty invoice list says how to get one', async () => {
  await renderScreen(<WalletScreen />, { replies });
  fireEvent.press(screen.getByText('Invoices'));
  expect(await screen.findByText('No invoices')).toBeTruthy();
  expect(screen.getByText(/Bid on a campaign/)).toBeTruthy();
});
