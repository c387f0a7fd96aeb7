import { DAY_MS, QUARTER_HOUR_MS } from '../platform/localTime';
import { LAST_TALK_STEP_SEC, TALK_STEP_SEC } from './rollups';
import { SPANS_MS } from './totals';

const IN_FLIGHT = `('ringing', 'live')`;

/** The keys under which a table of totals differs from the sum of the rows that it stands for. */
function differences(table: string, keys: string, measures: string, rows: string): string {
  const names = measures.split(/,\s*/);
  return `
    select concat_ws(' ', ${keys}) from (
      select ${keys}, ${names.map((name) => `-${name} as ${name}`).join(', ')} from ${table}
      union all ${rows}
    ) as both_sides group by ${keys} having ${names.map((name) => `sum(${name}) <> 0`).join(' or ')}`;
}

const spans = `unnest(array[${SPANS_MS.join(', ')}]::bigint[]) as span`;
const postings = `
  (select e.*, c.campaign_id, c.publisher_workspace_id,
     case type when 'charge' then -amount_cents else 0 end as charged,
     case type when 'credit' then amount_cents else 0 end as credited,
     -sign(amount_cents)::integer * coalesce(c.payout_cents, 0) as payout,
     -sign(amount_cents)::integer * coalesce(c.partner_margin_cents, 0) as margin
   from wallet_entries e left join calls c on c.id = e.call_id
   where type in ('charge', 'credit')) as postings`;

const missing = (table: string, column: string): string =>
  `(c.${column} is not null and not exists (select from ${table} where id = c.${column}))`;

/** Each query lists what is wrong, so it finds nothing in whole books. */
export const AUDIT_CHECKS: Record<string, string> = {
  'An entry does not follow from the one before it': `
    select id from (
      select id, seq, balance_after_cents, row_number() over wallet as place,
        sum(amount_cents) over wallet as running_cents
      from wallet_entries window wallet as (partition by workspace_id order by seq)
    ) as entries where seq <> place or balance_after_cents <> running_cents or running_cents < 0`,

  'A wallet differs from its entries and holds': differences(
    'wallets',
    'workspace_id',
    'balance_cents, entry_count, held_cents',
    `select workspace_id, amount_cents, 1, 0 from wallet_entries
     union all select workspace_id, 0, 0, amount_cents from holds`,
  ),

  'A hold does not match a call in flight': `
    select coalesce(c.id, h.call_id)
    from (select * from calls where state in ${IN_FLIGHT}) c full join holds h on h.call_id = c.id
    where (c.buyer_workspace_id, c.campaign_id, c.bid_id, c.destination_id, c.cap_day, c.price_cents)
      is distinct from
      (h.workspace_id, h.campaign_id, h.bid_id, h.destination_id, h.cap_day, h.amount_cents)`,

  'A call and its charge in the wallet differ': `
    select coalesce(c.id, e.call_id, e.id)
    from (select * from calls where charge_cents > 0) c
    full join (select * from wallet_entries where type = 'charge') e on e.call_id = c.id
    where (c.buyer_workspace_id, c.charge_cents) is distinct from (e.workspace_id, -e.amount_cents)`,

  "A call's credit is not its charge": `
    select e.id from wallet_entries e left join calls c on c.id = e.call_id
    where e.type = 'credit' and e.call_id is not null
      and (c.buyer_workspace_id, c.charge_cents) is distinct from (e.workspace_id, e.amount_cents)`,

  'A call is not settled by its own terms': `
    select id from calls
    where qualified <> (state = 'completed' and duration_sec >= buffer_sec)
      or (bid_id is not null and payout_cents > price_cents)`,

  'A bid was charged past its cap': `
    select concat_ws(' ', bid_id, cap_day) from calls
    where charge_cents > 0 or state in ${IN_FLIGHT}
    group by bid_id, cap_day having count(*) > max(daily_cap)`,

  'A call names something that does not exist': `
    select id from calls c
    where ${missing('workspaces', 'buyer_workspace_id')} or ${missing('campaigns', 'campaign_id')}
      or ${missing('offers', 'offer_id')} or ${missing('bids', 'bid_id')}
      or ${missing('destinations', 'destination_id')}`,

  "A bid's count for a day differs from its calls": differences(
    'bid_days',
    'bid_id, day',
    'charged_calls, spend_cents',
    'select bid_id, cap_day, 1, charge_cents from calls where charge_cents > 0',
  ),

  'A total differs from its calls and entries': differences(
    'call_totals',
    'span_ms, bucket_ms, buyer_workspace_id, campaign_id, publisher_workspace_id',
    `calls, answered, qualified, unsold, retried, talk_sec, qualified_talk_sec, spend_cents,
     revenue_cents, credit_cents, payout_cents, partner_margin_cents`,
    `select span, started_at_ms / span * span, buyer_workspace_id, campaign_id, publisher_workspace_id,
       1, (state = 'completed')::integer, qualified::integer, (bid_id is null)::integer,
       (ordinal > 1)::integer, duration_sec, duration_sec * qualified::integer, charge_cents, 0, 0, 0, 0
     from calls, ${spans} where campaign_id is not null and state not in ${IN_FLIGHT}
     union all
     select span, created_at_ms / span * span, workspace_id, campaign_id, publisher_workspace_id,
       0, 0, 0, 0, 0, 0, 0, 0, charged, credited, payout, margin
     from ${postings}, ${spans}`,
  ),

  "The marketplace's total differs from its buyers'": differences(
    'market_totals',
    'bucket_ms',
    'calls, qualified, unsold, revenue_cents',
    `select bucket_ms, calls, qualified, unsold, revenue_cents from call_totals
     where span_ms = ${QUARTER_HOUR_MS}`,
  ),

  'A monthly statement differs from its entries': differences(
    'statement_lines',
    'workspace_id, period, campaign_id',
    'charged_calls, charge_cents, credit_cents, partner_margin_cents',
    `select workspace_id, period, campaign_id, (type = 'charge')::integer, charged, credited, margin
     from ${postings}`,
  ),

  "A campaign's talk times differ from its calls": differences(
    'talk_times',
    'campaign_id, day_ms, from_sec',
    'calls',
    `select campaign_id, started_at_ms / ${DAY_MS} * ${DAY_MS},
       least(duration_sec / ${TALK_STEP_SEC} * ${TALK_STEP_SEC}, ${LAST_TALK_STEP_SEC}), 1
     from calls where state = 'completed'`,
  ),
};
