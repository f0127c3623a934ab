import type { Shop } from '@drehpunkt/domain';
import { where } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import { createUserKey } from './queryKeys';
import type { QueryState } from './queryState';
import { useLiveQuery } from './useLiveQuery';

/** Live, so that an approved claim takes effect without a restart. */
export function useOwnedShops(userId: string): QueryState<Shop[]> {
  const { backend } = useServices();
  return useLiveQuery<Shop[]>(createUserKey(userId, 'ownedShops'), (observer) =>
    backend.watchDocuments('shops', [where('ownerId', '==', userId), where('status', '==', 'active')], observer),
  );
}
