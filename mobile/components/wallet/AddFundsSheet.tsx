import type { StandIn } from '@ppc/core/contract/installation';
import { MAX_FUNDING_CENTS, MIN_FUNDING_CENTS, type Funding } from '@ppc/core/contract/wallet';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { FormSheet } from '@/components/common/form/FormSheet';
import { MoneyField } from '@/components/common/form/MoneyField';
import { SelectField } from '@/components/common/form/SelectField';
import { Text } from '@/components/common/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormat } from '@/hooks/useFormat';
import { toast } from '@/lib/feedback';
import { openTerms } from '@/lib/openTerms';

interface Props {
  /** None in a real installation, which is paid by bank transfer. */
  testCards: StandIn['testCards'];
  onClose: () => void;
}

export function AddFundsSheet({ testCards, onClose }: Props): ReactNode {
  const { money } = useFormat();
  const byCard = testCards.length > 0;
  const form = useApiForm('fundWallet', {
    defaults: { amount: '', card: testCards[0]?.number ?? '' },
    idempotent: true,
    onSaved: showOutcome,
  });

  function showOutcome({ status, amount }: Funding): void {
    if (status === 'declined') return form.fail('The card was declined. Nothing was added.');
    toast(status === 'confirmed' ? `${money(amount)} added` : 'Now make the transfer');
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="Add funds"
      submitLabel={byCard ? 'Pay' : 'Get transfer details'}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="amount"
        label="Amount"
        hint={`${money(MIN_FUNDING_CENTS)} to ${money(MAX_FUNDING_CENTS)}`}
      />
      {byCard ? (
        <SelectField
          form={form}
          name="card"
          label="Card"
          options={testCards.map(({ label, number }) => ({ label, value: number }))}
        />
      ) : (
        <Text>You pay by bank transfer. Next you get our details and a reference to quote.</Text>
      )}
      <Button
        variant="link"
        label="Our service terms apply"
        icon="open-outline"
        onPress={openTerms}
      />
    </FormSheet>
  );
}
