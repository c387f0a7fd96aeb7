import type { ReactNode } from 'react';
import { useReportAge } from '@/hooks/useDataAges';
import { useOnline } from '@/hooks/useOnline';
import { isPassing, messageOf } from '@/lib/apiError';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { NoConnection } from './NoConnection';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    dataUpdatedAt: number;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Draws loading, failure and offline, and leaves the data to its children. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactNode {
  const { data, error, dataUpdatedAt, refetch } = query;
  const online = useOnline();
  const standsForScreen = useReportAge(data === undefined ? null : dataUpdatedAt, online);
  const retry = { label: 'Retry', onPress: () => void refetch() };

  // Old data may outlive a hiccup, but not a refusal: the thing is gone, or no longer ours.
  if (data !== undefined && (!error || isPassing(error))) {
    return (
      <>
        {error && online && (
          <Banner
            tone="amber"
            icon="alert-circle-outline"
            title="Couldn't refresh"
            message={messageOf(error)}
            action={retry}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (!online) {
    if (standsForScreen) return <NoConnection />;
    return (
      <Text variant="caption" align="center">
        This part is not available offline.
      </Text>
    );
  }
  if (!error) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      hint={messageOf(error)}
      action={retry}
    />
  );
}
