import type { OwnBid } from '@ppc/core/contract/bids';
import type { Campaign } from '@ppc/core/contract/campaigns';
import { bidProblems } from '@ppc/core/rules/bids';
import { useState } from 'react';
import { api } from '@/lib/api';
import { messageOf } from '@/lib/apiError';
import { mergeEdits, riskQuestion, valuesOf, type BidValues } from '@/lib/bidForm';
import { confirm } from '@/lib/feedback';
import { refresh } from '@/lib/queryClient';
import { useApiForm, useFormValues, type ApiForm } from './useApiForm';
import { useFormat } from './useFormat';

interface BidForm {
  form: ApiForm<BidValues>;
  values: BidValues;
  /** Someone else's save, which refused this one. Saving again replaces it. */
  newer: OwnBid | null;
  takeNewer: () => void;
}

export function useBidForm(campaign: Campaign, bid: OwnBid | null, onSaved: () => void): BidForm {
  const { money } = useFormat();
  // Polling must not move the version under the editor, or a stale save would go through.
  const [opened] = useState(bid);
  const [newer, setNewer] = useState<OwnBid | null>(null);
  const saved = newer ?? opened;

  const form: ApiForm<BidValues> = useApiForm('saveBid', {
    params: { id: campaign.id },
    defaults: valuesOf(opened, campaign),
    toBody: (typed) => ({ ...typed, version: saved?.version ?? 0 }),
    check: (body) => bidProblems(body, campaign, money),
    confirm(body) {
      const question = riskQuestion(saved, body, campaign, money);
      return !question || confirm(question);
    },
    success: opened ? 'Bid saved' : 'Bid placed',
    onSaved: () => refresh(['listBids']).then(onSaved),
    onRefused: (error) => error.status === 409 && showNewer(),
  });
  const values = useFormValues(form);

  async function showNewer(): Promise<void> {
    try {
      const { items } = await api('listBids', { query: { campaignId: campaign.id } });
      const latest = items[0] ?? null;
      const theirs = valuesOf(latest, campaign);
      const merged = mergeEdits(valuesOf(saved, campaign), values, theirs);
      form.reset(theirs);
      for (const field of Object.keys(merged) as (keyof BidValues)[])
        form.setValue(field, merged[field]);
      setNewer(latest);
    } catch (error) {
      form.fail(messageOf(error));
    }
  }

  return { form, values, newer, takeNewer: () => form.reset(valuesOf(newer, campaign)) };
}
