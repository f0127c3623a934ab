import {
  findNearbyShops,
  summarizeShop,
  UNKNOWN_HOURS,
  type Coordinates,
  type NearbyShop,
  type OpeningHours,
  type Shop,
} from '@drehpunkt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { endAt, orderBy, startAt, where } from 'firebase/firestore';
import { geohashQueryBounds } from 'geofire-common';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';

async function fetchNearbyShops(backend: Backend, center: Coordinates, radiusMeters: number): Promise<NearbyShop[]> {
  const shopsByRange = await Promise.all(
    geohashQueryBounds([center.lat, center.lng], radiusMeters).map(([start, end]) =>
      backend.getDocuments<Shop>('shops', [
        where('status', '==', 'active'),
        orderBy('geohash'),
        startAt(start),
        endAt(end),
      ]),
    ),
  );
  // The ranges cover more than the circle, so hours are read only for the shops within it.
  const candidates = shopsByRange.flat().map((shop) => summarizeShop(shop, UNKNOWN_HOURS));
  return Promise.all(
    findNearbyShops(candidates, center, radiusMeters)
      .sort((first, second) => first.distanceMeters - second.distanceMeters)
      .map(async ({ shop, distanceMeters }) => {
        const hours = await backend.getDocument<OpeningHours>(`openingHours/${shop.id}`);
        return { shop: { ...shop, hours: hours ?? UNKNOWN_HOURS }, distanceMeters };
      }),
  );
}

/** The active shops within `radiusMeters`, nearest first. Unlike the tiles, it includes a shop approved just now. */
export function useNearbyShops({ lat, lng }: Coordinates, radiusMeters: number): UseQueryResult<NearbyShop[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['nearbyShops', lat, lng, radiusMeters],
    queryFn: () => fetchNearbyShops(backend, { lat, lng }, radiusMeters),
  });
}
