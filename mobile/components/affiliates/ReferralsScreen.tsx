import type { Referral } from '@ppc/core/contract/affiliates';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { CopyableText } from '@/components/common/CopyableText';
import { DataTable } from '@/components/common/DataTable';
import { Pill } from '@/components/common/Pill';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import type { Column } from '@/components/common/TableRow';
import { Text } from '@/components/common/Text';
import { WORKSPACE_STATUS_PILLS } from '@/constants/accountLabels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatRate } from './formatRate';

export function ReferralsScreen(): ReactNode {
  const referrals = usePagedQuery('listReferrals', {});
  const { date } = useFormat();
  const columns: Column<Referral>[] = [
    { title: 'Buyer', flex: 2, cell: (referral) => referral.workspaceName },
    { title: 'Applied', role: 'subtitle', cell: (referral) => date(referral.createdAt) },
    {
      title: 'Status',
      role: 'badge',
      cell: (referral) => <Pill {...WORKSPACE_STATUS_PILLS[referral.workspaceStatus]} />,
    },
  ];
  return (
    <Screen title="Referrals" scroll={false}>
      <DataTable
        query={referrals}
        columns={columns}
        header={<CodeCard />}
        empty={{
          icon: 'share-social-outline',
          title: 'No referrals yet',
          hint: 'Give your code to a business that buys calls.',
        }}
      />
    </Screen>
  );
}

function CodeCard(): ReactNode {
  const referralCode = useApiQuery('getReferralCode', {});
  return (
    <QueryState query={referralCode}>
      {({ code, rate }) => (
        <Card title="Share your code">
          <Text>
            {`A business enters it when it applies. You then earn ${formatRate(rate)} of what it spends on calls each month.`}
          </Text>
          <CopyableText label="Referral code" value={code} />
        </Card>
      )}
    </QueryState>
  );
}
