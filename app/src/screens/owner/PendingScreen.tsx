import type { ReactNode } from 'react';
import type { QueryState } from '../../api/queryState';
import { Screen } from '../../components/layout/Screen';
import { ErrorState } from '../../components/states/ErrorState';
import { LoadingState } from '../../components/states/LoadingState';
import { CardSkeletons } from './CardSkeletons';

/** Replaces a form until all `queries` have data, and shows the first error among them. */
export function PendingScreen({ header, queries }: { header: ReactNode; queries: QueryState<unknown>[] }): ReactNode {
  const failedQuery = queries.find(({ error }) => error);

  return (
    <Screen header={header}>
      {failedQuery?.error ? (
        <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
      ) : (
        <LoadingState>
          <CardSkeletons />
        </LoadingState>
      )}
    </Screen>
  );
}
