import type { ListedCampaign } from '@ppc/core/contract/campaigns';
import type { ReactNode } from 'react';
import { Figures } from '@/components/common/Figures';
import { useFormat } from '@/hooks/useFormat';
import { formatCount } from '@/lib/format';

export function CampaignFigures({ campaign }: { campaign: ListedCampaign }): ReactNode {
  const { money } = useFormat();
  return (
    <Figures
      figures={[
        { label: 'Minimum bid', value: money(campaign.minBid) },
        { label: 'Buffer', value: `${campaign.bufferSec} s` },
        { label: 'Calls a day', value: formatCount(campaign.callsPerDay) },
      ]}
    />
  );
}
