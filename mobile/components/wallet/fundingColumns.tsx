import type { Funding, FundingStatus } from '@ppc/core/contract/wallet';
import type { Tone } from '@/constants/theme';
import type { useFormat } from '@/hooks/useFormat';
import { Pill } from '@/components/common/Pill';
import type { Column } from '@/components/common/TableRow';

const STATUSES: Record<FundingStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'amber' },
  confirmed: { label: 'Confirmed', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
};

/** What buyers and admins both see of a funding. */
export function fundingColumns({
  money,
  dayAndTime,
}: ReturnType<typeof useFormat>): Column<Omit<Funding, 'instructions'>>[] {
  return [
    {
      title: 'Amount',
      cell: ({ amount, received }) =>
        received && received !== amount ? `${money(received)} of ${money(amount)}` : money(amount),
    },
    { title: 'Reference', cell: (funding) => funding.reference },
    { title: 'Requested', role: 'subtitle', cell: (funding) => dayAndTime(funding.createdAt) },
    { title: 'Status', role: 'badge', cell: (funding) => <Pill {...STATUSES[funding.status]} /> },
  ];
}
