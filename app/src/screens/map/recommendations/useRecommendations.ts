import {
  computeLocalPrices,
  createShopPredicate,
  LOCAL_RADIUS_METERS,
  recommendShops,
  type Coordinates,
  type Recommendation,
} from '@drehpunkt/domain';
import { useMemo } from 'react';
import type { QueryState } from '../../../api/queryState';
import { useShopFilter } from '../../../catalog/filterStore';
import { useShopsNear } from '../../../catalog/useCatalog';
import { useNow } from '../../../catalog/useNow';

interface RecommendationsQuery extends QueryState<Recommendation[]> {
  medianCents: number | null;
}

export function useRecommendations(origin: Coordinates): RecommendationsQuery {
  const { data: shops, ...query } = useShopsNear(origin, LOCAL_RADIUS_METERS);
  const filter = useShopFilter();
  const now = useNow();
  const data = useMemo(
    () => shops && recommendShops(shops.filter(createShopPredicate(filter, now)), origin, now),
    [shops, filter, origin, now],
  );
  const localPrices = useMemo(() => computeLocalPrices(shops ?? [], origin), [shops, origin]);
  return { ...query, data, medianCents: localPrices?.medianCents ?? null };
}
