import type { ReactNode } from 'react';
import { Meter } from '@/components/common/Meter';

export function BufferMeter(props: { talkSec: number; bufferSec: number }): ReactNode {
  const { talkSec, bufferSec } = props;
  const tone = talkSec < bufferSec ? 'blue' : 'green';
  return <Meter label="Progress to the buffer" tone={tone} value={talkSec} max={bufferSec} />;
}
