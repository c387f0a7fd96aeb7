import type { OwnBid } from '@ppc/core/contract/bids';
import type { Campaign } from '@ppc/core/contract/campaigns';
import { MAX_BID_CENTS, MAX_DAILY_CAP } from '@ppc/core/rules/bids';
import { useState, type ReactNode } from 'react';
import { TalkTimeChart } from '@/components/campaigns/TalkTimeChart';
import { FormSheet } from '@/components/common/form/FormSheet';
import { IntegerField } from '@/components/common/form/IntegerField';
import { MoneyField } from '@/components/common/form/MoneyField';
import { ListRow } from '@/components/common/ListRow';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useBidForm } from '@/hooks/useBidForm';
import { useFormat } from '@/hooks/useFormat';
import { validTerms } from '@/lib/bidForm';
import { formatCount } from '@/lib/format';
import { BidPreview } from './BidPreview';
import { describeScope } from './describe';
import { NewerBidNotice } from './NewerBidNotice';
import { ScopeSheet } from './ScopeSheet';

const BID_STEP_CENTS = 100;
const BUFFER_STEP_SEC = 5;

interface Props {
  campaign: Campaign;
  bid: OwnBid | null;
  onClose: () => void;
  onSaved?: () => void;
}

export function BidEditor({ campaign, bid, onClose, onSaved = onClose }: Props): ReactNode {
  const { money } = useFormat();
  const { form, values, newer, takeNewer } = useBidForm(campaign, bid, onSaved);
  const insights = useApiQuery('getCampaignInsights', { params: { id: campaign.id } });
  const [narrowing, setNarrowing] = useState(false);
  const [title] = useState(`${bid ? 'Edit bid' : 'Place bid'} · ${campaign.name}`);

  const { minBid, bufferSec, maxBufferSec } = campaign;
  const terms = validTerms(values, campaign);
  const talkTimes = insights.data?.talkTimes;
  const isCapped = bid && terms.dailyCap && terms.dailyCap <= bid.callsToday;

  return (
    <FormSheet form={form} title={title} submitLabel="Save bid" onClose={onClose}>
      {newer && <NewerBidNotice bid={newer} onTake={takeNewer} />}
      <MoneyField
        form={form}
        name="amount"
        label="Bid per call"
        hint={`${money(minBid)} to ${money(MAX_BID_CENTS)}`}
        stepper={{ step: BID_STEP_CENTS, min: minBid, max: MAX_BID_CENTS }}
      />
      <IntegerField
        form={form}
        name="bufferSecOverride"
        label="Buffer override"
        hint={`Campaign: ${bufferSec} s · up to ${maxBufferSec} s`}
        placeholder={String(bufferSec)}
        unit="s"
        stepper={{ step: BUFFER_STEP_SEC, min: 1, max: maxBufferSec, start: bufferSec }}
      />
      {talkTimes && (
        <TalkTimeChart talkTimes={talkTimes} bufferSec={terms.bufferSecOverride ?? bufferSec} />
      )}
      <Stack gap={4}>
        <IntegerField
          form={form}
          name="dailyCap"
          label="Daily cap"
          hint={bid ? `${formatCount(bid.callsToday)} charged today` : 'Only charged calls count'}
          help={isCapped ? 'With this cap you get no more calls today.' : undefined}
          unit="calls"
          stepper={{ step: 1, min: 1, max: MAX_DAILY_CAP }}
        />
        <ListRow
          title="Regions and destinations"
          trailing={
            <Text variant="caption" align="right" style={{ maxWidth: '40%' }}>
              {describeScope(values)}
            </Text>
          }
          onPress={() => setNarrowing(true)}
        />
        <BidPreview terms={terms} campaign={campaign} />
      </Stack>
      {narrowing && (
        <ScopeSheet form={form} campaign={campaign} onClose={() => setNarrowing(false)} />
      )}
    </FormSheet>
  );
}
