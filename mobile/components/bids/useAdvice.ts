import type { OwnBid } from '@ppc/core/contract/bids';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { adviceFor, type Advice } from './advice';

export function useAdvice(bid: OwnBid): Advice {
  return adviceFor(bid, useFormat(), useNow(30_000));
}
