import { isShopOpen } from '@drehpunkt/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../catalog/useNow';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { GuestScreen } from '../../components/states/GuestScreen';
import { QueryStates } from '../../components/states/QueryStates';
import { ThumbnailCardSkeletons } from '../../components/states/Skeleton';
import type { TabScreenProps } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { SPACING } from '../../theme';
import { useWatchedShops } from './useWatchedShops';
import { WatchlistRow } from './WatchlistRow';

export function WatchlistScreen({ navigation }: TabScreenProps<'Watchlist'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (user) return <UserWatchlist userId={user.id} onOpenMap={() => navigation.navigate('Map')} />;

  return <GuestScreen feature="watchlist" header={<TabHeader title={t('common.tabs.watchlist')} />} />;
}

function UserWatchlist({ userId, onOpenMap }: { userId: string; onOpenMap: () => void }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useWatchedShops(userId);
  const listedShops =
    query.data?.flatMap(({ status, summary }) => (summary && status !== 'unlisted' ? summary : [])) ?? [];
  const openCount = listedShops.filter((shop) => isShopOpen(shop.hours, now)).length;
  const overline =
    listedShops.length > 0 ? t('watchlist.openCount', { count: openCount, total: listedShops.length }) : undefined;

  const emptyState = (
    <EmptyState
      artwork="durum"
      icon={Bookmark}
      title={t('watchlist.empty.title')}
      message={t('watchlist.empty.message')}
    >
      <Button icon={MapIcon} label={t('watchlist.empty.action')} onPress={onOpenMap} />
    </EmptyState>
  );

  return (
    <Screen isScrollable={false} header={<TabHeader title={t('common.tabs.watchlist')} overline={overline} />}>
      <QueryStates query={query} layout="list" skeleton={<ThumbnailCardSkeletons />} emptyState={emptyState}>
        {(watchedShops) => (
          <ScreenList
            separator="gap"
            data={watchedShops}
            keyExtractor={({ item }) => item.shopId}
            renderItem={({ item }) => <WatchlistRow watchedShop={item} />}
            onRefresh={query.refetch}
            ListFooterComponent={
              <AppText variant="caption" color="textMuted" isCentered style={styles.hint}>
                {t('watchlist.swipeHint')}
              </AppText>
            }
          />
        )}
      </QueryStates>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.lg },
});
