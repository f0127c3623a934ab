import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from '../controls/Button';
import { Column } from '../layout/Column';
import { ErrorBanner } from './ErrorBanner';

/** The end of a paged list: loads the next page, and shows its progress or its error. */
export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;

  return (
    <Column gap="sm" style={styles.footer}>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      <Button
        label={t('common.actions.loadMore')}
        variant="secondary"
        isCompact
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.lg },
});
