import type { Offer } from '@ppc/core/contract/adminOffers';
import { centsToDecimal } from '@ppc/core/rules/money';
import type { Context } from '../../context';
import type { Db, Trx } from '../../db/tables';
import type { Member } from '../../handler';
import { actorOf, recordActivity } from '../../platform/activity';
import { toE164 } from '../../platform/phoneNumbers';
import { invalid, notFound } from '../../refusal';
import { readCampaign } from '../adminCampaigns/read';
import { readOffer } from './read';

type OfferDraft = Omit<Offer, 'publisherName' | 'createdAt'>;

async function checkPublisher(trx: Db, id: string): Promise<void> {
  const { kind } = await trx
    .selectFrom('workspaces')
    .select('kind')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (kind !== 'publisher') throw invalid({ publisherWorkspaceId: 'Choose a publisher.' });
}

async function checkNumberIsFree(trx: Db, offerId: string, number: string): Promise<void> {
  const otherOffer = await trx
    .selectFrom('offers')
    .innerJoin('campaigns', 'campaigns.id', 'offers.campaignId')
    .select('campaigns.name')
    .where('trackingNumber', '=', number)
    .where('offers.status', '<>', 'archived')
    .where('offers.id', '<>', offerId)
    .executeTakeFirst();
  if (otherOffer) {
    throw invalid({ trackingNumber: `An offer on ${otherOffer.name} already has this number.` });
  }
  const destination = await trx
    .selectFrom('destinations')
    .select('id')
    .where('target', '=', number)
    .where('deletedAtMs', 'is', null)
    .executeTakeFirst();
  if (destination) {
    throw invalid({ trackingNumber: "This number is a buyer's destination, so calls would loop." });
  }
}

/** Adds or replaces an offer. The caller holds the lock on the books. */
export async function saveOffer(
  { settings, clock }: Context,
  trx: Trx,
  admin: Member,
  draft: OfferDraft,
): Promise<Offer> {
  const { id, campaignId, publisherWorkspaceId, payout, status } = draft;
  const campaign = await readCampaign(trx, campaignId);
  const trackingNumber = toE164(draft.trackingNumber, settings.defaultCountry);
  if (!trackingNumber) {
    throw invalid({ trackingNumber: 'Enter a phone number, such as +1 800 555 0142.' });
  }
  if (publisherWorkspaceId) await checkPublisher(trx, publisherWorkspaceId);
  if (status !== 'archived') {
    if (payout > campaign.minBid) {
      const most = centsToDecimal(campaign.minBid);
      throw invalid({ payout: `The payout can be at most the minimum bid, ${most}.` });
    }
    await checkNumberIsFree(trx, id, trackingNumber);
  }

  const terms = { publisherWorkspaceId, payoutCents: payout, trackingNumber, status };
  await trx
    .insertInto('offers')
    .values({ ...terms, id, campaignId, createdAtMs: clock.nowMs() })
    .onConflict((same) => same.column('id').doUpdateSet(terms))
    .execute();
  await recordActivity(trx, {
    ...actorOf(admin, clock),
    workspaceId: publisherWorkspaceId ?? admin.workspace.id,
    summary: `Set the offer ${trackingNumber} on ${campaign.name}: ${status}, payout ${centsToDecimal(payout)}`,
  });
  return readOffer(trx, id);
}
