import type { ReportQuery } from '@ppc/core/contract/adminReports';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DateInput } from '@/components/common/form/DateInput';
import { QueryState } from '@/components/common/QueryState';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { addDays, formatZone } from '@/lib/dates';
import { openUrl } from '@/lib/openUrl';
import { ReportTables } from './ReportTables';

const GROUPINGS = [
  { value: 'campaign' as const, label: 'By campaign' },
  { value: 'buyer' as const, label: 'By buyer' },
  { value: 'publisher' as const, label: 'By publisher' },
];

export function ReportsScreen(): ReactNode {
  const format = useFormat();
  const today = format.localDate(useNow(60_000));
  const [query, setQuery] = useState<ReportQuery>({
    from: addDays(today, -29),
    to: today,
    groupBy: 'campaign',
  });
  const report = useApiQuery('getReport', { query });
  const csv = useApiMutation('exportReport', {
    refreshes: [],
    onSuccess: ({ url }) => openUrl(url),
  });

  return (
    <Screen
      title="Reports"
      top={
        <UnderlineTabs
          tabs={GROUPINGS}
          value={query.groupBy}
          onChange={(groupBy) => setQuery({ ...query, groupBy })}
        />
      }
    >
      <Row>
        <Stack grow>
          <DateInput
            label="From"
            value={query.from}
            onChange={(from) => setQuery({ ...query, from })}
          />
        </Stack>
        <Stack grow>
          <DateInput label="To" value={query.to} onChange={(to) => setQuery({ ...query, to })} />
        </Stack>
      </Row>
      <Row between>
        <Text variant="caption" grow>
          Days are in {formatZone(format.timeZone)}. Money counts on the day it was posted.
        </Text>
        <Button
          small
          variant="outline"
          icon="download-outline"
          label="Export CSV"
          pending={csv.isPending}
          onPress={() => csv.mutate({ query })}
        />
      </Row>
      <QueryState query={report}>{(totals) => <ReportTables report={totals} />}</QueryState>
    </Screen>
  );
}
