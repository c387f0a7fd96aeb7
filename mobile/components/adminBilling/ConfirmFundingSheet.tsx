import type { AdminFunding } from '@ppc/core/contract/adminBilling';
import { centsToDecimal } from '@ppc/core/rules/money';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/common/DetailRow';
import { FormSheet } from '@/components/common/form/FormSheet';
import { MoneyField } from '@/components/common/form/MoneyField';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormat } from '@/hooks/useFormat';
import { toast } from '@/lib/feedback';

interface Props {
  funding: AdminFunding;
  onClose: () => void;
}

export function ConfirmFundingSheet({ funding, onClose }: Props): ReactNode {
  const { money } = useFormat();
  const form = useApiForm('decideFunding', {
    params: { id: funding.id },
    defaults: { decision: 'confirmed', amount: centsToDecimal(funding.amount) },
    // The reply's amount, since another admin may have confirmed it first.
    onSaved: ({ received }) => {
      toast(`Confirmed for ${money(received ?? 0)}`);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Confirm funding" submitLabel="Confirm" onClose={onClose}>
      <DetailRow label="Workspace" value={funding.workspaceName} />
      <DetailRow label="Reference" value={funding.reference} />
      <MoneyField
        form={form}
        name="amount"
        label="Amount that arrived"
        hint={`Requested: ${money(funding.amount)}`}
        help="It is added to the wallet at once, and can be spent on calls."
      />
    </FormSheet>
  );
}
