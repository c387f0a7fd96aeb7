import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { session } from '@/lib/session';
import { membershipOf, meWith, testId } from '@/testing/people';
import { renderScreen } from '@/testing/renderScreen';
import { BottomBar } from './BottomBar';
import { MainLayout } from './MainLayout';

const own = membershipOf();
const other = membershipOf('member', { id: testId(2) });

test.each<[string, string, 'signedOut' | 'signedIn' | 'inWorkspace', ReturnType<typeof meWith>]>([
  ['signed out', '/sign-in', 'signedOut', meWith([])],
  ['with no workspace', '/workspaces', 'signedIn', meWith([])],
  ['with two workspaces', '/workspaces', 'signedIn', meWith([own, other])],
  ['with an invitation', '/workspaces', 'signedIn', meWith([own], [other])],
  ['removed from the chosen workspace', '/workspaces', 'inWorkspace', meWith([])],
  ['an unverified admin', '/authenticator', 'signedIn', meWith([membershipOf('admin')])],
])('someone %s is sent to %s', async (_, href, stage, getMe) => {
  await renderScreen(<MainLayout />, { stage, replies: { getMe } });
  await waitFor(() =>
    expect(screen.toJSON()).toContainEqual({ type: 'Redirect', props: { href }, children: null }),
  );
});

test('a single workspace is entered at once, and its balance is fetched for offline use', async () => {
  const { requests } = await renderScreen(<MainLayout />, { stage: 'signedIn' });
  await waitFor(() => expect(requests.map(({ name }) => name)).toContain('getWallet'));
  expect(session.get().workspaceId).toBe(own.workspaceId);
});

const links = () => screen.getAllByRole('link').map(({ props }) => props.accessibilityLabel);

test.each([
  ['owner', {}, 'Calls Campaigns Receiving Wallet More'],
  ['owner', { status: 'pending_review' }, 'Status Calls Campaigns Receiving More'],
  ['member', { enabledServices: ['calls', 'support'] }, 'Calls Support'],
  ['owner', { kind: 'publisher' }, 'Status Team Support'],
  ['partner', {}, 'Customers Pricing Billing'],
  ['partner', { status: 'suspended' }, 'Status'],
  ['affiliate', {}, 'Referrals Commissions Payouts'],
])('the tabs of %s in %j are %s', async (role, workspace, titles) => {
  await renderScreen(<BottomBar />, { role, workspace } as Parameters<typeof renderScreen>[1]);
  expect(links().join(' ')).toBe(titles);
});

test("an admin's tabs count what waits behind them", async () => {
  const getAdminQueues = { applications: 3, disputes: 1, flaggedCalls: 4, fundings: 2, tickets: 5 };
  await renderScreen(<BottomBar />, { role: 'admin', replies: { getAdminQueues } });
  await screen.findByRole('link', { name: 'More, 7 waiting' });
  expect(links()).toEqual([
    'Overview',
    'Applications, 3 waiting',
    'Campaigns & offers',
    'Quality & disputes, 5 waiting',
    'More, 7 waiting',
  ]);
});
