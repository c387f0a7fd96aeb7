import type { Campaign } from '@ppc/core/contract/campaigns';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { space } from '@/constants/theme';
import { campaignLook } from './campaignLook';

interface Props {
  campaign: Campaign;
  subtitle: string;
  children?: ReactNode;
}

/** The head of a card, which opens the campaign. */
export function CampaignLink({ campaign, subtitle, children }: Props): ReactNode {
  const open = (): void => router.push({ pathname: '/campaign/[id]', params: { id: campaign.id } });
  return (
    <Touchable role="link" onPress={open}>
      <Row gap={10} style={{ minHeight: space.target }}>
        <IconTile {...campaignLook(campaign)} />
        <Stack grow gap={0}>
          <Text variant="title">{campaign.name}</Text>
          <Text variant="caption">{subtitle}</Text>
        </Stack>
        {children}
      </Row>
    </Touchable>
  );
}
