import type { Affiliate } from '@ppc/core/contract/affiliates';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/common/DetailRow';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { formatRate } from '../affiliates/formatRate';

interface Props {
  affiliate: Affiliate;
  onClose: () => void;
}

export function RateSheet({ affiliate, onClose }: Props): ReactNode {
  const form = useApiForm('setAffiliateRate', {
    params: { id: affiliate.id },
    defaults: { rate: formatRate(affiliate.rate) },
    success: 'Rate saved',
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="Set rate" submitLabel="Save rate" onClose={onClose}>
      <DetailRow label="Affiliate" value={affiliate.name} />
      <TextField
        form={form}
        name="rate"
        kind="verbatim"
        label="Commission rate"
        hint="0% to 100%"
        help="Commissions already worked out keep their rate."
      />
    </FormSheet>
  );
}
