import {
  computeDistanceMeters,
  computeLocalPrices,
  findBestShop,
  findNearbyShops,
  LOCAL_RADIUS_METERS,
  selectListOrigin,
  type Coordinates,
  type LocalPrices,
  type ShopSummary,
} from '@drehpunkt/domain';
import { listTowns } from '@drehpunkt/domain/src/geography/towns';
import { useMemo } from 'react';
import { useUserPosition } from '../../../catalog/locationStore';
import { useMapStore } from '../../../catalog/mapStore';
import { useShopsNear } from '../../../catalog/useCatalog';

export interface ListArea {
  /** The point from which distances and the median's radius are measured. */
  origin: Coordinates;
  isAroundUser: boolean;
  cityName: string;
  /** Of all shops, since a price limit would lower the median that prices are compared with. */
  localPrices: LocalPrices | null;
}

/** Prefers the city of the nearest shop: on the outskirts of a large city, the nearest town centre is another town's. */
function findCityName(shops: ShopSummary[], origin: Coordinates): string {
  const nearestShop = findBestShop(findNearbyShops(shops, origin, LOCAL_RADIUS_METERS), 'distance');
  if (nearestShop) return nearestShop.shop.city;

  const towns = listTowns().map((town) => ({ town, distanceMeters: computeDistanceMeters(origin, town) }));
  return towns.reduce((nearest, other) => (other.distanceMeters < nearest.distanceMeters ? other : nearest)).town.name;
}

export function useListArea(): ListArea {
  const visibleBounds = useMapStore((state) => state.visibleBounds);
  const userPosition = useUserPosition();
  const origin = useMemo(() => selectListOrigin(visibleBounds, userPosition), [visibleBounds, userPosition]);
  const shops = useShopsNear(origin, LOCAL_RADIUS_METERS).data;
  const cityName = useMemo(() => findCityName(shops ?? [], origin), [shops, origin]);
  const localPrices = useMemo(() => computeLocalPrices(shops ?? [], origin), [shops, origin]);
  return { origin, isAroundUser: origin === userPosition, cityName, localPrices };
}
