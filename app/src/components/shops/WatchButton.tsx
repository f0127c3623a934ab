import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { useStoredWatchlist } from '../../session/watchlistStore';
import { IconButton } from '../controls/IconButton';
import { useWatchActions } from './useWatchActions';

export function WatchButton({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { addWatchItem, removeWatchItem } = useWatchActions();
  const watchItem = useStoredWatchlist()?.items.find((item) => item.shopId === shopId);

  function toggleWatchItem(): void {
    if (watchItem) void removeWatchItem(watchItem);
    else requireSignIn((user) => void addWatchItem({ userId: user.id, shopId, createdAtMs: Date.now() }));
  }

  return (
    <IconButton
      icon={Bookmark}
      variant="floating"
      label={watchItem ? t('watchlist.remove') : t('watchlist.add')}
      color={watchItem ? 'accentText' : 'textPrimary'}
      isFilled={watchItem !== undefined}
      onPress={toggleWatchItem}
    />
  );
}
