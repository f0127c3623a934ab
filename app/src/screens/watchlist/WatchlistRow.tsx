import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { useWatchActions } from '../../components/shops/useWatchActions';
import { LoadingState } from '../../components/states/LoadingState';
import { SkeletonRows } from '../../components/states/Skeleton';
import { SwipeToRemove } from './SwipeToRemove';
import type { WatchedShop } from './useWatchedShops';
import { WatchedShopCard } from './WatchedShopCard';

export function WatchlistRow({ watchedShop }: { watchedShop: WatchedShop }): ReactNode {
  const { removeWatchItem } = useWatchActions();
  const removeShop = (): Promise<void> => removeWatchItem(watchedShop.item);

  // The key keeps a recycled list cell from inheriting the swipe position of a removed row.
  return (
    <SwipeToRemove key={watchedShop.item.shopId} onRemove={removeShop}>
      <RowContent {...watchedShop} onRemove={removeShop} />
    </SwipeToRemove>
  );
}

function RowContent({ status, summary, priceChange, onRemove }: WatchedShop & { onRemove: () => unknown }): ReactNode {
  const { t } = useTranslation();

  if (summary && status !== 'unlisted') {
    return <WatchedShopCard shop={summary} priceChange={priceChange} onRemove={onRemove} />;
  }

  if (status === 'loading') {
    return (
      <Card>
        <LoadingState>
          <SkeletonRows rowCount={1} />
        </LoadingState>
      </Card>
    );
  }

  const reason = status === 'unlisted' ? 'unlisted' : 'unavailable';
  return (
    <ListCard>
      <ListRow
        tone="neutral"
        icon={reason === 'unlisted' ? MapPinOff : CloudOff}
        title={summary?.name ?? t(`watchlist.${reason}.title`)}
        subtitle={t(`watchlist.${reason}.message`)}
        trailing={<IconButton icon={Trash} label={t('watchlist.remove')} onPress={onRemove} />}
      />
    </ListCard>
  );
}
