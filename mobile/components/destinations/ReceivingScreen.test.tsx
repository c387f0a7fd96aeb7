import { expect, test } from '@jest/globals';
import type { Destination } from '@ppc/core/contract/destinations';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { testId } from '@/testing/people';
import { renderScreen } from '@/testing/renderScreen';
import { ReceivingScreen } from './ReceivingScreen';

const nights = { start: '21:00', end: '02:00' };
const desk: Destination = {
  id: testId(1),
  workspaceId: testId(2),
  name: 'Night desk',
  target: '+15125550142',
  hours: { thu: nights, fri: nights },
  enabled: true,
  concurrencyCap: 4,
  linesInUse: 0,
  state: 'closed',
  createdAt: 0,
};

test('"Same every weekday" copies the first open day to the others', async () => {
  const { requests } = await renderScreen(<ReceivingScreen />, {
    replies: { listDestinations: { items: [desk], nextCursor: null }, updateDestination: desk },
  });
  expect(await screen.findByText(/^Thu–Fri 9:00\sPM to 2:00\sAM$/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Edit Night desk' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Same every weekday' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(screen.queryByText('Edit destination')).toBeNull());
  expect(requests.find(({ name }) => name === 'updateDestination')?.body).toMatchObject({
    hours: { mon: nights, tue: nights, wed: nights, thu: nights, fri: nights },
  });
});
