import type { Call } from '@ppc/core/contract/calls';
import type { ReactNode } from 'react';
import { useServerNow } from '@/hooks/useServerNow';
import { talkSecOf } from '@/lib/calls/outcome';

interface Props {
  call: Call;
  children: (talkSec: number) => ReactNode;
}

/** Gives a call's talk time. Only a live call keeps a timer. */
export function Ticking(props: Props): ReactNode {
  return props.call.state === 'live' ? <Live {...props} /> : props.children(props.call.durationSec);
}

function Live({ call, children }: Props): ReactNode {
  return children(talkSecOf(call, useServerNow(1000)));
}
