import type { Visit, VisitList } from '@drehpunkt/domain';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Column } from '../../components/layout/Column';
import { ScreenList } from '../../components/layout/ScreenList';
import { LoadingState } from '../../components/states/LoadingState';
import { SPACING } from '../../theme';
import { FeedCard } from './FeedCard';
import { FeedSkeleton } from './FeedSkeleton';
import { NewVisitsButton } from './NewVisitsButton';
import { useDisplayedVisits } from './useDisplayedVisits';

interface FeedListProps {
  feed: VisitList;
  /** False while the listeners have failed or the device is offline, when no further page can load. */
  isLive: boolean;
  onEndReached: () => void;
  onRetry: () => void;
}

function renderVisit({ item }: { item: Visit }): ReactElement {
  return <FeedCard visit={item} />;
}

export function FeedList({ feed, isLive, onEndReached, onRetry }: FeedListProps): ReactNode {
  const listRef = useRef<FlashListRef<Visit>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const { displayedVisits, newVisits, displayNewVisits } = useDisplayedVisits(feed.visits, isScrolled || isTouched);
  useScrollToTop(listRef);

  function scrollToNewVisits(): void {
    displayNewVisits();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Column isFlexible>
      <ScreenList
        ref={listRef}
        separator="gap"
        data={displayedVisits}
        keyExtractor={(visit) => visit.id}
        getItemType={(visit) => (visit.photos.length > 0 ? 'photos' : 'text')}
        renderItem={renderVisit}
        onRefresh={isLive ? displayNewVisits : onRetry}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        onTouchStart={() => setIsTouched(true)}
        onTouchEnd={() => setIsTouched(false)}
        onTouchCancel={() => setIsTouched(false)}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        ListFooterComponent={<FeedFooter hasMore={feed.hasMore} isLive={isLive} />}
        ListFooterComponentStyle={styles.footer}
      />
      <NewVisitsButton visits={newVisits} onPress={scrollToNewVisits} />
    </Column>
  );
}

function FeedFooter({ hasMore, isLive }: { hasMore: boolean; isLive: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!hasMore) {
    return (
      <AppText variant="caption" color="textMuted" isCentered>
        {t('feed.end')}
      </AppText>
    );
  }
  return (
    isLive && (
      <LoadingState>
        <FeedSkeleton cardCount={1} />
      </LoadingState>
    )
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.lg },
});
