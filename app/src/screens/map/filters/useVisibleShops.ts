import { createShopPredicate, isWithinBounds, type CatalogShop } from '@drehpunkt/domain';
import { useMemo } from 'react';
import { useShopFilter } from '../../../catalog/filterStore';
import { useMapStore } from '../../../catalog/mapStore';
import { useShopsInBounds, type CatalogQuery } from '../../../catalog/useCatalog';
import { useNow } from '../../../catalog/useNow';

interface VisibleShops {
  query: CatalogQuery;
  /** The shops in the map's visible area, whatever the filter. */
  shops: CatalogShop[];
  matchingShops: CatalogShop[];
}

export function useVisibleShops(): VisibleShops {
  const bounds = useMapStore((state) => state.visibleBounds);
  const query = useShopsInBounds(bounds);
  const filter = useShopFilter();
  const now = useNow();
  const shops = useMemo(() => query.data?.filter((shop) => isWithinBounds(shop, bounds)) ?? [], [query.data, bounds]);
  const matchingShops = useMemo(() => shops.filter(createShopPredicate(filter, now)), [shops, filter, now]);
  return { query, shops, matchingShops };
}
