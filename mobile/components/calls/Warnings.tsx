import type { CallSummary } from '@ppc/core/contract/calls';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import type { Action } from '@/components/common/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCan } from '@/hooks/useCan';
import { useFormat } from '@/hooks/useFormat';
import { useWorkspace } from '@/hooks/useWorkspace';

type Stoppage = NonNullable<CallSummary['notReceiving']>;

const going = (label: string, href: Href): Action => ({
  label,
  onPress: () => router.navigate(href),
});

const ADD_FUNDS = going('Add funds', '/wallet?fund=1');

export function Warnings({ summary }: { summary: CallSummary }): ReactNode {
  const { money } = useFormat();
  const { notReceiving, lowFunds, balance } = summary;
  // The status banner already says why a workspace that is not approved gets no calls.
  if (useWorkspace().status !== 'approved') return null;
  return (
    <>
      {notReceiving && <NotReceiving {...notReceiving} />}
      {lowFunds && notReceiving?.reason !== 'insufficient_funds' && (
        <Banner
          tone="amber"
          icon="wallet-outline"
          title={runwayText((balance ?? 0) / lowFunds.dailySpend)}
          message={`You spend about ${money(lowFunds.dailySpend)} a day.`}
          action={ADD_FUNDS}
        />
      )}
    </>
  );
}

function runwayText(days: number): string {
  return days < 1 ? 'Funds last under a day' : `Funds last under ${Math.floor(days) + 1} days`;
}

function NotReceiving({ reason, campaignId }: Stoppage): ReactNode {
  const { mutate, isPending } = useApiMutation('updateWorkspace', { success: 'Receiving is on' });
  const [mayBid, mayFund] = [useCan('bids.write'), useCan('wallet.fund')];
  const mayReceive = useCan('receiving.write');
  const turnOn = {
    label: 'Turn on',
    pending: isPending,
    onPress: () => mutate({ body: { receivingEnabled: true } }),
  };
  const toBid = (label: string, edit?: '1'): Action | false =>
    mayBid && going(label, { pathname: '/campaign/[id]', params: { id: campaignId ?? '', edit } });
  const toCampaigns = mayBid && going('Find calls', '/campaigns');
  const toReceiving = (label: string): Action | false => mayReceive && going(label, '/receiving');

  const causes: Partial<Record<Stoppage['reason'], [string, Action | false]>> = {
    no_bids: ['You have no bid yet.', toCampaigns],
    campaign_inactive: ['The campaigns you bid on are not running.', toCampaigns],
    receiving_off: ['Receiving is off for the workspace.', mayReceive && turnOn],
    no_destination: ['No destination is on to ring.', toReceiving('Set up')],
    closed: ['Your destinations are outside their hours.', toReceiving('Edit hours')],
    insufficient_funds: ['Your balance does not cover a call.', mayFund && ADD_FUNDS],
    capped: ['Your daily cap is reached.', toBid('Raise cap', '1')],
    below_minimum: ['Your bid is below the minimum.', toBid('Edit bid', '1')],
    buffer_too_long: ['Your buffer is over the limit.', toBid('Edit bid', '1')],
    paused: ['Your bids are paused.', toBid('Open bid')],
  };
  const [message, action] = causes[reason] ?? [];
  return (
    <Banner
      tone={reason === 'no_bids' ? 'blue' : 'red'}
      icon="alert-circle-outline"
      title="No calls can reach you"
      message={message}
      action={action || undefined}
    />
  );
}
