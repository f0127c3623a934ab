import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { QueryState } from '../../api/queryState';
import { SPACING } from '../../theme';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryStatesProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Required so that no screen forgets it; `null` where the data cannot be empty. */
  emptyState: ReactNode;
  /** Defaults to testing for an empty array. */
  isEmpty?: (data: Data) => boolean;
  /** `screen`: in a scrollable Screen. `list`: around a ScreenList. `section`: in a part of a screen or in a sheet. */
  layout?: 'screen' | 'list' | 'section';
  children: (data: Data) => ReactNode;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Renders the loading, error, empty, stale and loaded states of a query. */
export function QueryStates<Data>({
  query,
  skeleton,
  emptyState,
  isEmpty = isEmptyArray,
  layout = 'screen',
  children,
}: QueryStatesProps<Data>): ReactNode {
  function addMargins(content: ReactNode): ReactNode {
    if (layout !== 'list') return content;
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.margins}>
        {content}
      </ScrollView>
    );
  }

  if (query.data === undefined) {
    if (!query.error) return addMargins(<LoadingState>{skeleton}</LoadingState>);
    return addMargins(<ErrorState error={query.error} onRetry={query.refetch} isCompact={layout === 'section'} />);
  }

  return (
    <>
      {layout !== 'section' && <StaleDataBanner query={query} style={layout === 'list' && styles.listBanner} />}
      {isEmpty(query.data) ? addMargins(emptyState) : children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  margins: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  listBanner: { marginHorizontal: SPACING.screen, marginVertical: SPACING.sm },
});
