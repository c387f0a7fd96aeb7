import type { CampaignChange } from '@ppc/core/contract/adminCampaigns';
import { CAMPAIGN_STATUSES, type Campaign } from '@ppc/core/contract/campaigns';
import { centsToDecimal } from '@ppc/core/rules/money';
import type { ReactNode } from 'react';
import { Field } from '@/components/common/form/Field';
import { FormSheet } from '@/components/common/form/FormSheet';
import { IntegerField } from '@/components/common/form/IntegerField';
import { MoneyField } from '@/components/common/form/MoneyField';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { useApiForm } from '@/hooks/useApiForm';
import { api } from '@/lib/api';
import { confirm } from '@/lib/feedback';
import { countOf } from '@/lib/format';
import { statusOptions } from './statuses';

function valuesOf(campaign?: Campaign) {
  const hasOwnLimit = campaign && campaign.maxBufferSec !== 2 * campaign.bufferSec;
  return {
    name: campaign?.name ?? '',
    vertical: campaign?.vertical ?? '',
    status: campaign?.status ?? 'active',
    minBid: campaign ? centsToDecimal(campaign.minBid) : '',
    bufferSec: campaign?.bufferSec ?? 90,
    maxBufferSec: hasOwnLimit ? campaign.maxBufferSec : '',
    geo: campaign?.geo.join(', ') ?? '',
    record: campaign?.record ?? false,
  };
}

async function acceptsBidsStopped(campaign: Campaign, change: CampaignChange): Promise<boolean> {
  const { minBid = campaign.minBid, bufferSec, maxBufferSec } = change;
  const { bidsStopped } = await api('previewCampaignChange', {
    params: { id: campaign.id },
    body: { minBid: centsToDecimal(minBid), bufferSec, maxBufferSec },
  });
  if (bidsStopped === 0) return true;
  return confirm({
    title: `This will stop ${countOf(bidsStopped, 'bid')}`,
    message: 'A bid that misses the new terms gets no calls until its buyer changes it.',
    confirmLabel: 'Save anyway',
    danger: true,
  });
}

interface Props {
  /** Left out for a new one. */
  campaign?: Campaign;
  onClose: () => void;
}

export function CampaignSheet({ campaign, onClose }: Props): ReactNode {
  const form = useApiForm(campaign ? 'updateCampaign' : 'createCampaign', {
    params: campaign && { id: campaign.id },
    defaults: valuesOf(campaign),
    toBody: (values) => ({ ...values, geo: values.geo.split(/[\s,;]+/).filter(Boolean) }),
    confirm: (change) => !campaign || acceptsBidsStopped(campaign, change),
    success: 'Campaign saved',
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={campaign ? 'Edit campaign' : 'New campaign'}
      submitLabel="Save campaign"
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" placeholder="Auto Insurance" />
      <TextField form={form} name="vertical" label="Vertical" placeholder="Insurance" />
      <MoneyField form={form} name="minBid" label="Minimum bid" />
      <IntegerField
        form={form}
        name="bufferSec"
        label="Buffer"
        unit="s"
        help="A call is charged once it has lasted this long."
      />
      <IntegerField
        form={form}
        name="maxBufferSec"
        label="Longest buffer"
        unit="s"
        placeholder="Twice the buffer"
        help="The most that a buyer may ask for."
      />
      <TextField
        form={form}
        name="geo"
        label="Regions"
        kind="verbatim"
        placeholder="Anywhere"
        help="Codes such as US, US-TX or CA-ON, with commas between."
      />
      <SelectField
        form={form}
        name="status"
        label="Status"
        options={statusOptions(CAMPAIGN_STATUSES)}
      />
      <Field form={form} name="record" label="Record calls">
        {({ value, onChange }) => (
          <Row>
            <Text variant="caption" grow>
              Many places require telling callers that they are recorded.
            </Text>
            <Toggle label="Record calls" value={value} onChange={onChange} />
          </Row>
        )}
      </Field>
    </FormSheet>
  );
}
