import type { OwnBid } from '@ppc/core/contract/bids';
import type { ListedCampaign } from '@ppc/core/contract/campaigns';
import { testId } from './people';

export const autoInsurance: ListedCampaign = {
  id: testId(1),
  name: 'Auto Insurance',
  vertical: 'Insurance',
  status: 'active',
  minBid: 2000,
  bufferSec: 90,
  maxBufferSec: 180,
  geo: ['US-TX', 'US-FL'],
  record: false,
  callsPerDay: 310,
  createdAt: 0,
};

export function ownBid(changes: Partial<OwnBid> = {}): OwnBid {
  return {
    id: testId(2),
    campaignId: autoInsurance.id,
    workspaceId: testId(3),
    campaign: autoInsurance,
    amount: 3500,
    bufferSecOverride: null,
    dailyCap: 40,
    geo: [],
    destinationIds: [],
    status: 'active',
    blocker: null,
    version: 4,
    callsToday: 19,
    spentToday: 66_500,
    callsInFlight: 0,
    placeInLine: 2,
    capResetsAt: 0,
    pausedAt: null,
    missedInARow: 0,
    lastInLine: null,
    createdAt: 0,
    ...changes,
  };
}
