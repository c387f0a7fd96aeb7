import { GROUPINGS, type CallFilter } from '@ppc/core/contract/calls';
import { z } from 'zod';
import { addDays, formatLocalDate } from '@/lib/dates';

export const PERIODS = [
  { value: 'all', label: 'All dates' },
  { value: 'today', label: 'Today' },
  { value: 'yesterday', label: 'Yesterday' },
  { value: 'week', label: 'Last 7 days' },
  { value: 'month', label: 'Last 30 days' },
  { value: 'range', label: 'Date range' },
] as const;

export const OUTCOMES = [
  { value: 'all', label: 'All calls' },
  { value: 'qualified', label: 'Qualified' },
  { value: 'unqualified', label: 'Not qualified' },
] as const;

/** What the reader chose for the feed. A preset is kept by name, so it follows the calendar. */
export const choicesSchema = z.object({
  period: z.literal(PERIODS.map(({ value }) => value)),
  range: z.object({ from: z.string(), to: z.string() }).nullable(),
  campaign: z.object({ id: z.string(), name: z.string() }).nullable(),
  outcome: z.literal(OUTCOMES.map(({ value }) => value)),
  grouping: z.enum(['none', ...GROUPINGS]),
});
export type CallChoices = z.output<typeof choicesSchema>;

export const NO_FILTERS = { period: 'all', range: null, campaign: null, outcome: 'all' } as const;
export const DEFAULT_CHOICES: CallChoices = { ...NO_FILTERS, grouping: 'hour' };

function datesOf({ period, range }: CallChoices, today: string): CallFilter {
  switch (period) {
    case 'all':
      return {};
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addDays(today, -1), to: addDays(today, -1) };
    case 'week':
      return { from: addDays(today, -6), to: today };
    case 'month':
      return { from: addDays(today, -29), to: today };
    case 'range':
      return range ?? {};
  }
}

export function filterOf(choices: CallChoices, search: string, today: string): CallFilter {
  return {
    ...datesOf(choices, today),
    campaignId: choices.campaign?.id,
    qualified: choices.outcome === 'all' ? undefined : choices.outcome === 'qualified',
    search: /\d/.test(search) ? search.trim() : undefined,
  };
}

/** The filter as a request carries it. */
export function queryOf(
  filter: CallFilter,
): Omit<CallFilter, 'qualified'> & { qualified?: string } {
  return { ...filter, qualified: filter.qualified?.toString() };
}

export function countFilters({ period, campaign, outcome }: CallChoices): number {
  return [period !== 'all', campaign, outcome !== 'all'].filter(Boolean).length;
}

/** Such as "Last 7 days · Auto Insurance · Qualified". */
export function describeFilters(choices: CallChoices, cutFrom?: string | null): string {
  const { period, range, campaign, outcome } = choices;
  const chosen =
    period === 'range' && range
      ? `${formatLocalDate(range.from)} – ${formatLocalDate(range.to)}`
      : PERIODS.find(({ value }) => value === period)?.label;
  const dates = cutFrom ? `31 days from ${formatLocalDate(cutFrom)}` : chosen;
  const result = outcome !== 'all' && OUTCOMES.find(({ value }) => value === outcome)?.label;
  return [dates, campaign?.name, result].filter(Boolean).join(' · ');
}
