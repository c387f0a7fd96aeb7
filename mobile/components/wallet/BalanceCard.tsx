import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { HeroCard } from '@/components/common/HeroCard';
import { QueryState } from '@/components/common/QueryState';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { PendingTransfers } from './PendingTransfers';
import { WALLET_POLLING } from './polling';

export function BalanceCard({ onAddFunds }: { onAddFunds: () => void }): ReactNode {
  const wallet = useApiQuery('getWallet', {}, WALLET_POLLING);
  const canFund = useCan('wallet.fund');
  const { money } = useFormat();
  const wide = useIsWide();
  const addFunds = <Button label="Add funds" icon="add" disabled={!canFund} onPress={onAddFunds} />;
  return (
    <QueryState query={wallet}>
      {({ balance, held }) => (
        <>
          <HeroCard
            label="Balance"
            value={money(balance)}
            aside={wide && addFunds}
            figures={[
              { label: 'Held for calls in progress', value: money(held) },
              { label: 'Available', value: money(balance - held) },
            ]}
          />
          {!wide && addFunds}
          <PendingTransfers />
        </>
      )}
    </QueryState>
  );
}
