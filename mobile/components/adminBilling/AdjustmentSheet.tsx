import type { AdminWallet } from '@ppc/core/contract/adminBilling';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/common/DetailRow';
import { FormSheet } from '@/components/common/form/FormSheet';
import { MoneyField } from '@/components/common/form/MoneyField';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormat } from '@/hooks/useFormat';

export interface Adjusting {
  wallet: AdminWallet;
  type: 'refund' | 'credit';
}

const WORDS = {
  refund: {
    action: 'Record refund',
    done: 'Refund recorded',
    effect: 'This takes the amount out of the wallet. Send the money from your bank yourself.',
  },
  credit: {
    action: 'Post credit',
    done: 'Credit posted',
    effect: "This adds the amount to the wallet and takes it off this month's invoice.",
  },
};

export function AdjustmentSheet(props: Adjusting & { onClose: () => void }): ReactNode {
  const { wallet, type, onClose } = props;
  const { action, done, effect } = WORDS[type];
  const { money } = useFormat();
  const form = useApiForm('adjustWallet', {
    params: { id: wallet.id },
    defaults: { type, amount: '', reason: '' },
    idempotent: true,
    success: done,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={action} submitLabel={action} onClose={onClose}>
      <DetailRow label="Workspace" value={wallet.name} />
      <DetailRow label="Unspent and not held" value={money(wallet.balance - wallet.held)} />
      <MoneyField form={form} name="amount" label="Amount" help={effect} />
      <TextField form={form} name="reason" label="Reason" help="The buyer sees this." />
    </FormSheet>
  );
}
