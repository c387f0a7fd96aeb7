import type { ReviewedApplication } from '@ppc/core/contract/adminApplications';
import { useState, type ReactNode } from 'react';
import { ChipGroup } from '@/components/common/ChipGroup';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatZone } from '@/lib/dates';
import { ApplicationCard } from './ApplicationCard';
import { DECISIONS } from './decisions';
import { ReasonSheet, type Explanation } from './ReasonSheet';

type Decision = ReviewedApplication['decision'];

const FILTERS = (Object.keys(DECISIONS) as Decision[]).map((value) => ({
  value,
  label: DECISIONS[value].label,
}));

export function ApplicationsScreen(): ReactNode {
  const { timeZone } = useWorkspace();
  const [decision, setDecision] = useState<Decision>('pending');
  const [explaining, setExplaining] = useState<Explanation | null>(null);
  const applications = usePagedQuery('listAdminApplications', { query: { decision } });

  return (
    <Screen title="Applications" subtitle={`${formatZone(timeZone)} time`} scroll={false}>
      <PagedList
        query={applications}
        grid
        header={
          <ChipGroup label="Decision" options={FILTERS} value={decision} onChange={setDecision} />
        }
        renderItem={(application) => (
          <ApplicationCard
            key={application.id}
            application={application}
            onExplain={(chosen) => setExplaining({ application, decision: chosen })}
          />
        )}
        empty={{
          icon: 'document-text-outline',
          title: decision === 'pending' ? 'No applications waiting' : 'No applications here',
          hint: 'Buyers and publishers apply after creating a login.',
        }}
      />
      {explaining && <ReasonSheet {...explaining} onClose={() => setExplaining(null)} />}
    </Screen>
  );
}
