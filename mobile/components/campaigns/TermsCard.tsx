import type { ListedCampaign } from '@ppc/core/contract/campaigns';
import { regionName } from '@ppc/core/rules/regions';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Text } from '@/components/common/Text';
import { CampaignFigures } from './CampaignFigures';

interface Props {
  campaign: ListedCampaign;
  /** The buyer's own, if its bid has one. */
  bufferSecOverride: number | null;
}

export function TermsCard({ campaign, bufferSecOverride }: Props): ReactNode {
  const { bufferSec, geo, record } = campaign;
  const length = bufferSecOverride ? `${bufferSecOverride} s (your own buffer)` : `${bufferSec} s`;
  const facts = [
    geo.length > 1 && `Callers are in ${geo.map(regionName).join(', ')}.`,
    record && 'Calls are recorded.',
  ].filter(Boolean);
  return (
    <Card>
      <CampaignFigures campaign={campaign} />
      <Divider />
      <Text variant="label" weight="regular" color="body">
        {`You pay your bid when a call lasts ${length} or more after you answer. Shorter and missed calls are free. You can dispute a charge for 7 days.`}
      </Text>
      {facts.length > 0 && <Text variant="caption">{facts.join(' ')}</Text>}
    </Card>
  );
}
