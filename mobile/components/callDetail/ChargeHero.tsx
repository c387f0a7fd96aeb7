import type { Call } from '@ppc/core/contract/calls';
import type { ReactNode } from 'react';
import { OutcomePill } from '@/components/calls/OutcomePill';
import { HeroCard } from '@/components/common/HeroCard';
import { Meter } from '@/components/common/Meter';
import { useFormat } from '@/hooks/useFormat';
import { useServerNow } from '@/hooks/useServerNow';
import { explainCharge, isInFlight, progressText, talkSecOf } from '@/lib/calls/outcome';
import { formatDuration } from '@/lib/format';

export function ChargeHero({ call }: { call: Call }): ReactNode {
  const { money } = useFormat();
  const common = { aside: <OutcomePill call={call} />, note: explainCharge(call, money) };
  if (isInFlight(call)) return <LiveHero call={call} {...common} />;
  const label = call.dispute?.status === 'accepted' ? 'Charged, then credited' : 'Charged';
  return <HeroCard {...common} label={label} value={money(call.charge)} />;
}

function LiveHero({ call, ...hero }: { call: Call; aside: ReactNode; note: string }): ReactNode {
  const talkSec = talkSecOf(call, useServerNow(1000));
  const label = call.state === 'live' ? progressText(talkSec, call.bufferSec) : 'Not answered yet';
  return (
    <HeroCard {...hero} label={label} value={formatDuration(talkSec)}>
      <Meter label="Progress to the buffer" tone="accent" value={talkSec} max={call.bufferSec} />
    </HeroCard>
  );
}
