/** The pills of campaigns and of offers. */
export const STATUSES = {
  draft: { label: 'Draft', tone: 'blue' },
  active: { label: 'Active', tone: 'green' },
  paused: { label: 'Paused', tone: 'amber' },
  archived: { label: 'Archived', tone: 'grey' },
} as const;

type Status = keyof typeof STATUSES;

export function statusOptions<Chosen extends Status>(
  statuses: readonly Chosen[],
): { value: Chosen; label: string }[] {
  return statuses.map((value) => ({ value, label: STATUSES[value].label }));
}
