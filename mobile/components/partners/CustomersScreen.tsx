import type { Customer } from '@ppc/core/contract/partners';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DataTable } from '@/components/common/DataTable';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import type { Column } from '@/components/common/TableRow';
import { WORKSPACE_STATUS_PILLS } from '@/constants/accountLabels';
import { useCan } from '@/hooks/useCan';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { BrandSheet } from './BrandSheet';
import { InviteOwnerSheet } from './InviteOwnerSheet';
import { NewCustomerSheet } from './NewCustomerSheet';

export function CustomersScreen(): ReactNode {
  const customers = usePagedQuery('listCustomers', {});
  const [sheet, setSheet] = useState<'customer' | 'brand' | null>(null);
  const [inviting, setInviting] = useState<Customer | null>(null);
  const canManage = useCan('customers.manage');

  const columns: Column<Customer>[] = [
    { title: 'Customer', flex: 2, cell: (customer) => customer.name },
    { title: 'Owner', role: 'subtitle', flex: 2.5, cell: describeOwner },
    {
      title: 'Status',
      role: 'badge',
      cell: (customer) => <Pill {...WORKSPACE_STATUS_PILLS[customer.status]} />,
    },
    {
      title: 'Invitation',
      role: 'actions',
      cell: (customer) =>
        !customer.ownerJoined && (
          <Button
            small
            variant="quiet"
            label="Invite again"
            accessibilityLabel={`Invite again for ${customer.name}`}
            onPress={() => setInviting(customer)}
          />
        ),
    },
  ];
  const actions = (
    <Row wrap>
      <Button
        small
        icon="add"
        label="New customer"
        disabled={!canManage}
        onPress={() => setSheet('customer')}
      />
      <Button
        small
        variant="outline"
        label="Your brand"
        disabled={!canManage}
        onPress={() => setSheet('brand')}
      />
    </Row>
  );
  return (
    <Screen title="Customers" scroll={false}>
      <DataTable
        query={customers}
        columns={columns}
        header={actions}
        empty={{
          icon: 'business-outline',
          title: 'No customers yet',
          hint: 'Create one, and its owner is invited to buy calls under your brand.',
        }}
      />
      {sheet === 'customer' && <NewCustomerSheet onClose={() => setSheet(null)} />}
      {sheet === 'brand' && <BrandSheet onClose={() => setSheet(null)} />}
      {inviting && <InviteOwnerSheet customer={inviting} onClose={() => setInviting(null)} />}
    </Screen>
  );
}

function describeOwner({ ownerEmail, ownerJoined }: Customer): string {
  if (!ownerEmail) return 'No owner invited';
  return ownerJoined ? ownerEmail : `${ownerEmail} (invited)`;
}
