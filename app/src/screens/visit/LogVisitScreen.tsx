import type { ShopSummary } from '@drehpunkt/domain';
import { randomUUID } from 'expo-crypto';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../api/shops';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { GuestScreen } from '../../components/states/GuestScreen';
import { useStackNavigation, type StackScreenProps } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import type { VisitDetails } from '../../sync/queuedVisit';
import { useVisitQueue } from '../../sync/useVisitQueue';
import type { VisitPhotoSelection } from './form/useVisitPhotos';
import { useVisitShop } from './form/useVisitShop';
import { VisitForm } from './form/VisitForm';
import { VisitFormFallback } from './form/VisitFormFallback';

/** How long the form waits for the server before it shows the visit as pending. */
const SYNC_WAIT_MS = 2000;

export function LogVisitScreen({ route, navigation }: StackScreenProps<'LogVisit'>): ReactNode {
  const { t } = useTranslation();
  const { shopId } = route.params;
  const user = useCurrentUser();
  const shopQuery = useShop(shopId);
  const shop = useVisitShop(shopId);
  const header = <StackHeader title={shop?.name} dismissal="close" />;

  if (!user) return <GuestScreen feature="visit" header={header} />;
  if (shopQuery.data?.shop.ownerId === user.id) {
    return (
      <Screen header={header}>
        <EmptyState artwork="doner" icon={Store} title={t('visit.owner.title')} message={t('errors.visit-own-shop')}>
          <Button label={t('visit.owner.reviews')} onPress={() => navigation.replace('OwnerReviews', { shopId })} />
        </EmptyState>
      </Screen>
    );
  }
  return shop ? <NewVisitForm userId={user.id} shop={shop} /> : <VisitFormFallback query={shopQuery} />;
}

function NewVisitForm({ userId, shop }: { userId: string; shop: ShopSummary }): ReactNode {
  const navigation = useStackNavigation();
  const queue = useVisitQueue();
  const [visitId] = useState(randomUUID);
  const { id: shopId, name: shopName } = shop;

  async function saveVisit(details: VisitDetails, { localPhotos }: VisitPhotoSelection): Promise<void> {
    await queue.enqueueVisit({ ...details, id: visitId, userId, shopId, shopName, photos: localPhotos });
    await Promise.race([queue.flushVisits(), new Promise((resolve) => setTimeout(resolve, SYNC_WAIT_MS))]);
  }

  return (
    <VisitForm
      target="queue"
      shopId={shopId}
      shopName={shopName}
      saveVisit={saveVisit}
      onSaved={() => navigation.replace('VisitSaved', { visitId, shopId })}
    />
  );
}
