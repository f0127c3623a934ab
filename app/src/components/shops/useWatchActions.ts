import type { WatchItem } from '@drehpunkt/domain';
import { useTranslation } from 'react-i18next';
import { deleteWatchItem, saveWatchItem } from '../../api/watchlist';
import { useServices } from '../../services/appServices';
import { usePushPermission } from '../../session/usePushPermission';
import { showErrorToast, showToast } from '../overlays/toastStore';

/** Both actions report their result in a toast and never reject. */
interface WatchActions {
  addWatchItem: (item: WatchItem) => Promise<void>;
  removeWatchItem: (item: WatchItem) => Promise<void>;
}

export function useWatchActions(): WatchActions {
  const { t } = useTranslation();
  const { backend, system } = useServices();
  const { requestPermissionOnce } = usePushPermission();

  async function addWatchItem(item: WatchItem): Promise<void> {
    system.triggerHaptic('selection');
    try {
      await saveWatchItem(backend, item);
      showToast(t('watchlist.added'));
      requestPermissionOnce();
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function removeWatchItem(item: WatchItem): Promise<void> {
    system.triggerHaptic('selection');
    try {
      await deleteWatchItem(backend, item);
      showToast(t('watchlist.removed'), { action: { label: t('watchlist.undo'), onPress: () => addWatchItem(item) } });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { addWatchItem, removeWatchItem };
}
