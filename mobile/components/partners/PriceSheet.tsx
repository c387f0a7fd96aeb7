import type { PricedCampaign } from '@ppc/core/contract/partners';
import { centsToDecimal } from '@ppc/core/rules/money';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { FormSheet } from '@/components/common/form/FormSheet';
import { MoneyField } from '@/components/common/form/MoneyField';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { confirm } from '@/lib/feedback';

interface Props {
  customerId: string;
  campaign: PricedCampaign;
  onClose: () => void;
}

export function PriceSheet({ customerId, campaign, onClose }: Props): ReactNode {
  const { campaignId, campaignName, minBid, bid } = campaign;
  const params = { id: customerId, campaignId };
  const { money } = useFormat();
  const clear = useApiMutation('clearCustomerPrice', {
    success: 'Price removed',
    onSuccess: onClose,
  });
  const form = useApiForm('setCustomerPrice', {
    params,
    defaults: { price: centsToDecimal(campaign.price ?? minBid) },
    confirm: ({ price }) =>
      !bid ||
      bid >= price ||
      confirm({
        title: "Stop this customer's bid?",
        message: `It bids ${money(bid)}, and gets no calls here until it bids ${money(price)}.`,
        confirmLabel: 'Set price',
      }),
    success: 'Price saved',
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={`Price · ${campaignName}`}
      submitLabel="Save price"
      onClose={onClose}
    >
      <MoneyField form={form} name="price" label="Your price" hint={`At least ${money(minBid)}`} />
      {campaign.price !== null && (
        <Button
          variant="link"
          label="Remove price"
          pending={clear.isPending}
          onPress={() => clear.mutate({ params })}
        />
      )}
    </FormSheet>
  );
}
