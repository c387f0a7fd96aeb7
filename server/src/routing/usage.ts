import { CLEAN_STREAK, type Streak } from '@ppc/core/rules/streaks';
import type { Db } from '../db/tables';
import type { Hold } from '../ledger/journal';
import { emptyWallet, WALLET_COLUMNS, type Wallet } from '../ledger/wallets';
import { getOrAdd } from '../platform/maps';

export interface BidDay {
  chargedCalls: number;
  spendCents: number;
  inFlight: number;
}

interface LinesInUse {
  total: number;
  byCampaign: Map<string, number>;
}

const emptyDay = (): BidDay => ({ chargedCalls: 0, spendCents: 0, inFlight: 0 });
const noLines = (): LinesInUse => ({ total: 0, byCampaign: new Map() });
const noDays = (): Map<string, BidDay> => new Map();

/** What calls have used up: money, cap slots, lines and goodwill. Routing changes it in place. */
export class Usage {
  readonly wallets = new Map<string, Wallet>();
  readonly streaks = new Map<string, Streak>();
  private readonly days = new Map<string, Map<string, BidDay>>();
  private readonly lines = new Map<string, LinesInUse>();

  /** Charges are known from this day on. */
  constructor(readonly firstDay: string) {}

  wallet(workspaceId: string): Wallet {
    return getOrAdd(this.wallets, workspaceId, emptyWallet);
  }

  streak(bidId: string): Streak {
    return this.streaks.get(bidId) ?? CLEAN_STREAK;
  }

  bidDay(bidId: string, day: string): BidDay {
    return getOrAdd(getOrAdd(this.days, day, noDays), bidId, emptyDay);
  }

  linesInUse(destinationId: string): LinesInUse {
    return getOrAdd(this.lines, destinationId, noLines);
  }

  /** Calls routed on any day, since one may run past midnight. */
  inFlight(bidId: string): number {
    return [...this.days.values()].reduce((sum, day) => sum + (day.get(bidId)?.inFlight ?? 0), 0);
  }

  /** Takes a cap slot and a line for each call, or with a negative count gives them back. */
  occupy(
    hold: Pick<Hold, 'bidId' | 'capDay' | 'destinationId' | 'campaignId'>,
    calls: number,
  ): void {
    this.bidDay(hold.bidId, hold.capDay).inFlight += calls;
    const lines = this.linesInUse(hold.destinationId);
    lines.total += calls;
    lines.byCampaign.set(hold.campaignId, (lines.byCampaign.get(hold.campaignId) ?? 0) + calls);
  }
}

export async function readCharges(
  db: Db,
  usage: Usage,
  operator: '=' | '>=',
  day: string,
): Promise<void> {
  const rows = await db.selectFrom('bidDays').selectAll().where('day', operator, day).execute();
  for (const { bidId, day, ...charges } of rows) Object.assign(usage.bidDay(bidId, day), charges);
}

export async function readUsage(db: Db, firstDay: string): Promise<Usage> {
  const usage = new Usage(firstDay);
  await readCharges(db, usage, '>=', firstDay);
  for (const wallet of await db.selectFrom('wallets').select(WALLET_COLUMNS).execute()) {
    usage.wallets.set(wallet.workspaceId, wallet);
  }
  for (const { bidId, ...streak } of await db.selectFrom('bidStreaks').selectAll().execute()) {
    usage.streaks.set(bidId, streak);
  }
  const place = ['bidId', 'capDay', 'destinationId', 'campaignId'] as const;
  const held = await db
    .selectFrom('holds')
    .select(place)
    .select((eb) => eb.fn.countAll<number>().as('calls'))
    .groupBy(place)
    .execute();
  for (const holds of held) usage.occupy(holds, holds.calls);
  return usage;
}
