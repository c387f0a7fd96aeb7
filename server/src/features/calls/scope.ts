import { UNKNOWN_REGION, type CallFilter } from '@ppc/core/contract/calls';
import { searchDigits, WHOLE_NUMBER_DIGITS } from '@ppc/core/rules/callSearch';
import type { CountryCode } from 'libphonenumber-js';
import type { Context } from '../../context';
import { containing } from '../../db/paging';
import type { Db } from '../../db/tables';
import { addDays, dayRange, localTime } from '../../platform/localTime';
import { toE164 } from '../../platform/phoneNumbers';
import { invalid } from '../../refusal';
import { callsOf, WAS_ANSWERED, type Buyer, type CallQuery } from './read';

const SCAN_DAYS = 31;
const FIRST_DAY = '1970-01-01';
const LAST_DAY = '2999-12-31';

/** A filter, worked out for one buyer. The list, its totals and its export all read through it. */
export interface Scope extends Omit<CallFilter, 'from' | 'to' | 'search'> {
  buyer: Buyer;
  fromMs: number;
  toMs: number;
  callerNumber?: string;
  callerDigits?: string;
  /** The first day covered, where a scan had to leave earlier ones out. */
  cutFrom: string | null;
}

function readSearch(typed: string, country: CountryCode): Partial<Scope> {
  const callerDigits = searchDigits(typed);
  // The start of a number can look like a whole shorter one.
  const mayBeWhole = callerDigits.length >= WHOLE_NUMBER_DIGITS;
  const callerNumber = mayBeWhole ? toE164(typed, country) : null;
  return callerNumber ? { callerNumber } : { callerDigits };
}

export function scopeOf(
  { clock, settings }: Context,
  buyer: Buyer,
  { from = FIRST_DAY, to = LAST_DAY, search, ...filter }: CallFilter,
  groupsByScan = false,
): Scope {
  if (from > to) throw invalid({ to: 'The last day comes before the first.' });
  const caller = search ? readSearch(search, settings.defaultCountry) : {};
  const needsScan = groupsByScan || caller.callerDigits || filter.destinationId || filter.region;

  const today = localTime(clock.nowMs(), buyer.timeZone).day;
  const earliest = addDays(to < today ? to : today, 1 - SCAN_DAYS);
  const cutFrom = needsScan && !caller.callerNumber && from < earliest ? earliest : null;
  return { ...filter, ...caller, ...dayRange(cutFrom ?? from, to, buyer.timeZone), buyer, cutFrom };
}

export function callsIn(db: Db, scope: Scope): CallQuery {
  const { campaignId, destinationId, qualified, region, callerNumber, callerDigits } = scope;
  let calls = callsOf(db, scope.buyer)
    .where('calls.startedAtMs', '>=', scope.fromMs)
    .where('calls.startedAtMs', '<', scope.toMs);
  if (campaignId) calls = calls.where('calls.campaignId', '=', campaignId);
  if (destinationId) calls = calls.where('calls.destinationId', '=', destinationId);
  if (qualified !== undefined) calls = calls.where('calls.qualified', '=', qualified);
  if (region === UNKNOWN_REGION) calls = calls.where('calls.callerRegion', 'is', null);
  else if (region) calls = calls.where('calls.callerRegion', '=', region.toUpperCase());
  if (callerNumber) calls = calls.where('calls.callerNumber', '=', callerNumber);
  if (callerDigits) calls = calls.where('calls.callerNumber', 'like', containing(callerDigits));
  return (callerNumber ?? callerDigits) === undefined ? calls : calls.where(WAS_ANSWERED);
}
