import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVisitHistory } from '../../api/visitHistory';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { GuestScreen } from '../../components/states/GuestScreen';
import { NextPageFooter } from '../../components/states/NextPageFooter';
import { QueryStates } from '../../components/states/QueryStates';
import { ThumbnailCardSkeletons } from '../../components/states/Skeleton';
import { useFormatters } from '../../i18n/formatters';
import { useCurrentUser } from '../../session/sessionStore';
import { useQueuedVisits } from '../../sync/useVisitQueue';
import { SPACING } from '../../theme';
import { ConnectionBanner } from './ConnectionBanner';
import { listHistoryItems, type HistoryItem } from './historyItems';
import { NoVisitsState } from './NoVisitsState';
import { QueuedVisitCard, StoredVisitCard } from './VisitCards';

export function VisitHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const header = <StackHeader title={t('profile.history.title')} />;
  if (!user) return <GuestScreen feature="profile" header={header} />;

  return (
    <Screen header={header} isScrollable={false}>
      <VisitHistoryList userId={user.id} />
    </Screen>
  );
}

function VisitHistoryList({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useVisitHistory(userId);
  const items = listHistoryItems(query.data ?? [], useQueuedVisits());

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    switch (item.type) {
      case 'queueHeading':
        return <Section variant="overline" title={t('profile.history.queued')} />;
      case 'queuedVisit':
        return <QueuedVisitCard visit={item.visit} />;
      case 'monthHeading':
        return <Section variant="overline" title={formatDate(item.month, 'month')} />;
      case 'storedVisit':
        return <StoredVisitCard visit={item.visit} />;
    }
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  // The query's states are the footer, so that queued visits stay visible while the history cannot be loaded.
  const footer = (
    <QueryStates
      query={query}
      layout={query.isLoadingError && items.length === 0 ? 'screen' : 'section'}
      skeleton={<ThumbnailCardSkeletons />}
      emptyState={items.length === 0 && <NoVisitsState />}
    >
      {() => <NextPageFooter query={query} />}
    </QueryStates>
  );
  return (
    <ScreenList
      separator="gap"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      ListHeaderComponent={<ConnectionBanner query={query} style={styles.banner} />}
      ListFooterComponent={footer}
      ListFooterComponentStyle={items.length === 0 && !query.isPending ? styles.emptyListFooter : styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.lg },
  footer: { paddingTop: SPACING.md },
  emptyListFooter: { paddingTop: '25%' },
});
