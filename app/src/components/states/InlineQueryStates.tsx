import type { ReactNode } from 'react';
import type { QueryState } from '../../api/queryState';
import { ErrorBanner } from './ErrorBanner';
import { LoadingState } from './LoadingState';
import { Skeleton } from './Skeleton';

interface InlineQueryStatesProps<Data> {
  query: QueryState<Data>;
  skeletonHeight?: number;
  children: (data: Data) => ReactNode;
}

/** The states of a query that fills one part of a card, where an illustrated error has no room. */
export function InlineQueryStates<Data>({
  query,
  skeletonHeight = 64,
  children,
}: InlineQueryStatesProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorBanner error={query.error} onRetry={query.refetch} />;

  return (
    <LoadingState>
      <Skeleton height={skeletonHeight} radius="field" />
    </LoadingState>
  );
}
