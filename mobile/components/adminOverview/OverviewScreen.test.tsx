import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/renderScreen';
import { OverviewScreen } from './OverviewScreen';

const getOverview = {
  activeCalls: 17,
  callsPerMinute: 9,
  revenueToday: 124_700,
  callsToday: 52,
  qualifiedToday: 33,
  unsoldToday: 6,
  timeZone: 'America/Chicago',
};
const days = [
  { date: '2027-03-15', calls: 41, revenue: 190_000 },
  { date: '2027-03-16', calls: 52, revenue: 124_700 },
];

// The chart starts timers that it never clears.
jest.useFakeTimers();

test("the board names the platform's zone, and the chart draws its days on round marks", async () => {
  const replies = { getOverview, getOverviewDays: { days } };
  await renderScreen(<OverviewScreen />, { role: 'admin', replies });
  expect(await screen.findByText('$1,247.00')).toBeOnTheScreen();
  expect(screen.getByText('America/Chicago time')).toBeOnTheScreen();

  const chart = await screen.findByLabelText('Revenue, last 7 days: Mon $1,900.00, Tue $1,247.00');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });
  expect(await screen.findByText('$2,000')).toBeOnTheScreen();
  expect(screen.getByText('Tue')).toBeOnTheScreen();
});
