import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { FadeIn } from '@/components/atoms';
import { EmptyState, ErrorState, OfflineBanner } from '@/components/molecules';

/** The part of a query or infinite query result that decides what a screen shows. */
export type QueryState<TData> = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'error' | 'isFetching'
> & {
  data: TData | undefined;
  refetch: () => Promise<unknown>;
};

type Props<TData> = {
  children: (data: TData) => ReactNode;
  /** Replaces the generic text of the error state. */
  errorMessage?: string;
  query: QueryState<TData>;
  skeleton: ReactElement;
};

/** Renders a query's skeleton, its error with Retry, or its data, under "Last updated" when that may be stale. */
export function QueryContent<TData>({
  children,
  errorMessage,
  query,
  skeleton,
}: Props<TData>): ReactElement {
  if (query.data === undefined || isNotFound(query.error)) {
    return (
      <QueryPlaceholder
        errorMessage={errorMessage}
        query={query}
        skeleton={skeleton}
      />
    );
  }

  return (
    <FadeIn style={styles.content}>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </FadeIn>
  );
}

/** What stands in for a query that has no data yet. */
export function QueryPlaceholder({
  errorMessage,
  query,
  skeleton,
}: Omit<Props<unknown>, 'children'>): ReactElement {
  const isOnline = useIsOnline();

  if (isNotFound(query.error)) {
    return (
      <EmptyState
        icon={SearchX}
        message="It was removed, or you no longer have access to it."
        title="No longer available"
        tone="muted"
      />
    );
  }
  return query.error || !isOnline ? (
    <ErrorState
      busy={query.isFetching}
      message={errorMessage}
      offline={!isOnline}
      onRetry={query.refetch}
    />
  ) : (
    skeleton
  );
}

/** Shows "Last updated" while the phone is offline or the latest refresh failed. */
export function StaleDataBanner({
  query,
}: Pick<Props<unknown>, 'query'>): null | ReactElement {
  const isOnline = useIsOnline();

  return query.data !== undefined && (query.error || !isOnline) ? (
    <OfflineBanner
      offline={!isOnline}
      onRetry={query.refetch}
      updatedAtMs={query.dataUpdatedAt}
    />
  ) : null;
}

function isNotFound(error: Error | null): boolean {
  return error !== null && 'status' in error && error.status === 404;
}

function subscribeToConnectivity(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () =>
    onlineManager.isOnline(),
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
