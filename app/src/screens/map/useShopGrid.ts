import { buildShopGrid, createShopPredicate, type ShopGrid } from '@drehpunkt/domain';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useShopFilter } from '../../catalog/filterStore';
import { useMapStore } from '../../catalog/mapStore';
import { useShopsInBounds, type CatalogQuery } from '../../catalog/useCatalog';
import { useNow } from '../../catalog/useNow';

export function useShopGrid(isFetchEnabled: boolean): { grid: ShopGrid; catalog: CatalogQuery } {
  const bounds = useMapStore((state) => state.visibleBounds);
  const widthDp = useWindowDimensions().width;
  const catalog = useShopsInBounds(bounds, isFetchEnabled);
  const filter = useShopFilter();
  const now = useNow();
  const grid = useMemo(
    () => buildShopGrid(catalog.data ?? [], { bounds, widthDp }, createShopPredicate(filter, now)),
    [catalog.data, bounds, widthDp, filter, now],
  );
  return { grid, catalog };
}
