import type { ReactNode } from 'react';
import type { QueryState } from '../../api/queryState';
import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';
import { FormSkeleton } from './FormSkeleton';
import { LoadingState } from './LoadingState';

interface PendingScreenProps {
  header: ReactNode;
  queries: QueryState<unknown>[];
  skeleton?: ReactNode;
}

/** Replaces a form until all `queries` have data. It shows the first error, and a retry repeats every failed query. */
export function PendingScreen({ header, queries, skeleton = <FormSkeleton /> }: PendingScreenProps): ReactNode {
  const failedQueries = queries.filter((query) => query.error);
  const error = failedQueries[0]?.error;

  return (
    <Screen header={header}>
      {error ? (
        <ErrorState error={error} onRetry={() => failedQueries.forEach((query) => query.refetch())} />
      ) : (
        <LoadingState>{skeleton}</LoadingState>
      )}
    </Screen>
  );
}
