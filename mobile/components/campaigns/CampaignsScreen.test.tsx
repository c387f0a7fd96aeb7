import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { autoInsurance, ownBid } from '@/testing/bids';
import { renderScreen } from '@/testing/renderScreen';
import { CampaignScreen } from './CampaignScreen';
import { CampaignsScreen } from './CampaignsScreen';

const only = <Item,>(item: Item) => ({ items: [item], nextCursor: null });

test('Mine shows the cap, the spend and the place in line, and pauses in one tap', async () => {
  let bid = ownBid();
  const { requests } = await renderScreen(<CampaignsScreen />, {
    replies: {
      getCampaignCounts: { mine: 1, available: 0, verticals: [] },
      listBids: () => only(bid),
      setBidStatus: () => (bid = ownBid({ status: 'paused', blocker: 'paused' })),
    },
  });
  expect(await screen.findByText('19 of 40 today')).toBeOnTheScreen();
  expect(screen.getByText('$665.00 spent')).toBeOnTheScreen();
  expect(screen.getByText('Receiving · 2nd in line')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Pause Auto Insurance' }));
  expect(await screen.findByRole('button', { name: 'Resume Auto Insurance' })).toBeOnTheScreen();
  expect(requests.find(({ name }) => name === 'setBidStatus')?.body).toEqual({ status: 'paused' });
});

test('with no bid it opens on Available, where Bid is disabled until approval', async () => {
  await renderScreen(<CampaignsScreen />, {
    workspace: { status: 'pending_review' },
    replies: {
      getCampaignCounts: { mine: 0, available: 1, verticals: ['Insurance'] },
      listCampaigns: only(autoInsurance),
    },
  });
  expect(await screen.findByRole('button', { name: 'Bid on Auto Insurance' })).toBeDisabled();
  await userEvent.press(screen.getByText('Auto Insurance'));
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/campaign/[id]',
    params: { id: autoInsurance.id },
  });
});

test('Campaign detail leads from a reason for lost calls to its cure', async () => {
  await renderScreen(<CampaignScreen />, {
    params: { id: autoInsurance.id },
    replies: {
      getCampaign: autoInsurance,
      listBids: only(ownBid({ bufferSecOverride: 120 })),
      listBidChanges: { items: [], nextCursor: null },
      getCampaignInsights: {
        notReceivedToday: [{ reason: 'lines_busy', calls: 12 }],
        days: [{ date: '2027-03-16', calls: 4, qualified: 3, spent: 10_500 }],
        talkTimes: null,
      },
    },
  });
  expect(await screen.findByText('75% qualified · $105.00')).toBeOnTheScreen();
  expect(screen.getByText(/when a call lasts 120 s/)).toBeOnTheScreen();
  await userEvent.press(screen.getByText('All your lines were busy'));
  expect(router.navigate).toHaveBeenCalledWith('/receiving');
});
