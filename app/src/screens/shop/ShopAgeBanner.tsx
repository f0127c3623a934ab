import { createBoundsAround } from '@drehpunkt/domain';
import { useMemo, type ReactNode } from 'react';
import type { QueryState } from '../../api/queryState';
import { useShopsInBounds } from '../../catalog/useCatalog';
import { StaleDataBanner } from '../../components/states/StaleDataBanner';
import type { ShopDetail } from './useShopDetail';

/** Offline, states the age of the loaded shop, or else of the tile that holds its cached summary. */
export function ShopAgeBanner({ detail, query }: { detail: ShopDetail; query: QueryState<unknown> }): ReactNode {
  const { lat, lng } = detail.summary;
  const bounds = useMemo(() => createBoundsAround({ lat, lng }, 0), [lat, lng]);
  const tileQuery = useShopsInBounds(bounds, false);
  const { dataUpdatedAt } = detail.shop ? query : tileQuery;

  return <StaleDataBanner query={{ dataUpdatedAt, error: query.error, refetch: query.refetch }} />;
}
