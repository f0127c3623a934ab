import { TILE_MANIFEST_ID, type ShopTile, type TileManifest } from '@drehpunkt/domain';
import type { QueryClient } from '@tanstack/react-query';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import type { QueryState } from './queryState';
import { useLiveQuery } from './useLiveQuery';

/** Costs one read at launch and one per publication. The data is `null` before the first publication. */
export function useTileManifest(): QueryState<TileManifest | null> {
  const { backend } = useServices();
  return useLiveQuery<TileManifest | null>(['tileManifest'], (observer) =>
    backend.watchDocument(`shopTiles/${TILE_MANIFEST_ID}`, observer),
  );
}

/** Concurrent calls for one version of a tile share one read. Resolves to `null` for a tile that was just deleted. */
export function fetchTile(
  queryClient: QueryClient,
  backend: Backend,
  { id, version }: Pick<ShopTile, 'id' | 'version'>,
): Promise<ShopTile | null> {
  return queryClient.fetchQuery({
    queryKey: ['tile', id, version],
    queryFn: () => backend.getDocument<ShopTile>(`shopTiles/${id}`),
    gcTime: 0,
  });
}
