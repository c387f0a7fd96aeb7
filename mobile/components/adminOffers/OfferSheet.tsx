import type { Offer } from '@ppc/core/contract/adminOffers';
import type { Campaign } from '@ppc/core/contract/campaigns';
import { centsToDecimal } from '@ppc/core/rules/money';
import { statusOptions } from '@/components/adminCampaigns/statuses';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { FormSheet } from '@/components/common/form/FormSheet';
import { MoneyField } from '@/components/common/form/MoneyField';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { QueryState } from '@/components/common/QueryState';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { confirm } from '@/lib/feedback';

const STATUS_OPTIONS = statusOptions(['active', 'paused', 'archived']);
const OWN_NUMBER = 'none';

interface Props {
  campaign: Campaign;
  /** Left out for a new one. */
  offer?: Offer;
  onClose: () => void;
}

export function OfferSheet({ campaign, offer, onClose }: Props): ReactNode {
  const format = useFormat();
  const publishers = useApiQuery('listAdminWorkspaces', {
    query: { kind: 'publisher', limit: 200 },
  });
  const form = useApiForm(offer ? 'updateOffer' : 'createOffer', {
    params: offer && { id: offer.id },
    defaults: {
      trackingNumber: offer?.trackingNumber ?? '',
      publisherWorkspaceId: offer?.publisherWorkspaceId ?? OWN_NUMBER,
      payout: centsToDecimal(offer?.payout ?? 0),
      status: offer?.status ?? 'active',
    },
    toBody: ({ publisherWorkspaceId, ...values }) => ({
      ...values,
      campaignId: campaign.id,
      publisherWorkspaceId: publisherWorkspaceId === OWN_NUMBER ? null : publisherWorkspaceId,
    }),
    success: 'Offer saved',
    onSaved: onClose,
  });
  const deletion = useApiMutation('deleteOffer', { success: 'Offer deleted', onSuccess: onClose });

  async function remove(id: string): Promise<void> {
    const message = 'Its number stops taking calls. This cannot be undone.';
    if (
      await confirm({ title: 'Delete this offer?', message, confirmLabel: 'Delete', danger: true })
    ) {
      deletion.mutate({ params: { id } });
    }
  }

  return (
    <FormSheet
      form={form}
      title={offer ? 'Edit offer' : 'New offer'}
      submitLabel="Save offer"
      onClose={onClose}
    >
      <TextField form={form} name="trackingNumber" label="Tracking number" kind="phone" />
      <QueryState query={publishers}>
        {({ items }) => (
          <SelectField
            form={form}
            name="publisherWorkspaceId"
            label="Publisher"
            options={[
              { value: OWN_NUMBER, label: 'None: your own number' },
              ...items.map(({ id, name, status }) => ({
                value: id,
                label: status === 'approved' ? name : `${name} (not approved)`,
              })),
            ]}
          />
        )}
      </QueryState>
      <MoneyField
        form={form}
        name="payout"
        label="Payout"
        hint={`Up to ${format.money(campaign.minBid)}`}
        help="What the publisher earns on each charged call."
      />
      {offer && (
        <>
          <SelectField form={form} name="status" label="Status" options={STATUS_OPTIONS} />
          <Button
            variant="link"
            label="Delete offer"
            pending={deletion.isPending}
            onPress={() => remove(offer.id)}
          />
        </>
      )}
    </FormSheet>
  );
}
