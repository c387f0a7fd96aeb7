import type { OwnBid } from '@ppc/core/contract/bids';
import type { ListedCampaign } from '@ppc/core/contract/campaigns';
import type { ReactNode } from 'react';
import { BidHistory } from '@/components/bids/BidHistory';
import { YourBidCard } from '@/components/bids/YourBidCard';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { QueryState } from '@/components/common/QueryState';
import { Stack } from '@/components/common/Stack';
import { useApiQuery } from '@/hooks/useApiQuery';
import { LastDaysCard } from './LastDaysCard';
import { NoBidCard } from './NoBidCard';
import { NotReceivedCard } from './NotReceivedCard';
import { TalkTimeChart } from './TalkTimeChart';
import { TermsCard } from './TermsCard';

const INSIGHTS_POLL_MS = 10_000;

interface Props {
  campaign: ListedCampaign;
  bid: OwnBid | null;
  onEdit: () => void;
}

export function CampaignDetail({ campaign, bid, onEdit }: Props): ReactNode {
  const params = { id: campaign.id };
  const insights = useApiQuery('getCampaignInsights', { params }, { pollMs: INSIGHTS_POLL_MS });
  const bufferSecOverride = bid?.bufferSecOverride ?? null;
  return (
    <Columns>
      <Stack>
        <TermsCard campaign={campaign} bufferSecOverride={bufferSecOverride} />
        {bid ? (
          <YourBidCard bid={bid} onEdit={onEdit} />
        ) : (
          <NoBidCard campaign={campaign} onBid={onEdit} />
        )}
        {bid && insights.data && (
          <NotReceivedCard counts={insights.data.notReceivedToday} onEdit={onEdit} />
        )}
      </Stack>
      <Stack>
        <QueryState query={insights}>
          {({ days, talkTimes }) => (
            <>
              {bid && <LastDaysCard days={days} />}
              {talkTimes && (
                <Card title="How long calls last" aside="Last 30 days">
                  <TalkTimeChart
                    talkTimes={talkTimes}
                    bufferSec={bufferSecOverride ?? campaign.bufferSec}
                    large
                  />
                </Card>
              )}
            </>
          )}
        </QueryState>
        {bid && <BidHistory bidId={bid.id} />}
      </Stack>
    </Columns>
  );
}
