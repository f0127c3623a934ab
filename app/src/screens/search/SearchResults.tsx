import type { SearchResult } from '@drehpunkt/domain';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QueryState } from '../../api/queryState';
import type { CatalogQuery } from '../../catalog/useCatalog';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { ScreenList } from '../../components/layout/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { LoadingState } from '../../components/states/LoadingState';
import { Skeleton } from '../../components/states/Skeleton';
import { SPACING } from '../../theme';
import { SearchResultRow } from './SearchResultRow';

const SKELETON_TITLE_WIDTHS = ['45%', '65%', '35%', '55%', '50%'] as const;

interface SearchStateProps {
  query: QueryState<SearchResult[]>;
  /** While tiles are arriving or have failed to, an empty result is not final. */
  catalog: CatalogQuery;
}

export function SearchResults({
  onSelect,
  ...state
}: SearchStateProps & { onSelect: (result: SearchResult) => void }): ReactNode {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const bestResultId = state.query.data?.[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [bestResultId]);

  return (
    <ScreenList
      ref={listRef}
      data={state.query.data}
      keyExtractor={({ kind, id }) => `${kind}/${id}`}
      renderItem={({ item }) => <SearchResultRow result={item} onSelect={onSelect} />}
      separator="divider"
      ListEmptyComponent={<EmptyResults {...state} />}
    />
  );
}

/** Compact and at the top, since the keyboard covers the lower half of the screen. */
function EmptyResults({ query, catalog }: SearchStateProps): ReactNode {
  const { t } = useTranslation();
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} isCompact />;
  if (!query.data || catalog.isLoading) return <ResultsSkeleton />;
  return (
    <EmptyState
      artwork="plate"
      icon={SearchX}
      title={t('search.empty.title')}
      message={catalog.error ? t('search.empty.incomplete') : t('search.empty.message')}
      isCompact
    />
  );
}

function ResultsSkeleton(): ReactNode {
  return (
    <LoadingState>
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <Row key={width} gap="md" style={styles.skeletonRow}>
          <Skeleton width={40} height={40} radius="pill" />
          <Column gap="sm" isFlexible>
            <Skeleton width={width} height={14} />
            <Skeleton width="30%" height={10} />
          </Column>
        </Row>
      ))}
    </LoadingState>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { paddingTop: SPACING.md },
});
