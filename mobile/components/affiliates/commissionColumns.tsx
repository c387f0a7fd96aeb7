import type { Commission, CommissionStatus } from '@ppc/core/contract/affiliates';
import { Pill } from '@/components/common/Pill';
import type { Column } from '@/components/common/TableRow';
import type { Tone } from '@/constants/theme';
import type { useFormat } from '@/hooks/useFormat';
import { formatMonth } from '@/lib/dates';
import { formatRate } from './formatRate';

const STATUSES: Record<CommissionStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'amber' },
  approved: { label: 'Approved', tone: 'blue' },
  paid: { label: 'Paid', tone: 'green' },
};

export const NO_COMMISSIONS = {
  icon: 'trending-up-outline',
  title: 'No commissions yet',
  hint: "A referred buyer's month earns one a week after it ends, once its disputes are decided.",
} as const;

export function commissionColumns({ money }: ReturnType<typeof useFormat>): Column<Commission>[] {
  return [
    { title: 'Buyer', flex: 1.5, cell: (commission) => commission.workspaceName },
    { title: 'Month', role: 'subtitle', flex: 1.2, cell: ({ period }) => formatMonth(period) },
    { title: 'Status', role: 'badge', cell: ({ status }) => <Pill {...STATUSES[status]} /> },
    {
      title: 'Worked out as',
      right: true,
      flex: 1.5,
      cell: ({ rate, base }) => `${formatRate(rate)} of ${money(base)}`,
    },
    { title: 'Commission', right: true, cell: (commission) => money(commission.amount) },
  ];
}
