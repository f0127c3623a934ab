import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { showToast } from '../../components/overlays/toastStore';
import { i18n } from '../../i18n/i18n';
import type { StackParams, TabParams } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { useVisitQueue, useVisitQueueState } from '../../sync/useVisitQueue';

/** Screens that hold no unsaved input. */
const INTERRUPTIBLE_ROUTES: (keyof StackParams | keyof TabParams)[] = [
  'Map',
  'Prices',
  'Feed',
  'Watchlist',
  'Profile',
  'ShopDetail',
  'VisitHistory',
  'Achievements',
];

/** Presents results that arrive after their screen was closed, one at a time and never over a form. */
export function useSyncedVisitResults(): void {
  const navigation = useContext(NavigationContainerRefContext);
  const queue = useVisitQueue();
  const userId = useCurrentUser()?.id;
  const result = useVisitQueueState(({ results }) =>
    results.filter(({ visit, isAcknowledged }) => visit.userId === userId && !isAcknowledged).at(-1),
  );

  useEffect(() => {
    function presentResult(): void {
      if (!result || !navigation?.isReady()) return;
      const routeName = navigation.getCurrentRoute()?.name;
      if (!INTERRUPTIBLE_ROUTES.some((name) => name === routeName)) return;

      const { visit, earnedAchievementCodes, isPriceRefused } = result;
      queue.acknowledgeResult(visit.id);
      if (earnedAchievementCodes.length > 0 || isPriceRefused) {
        navigation.dispatch(StackActions.push('VisitSaved', { visitId: visit.id, shopId: visit.shopId }));
      } else {
        showToast(i18n.t('visit.queue.synced', { shop: visit.shopName }));
      }
    }

    presentResult();
    return navigation?.addListener('state', presentResult);
  }, [navigation, queue, result]);
}
