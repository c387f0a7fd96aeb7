import type { ReactNode } from 'react';
import { HeroCard } from '@/components/common/HeroCard';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { formatCount, formatDuration } from '@/lib/format';
import { Warnings } from './Warnings';

/** Dashes hold the card's place while it loads. The feed's poll keeps it current. */
export function TodayAtAGlance(): ReactNode {
  const { data: today } = useApiQuery('getCallSummary', {});
  const { money } = useFormat();
  const hasWallet = useCan('wallet.read');
  const online = useOnline();
  if (!today && !online) return null;

  const show = (format: (value: number) => string, value?: number | null): string =>
    typeof value === 'number' ? format(value) : '–';
  return (
    <>
      <HeroCard
        label="Spent today"
        value={show(money, today?.spend)}
        side={hasWallet ? { label: 'Balance', value: show(money, today?.balance) } : undefined}
        figures={[
          { label: 'Calls', value: show(formatCount, today?.calls) },
          { label: 'Qualified', value: show(formatCount, today?.qualified) },
          { label: 'Live now', value: show(formatCount, today?.liveNow) },
          { label: 'Avg talk', value: show(formatDuration, today?.averageTalkSec) },
        ]}
      />
      {today && <Warnings summary={today} />}
    </>
  );
}
