import type { Person } from '@ppc/core/contract/adminAccess';
import { useState, type ReactNode } from 'react';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { PersonSheet } from './PersonSheet';

const COLUMNS: Column<Person>[] = [
  { title: 'Name', cell: ({ name }) => name },
  { title: 'Email', role: 'subtitle', cell: ({ email }) => email },
  {
    title: 'Workspaces',
    cell: ({ workspaces }) => workspaces.map(({ name }) => name).join(', ') || 'None',
  },
];

export function PeopleList({
  search,
  searchField,
}: {
  search: string;
  searchField: ReactNode;
}): ReactNode {
  const query = usePagedQuery('listPeople', { query: { search } }, { keepPrevious: true });
  const [chosen, setChosen] = useState<Person>();
  return (
    <>
      <DataTable
        query={query}
        columns={COLUMNS}
        onRowPress={setChosen}
        header={searchField}
        empty={{
          icon: 'person-outline',
          title: 'Nobody matches',
          hint: 'Try another name or address.',
        }}
      />
      {chosen && <PersonSheet person={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
