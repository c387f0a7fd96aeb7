import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { autoInsurance, ownBid } from '@/testing/bids';
import { refusal, type Replies } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';
import { BidEditor } from './BidEditor';

async function openEditor(replies: Replies = {}) {
  const onClose = jest.fn();
  const talkTimes = { stepSec: 60, counts: [10, 10, 20, 10] };
  const { requests } = await renderScreen(
    <BidEditor campaign={autoInsurance} bid={ownBid()} onClose={onClose} />,
    {
      replies: {
        getWallet: { balance: 380_000, held: 4200, currency: 'USD' },
        getCampaignInsights: { notReceivedToday: [], days: [], talkTimes },
        saveBid: ownBid(),
        ...replies,
      },
    },
  );
  await screen.findByText('Your balance covers');
  const saves = () => requests.filter(({ name }) => name === 'saveBid').map(({ body }) => body);
  return { onClose, saves };
}
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name: string) => userEvent.press(screen.getByRole('button', { name }));

test('previews the typed terms, and saves them with the version it was opened on', async () => {
  const { onClose, saves } = await openEditor();
  type('Bid per call', '42');
  type('Buffer override', '120');
  for (const figure of ['$1,680.00', '$31.50', '89 calls', /^60% .* 120 s or more/]) {
    expect(await screen.findByText(figure)).toBeOnTheScreen();
  }
  await press('Save bid');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(saves()).toMatchObject([
    { amount: '42.00', bufferSecOverride: 120, dailyCap: 40, version: 4 },
  ]);
});

test("checks the server's rules before sending", async () => {
  const { saves } = await openEditor();
  type('Bid per call', '15');
  type('Buffer override', '181');
  await press('Save bid');
  expect(await screen.findByText('The minimum bid is $20.00.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number of seconds from 1 to 180.')).toBeOnTheScreen();
  expect(saves()).toEqual([]);
});

test('after a stale save, the newer values can be taken whole', async () => {
  await openEditor({
    saveBid: refusal(409, { code: 'stale_version' }),
    listBids: { items: [ownBid({ dailyCap: 25, version: 5 })], nextCursor: null },
  });
  await press('Increase daily cap');
  await press('Save bid');
  expect(await screen.findByText(/25 calls a day/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Daily cap')).toHaveDisplayValue('41');
  await press('Use theirs');
  expect(screen.getByLabelText('Daily cap')).toHaveDisplayValue('25');
});
