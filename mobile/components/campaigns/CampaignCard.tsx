import type { ListedCampaign } from '@ppc/core/contract/campaigns';
import { summarizeRegions } from '@ppc/core/rules/regions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { useCan } from '@/hooks/useCan';
import { CampaignFigures } from './CampaignFigures';
import { CampaignLink } from './CampaignLink';

export function CampaignCard({
  campaign,
  onBid,
}: {
  campaign: ListedCampaign;
  onBid: () => void;
}): ReactNode {
  return (
    <Card style={{ flexGrow: 1 }}>
      <Row>
        <View style={{ flex: 1 }}>
          <CampaignLink
            campaign={campaign}
            subtitle={`${campaign.vertical} · ${summarizeRegions(campaign.geo)}`}
          />
        </View>
        <Button
          small
          variant="outline"
          label="Bid"
          accessibilityLabel={`Bid on ${campaign.name}`}
          disabled={!useCan('bids.write')}
          onPress={onBid}
        />
      </Row>
      <Divider />
      <CampaignFigures campaign={campaign} />
    </Card>
  );
}
