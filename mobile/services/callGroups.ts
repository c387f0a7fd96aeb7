import type { CallFilter, CallGroup, Grouping } from '@ppc/core/contract/calls';
import { api } from '@/lib/api';
import { queryOf } from '@/lib/calls/choices';

export interface CallGroups {
  groups: CallGroup[];
  cutFrom: string | null;
}

export async function fetchGroups(filter: CallFilter, groupBy: Grouping): Promise<CallGroups> {
  const query = { ...queryOf(filter), groupBy, limit: 200 };
  let page = await api('listCallGroups', { query });
  const groups = [...page.items];
  while (page.nextCursor) {
    page = await api('listCallGroups', { query: { ...query, cursor: page.nextCursor } });
    groups.push(...page.items);
  }
  return { groups, cutFrom: page.cutFrom };
}
