import type { Permission } from '@ppc/core/access/permissions';
import { can } from '@ppc/core/access/permissions';
import type { CampaignInsights } from '@ppc/core/contract/campaigns';
import type { SkipReason } from '@ppc/core/rules/blockers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { IconName, Tone } from '@/constants/theme';
import { useMembership } from '@/hooks/useMembership';
import { formatCount } from '@/lib/format';

const NEEDS = {
  editor: 'bids.write',
  '/receiving': 'receiving.read',
  '/wallet': 'wallet.read',
} satisfies Record<string, Permission>;
type Place = keyof typeof NEEDS;

const REASONS: Record<SkipReason, [title: string, icon: IconName, tone: Tone, place?: Place]> = {
  outranked: ['Went to a bid ahead of yours', 'trending-up-outline', 'violet', 'editor'],
  last_in_line: ['You were last in line', 'arrow-down-outline', 'red', '/receiving'],
  outside_geo: ['Outside your regions', 'location-outline', 'blue', 'editor'],
  not_approved: ['Your workspace was not approved', 'shield-outline', 'grey'],
  campaign_inactive: ['The campaign was on hold', 'megaphone-outline', 'grey'],
  paused: ['Your bid was paused', 'pause-outline', 'grey'],
  receiving_off: ['Receiving was off', 'power-outline', 'grey', '/receiving'],
  below_minimum: ['Your bid was below the minimum', 'pricetag-outline', 'red', 'editor'],
  buffer_too_long: ['Your buffer was too long', 'timer-outline', 'red', 'editor'],
  capped: ['Your daily cap was reached', 'speedometer-outline', 'amber', 'editor'],
  cap_held: ['Live calls filled your cap', 'call-outline', 'amber', 'editor'],
  no_destination: ['No destination was on', 'call-outline', 'red', '/receiving'],
  closed: ['Outside your hours', 'moon-outline', 'blue', '/receiving'],
  lines_busy: ['All your lines were busy', 'headset-outline', 'orange', '/receiving'],
  insufficient_funds: ['Your balance was too low', 'wallet-outline', 'red', '/wallet'],
};

interface Props {
  counts: CampaignInsights['notReceivedToday'];
  onEdit: () => void;
}

export function NotReceivedCard({ counts, onEdit }: Props): ReactNode {
  const membership = useMembership();
  function leadTo(place?: Place): (() => void) | undefined {
    if (!place || !can(membership, NEEDS[place])) return undefined;
    return place === 'editor' ? onEdit : () => router.navigate(place);
  }
  return (
    <Card title="Calls you didn't get today">
      <Stack gap={0}>
        {counts.map(({ reason, calls }) => {
          const [title, icon, tone, place] = REASONS[reason];
          return (
            <ListRow
              key={reason}
              title={title}
              icon={icon}
              tone={tone}
              value={formatCount(calls)}
              onPress={leadTo(place)}
            />
          );
        })}
        {counts.length === 0 && (
          <Text variant="caption">
            None so far. Any that pass you by are counted here, with the reason.
          </Text>
        )}
      </Stack>
    </Card>
  );
}
