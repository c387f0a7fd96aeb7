import type { OwnBid } from '@ppc/core/contract/bids';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const STANDING_POLL_MS = 5000;

/** The workspace's bids, or its one bid on a campaign, kept up with the calls coming in. */
export function useBids(campaignId?: string): PagedQuery<'listBids'> {
  return usePagedQuery('listBids', { query: { campaignId } }, { pollMs: STANDING_POLL_MS });
}

export function useBidPause(bid: OwnBid): {
  paused: boolean;
  pending: boolean;
  toggle: () => void;
} {
  const { mutate, isPending, variables } = useApiMutation('setBidStatus');
  const paused = bid.status === 'paused';
  return {
    paused,
    // A list hands this hook's row to another bid as it scrolls.
    pending: isPending && variables.params.id === bid.id,
    toggle: () =>
      mutate({ params: { id: bid.id }, body: { status: paused ? 'active' : 'paused' } }),
  };
}
