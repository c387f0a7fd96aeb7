import type { CallFilter } from '@ppc/core/contract/calls';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCallGroups } from '@/hooks/useCallGroups';
import { useFormat } from '@/hooks/useFormat';
import { describeFilters, queryOf, type CallChoices } from '@/lib/calls/choices';
import { countOf } from '@/lib/format';
import { openUrl } from '@/lib/openUrl';

/** What the filter holds in all, which is also what its export adds up to. */
export function FeedTotals(props: { choices: CallChoices; filter: CallFilter }): ReactNode {
  const { choices, filter } = props;
  const { money } = useFormat();
  const { data } = useCallGroups(filter, 'campaign');
  const csv = useApiMutation('exportCalls', {
    refreshes: [],
    onSuccess: ({ url }) => openUrl(url),
  });

  const sumOf = (measure: 'calls' | 'charge'): number =>
    data?.groups.reduce((sum, group) => sum + group[measure], 0) ?? 0;
  const totals = data && ` · ${countOf(sumOf('calls'), 'call')} · ${money(sumOf('charge'))}`;
  return (
    <Row style={styles.line}>
      <Text grow variant="caption" testID="totals">
        {describeFilters(choices, data?.cutFrom)}
        {totals}
      </Text>
      <Button
        variant="link"
        icon="download-outline"
        label="Export"
        accessibilityLabel="Export CSV"
        pending={csv.isPending}
        disabled={sumOf('calls') === 0}
        onPress={() => csv.mutate({ query: queryOf(filter) })}
      />
    </Row>
  );
}

// The button's thumb-sized target already spaces the line from its neighbours.
const styles = StyleSheet.create({ line: { marginVertical: -12, marginRight: -12 } });
