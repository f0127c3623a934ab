// Tiles lag behind the shop documents, so what the app has read directly overrides them until they catch up.
import {
  createCatalogShop,
  encodeTilePayload,
  isWithinBounds,
  MINUTE_MS,
  type CatalogShop,
  type ShopSummary,
} from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { selectOutdatedTiles } from './tileFreshness';
import { findTileShop, useTileStore, type LoadedTile, type PublishedTile } from './tileStore';

/** The interval of `publishShopTiles` plus its timeout, rounded up. */
const MAX_PUBLICATION_DELAY_MS = 10 * MINUTE_MS;

interface ShopOverride {
  shop: ShopSummary;
  isRemoved: boolean;
  createdAtMs: number;
}

export const useOverrideStore = create<{ overrides: ShopOverride[] }>()(
  persist((): { overrides: ShopOverride[] } => ({ overrides: [] }), {
    name: 'shopOverrides',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function findShop(tiles: LoadedTile[], overrides: ShopOverride[], shopId: string): ShopSummary | null {
  const override = overrides.find(({ shop }) => shop.id === shopId);
  if (override) return override.isRemoved ? null : override.shop;
  return findTileShop(tiles, shopId);
}

export function getCachedShop(shopId: string): ShopSummary | null {
  return findShop(useTileStore.getState().loadedTiles, useOverrideStore.getState().overrides, shopId);
}

/** Returns what the device knows about the shop, without a request. */
export function useCachedShop(shopId: string | null): ShopSummary | null {
  const tiles = useTileStore((state) => state.loadedTiles);
  const overrides = useOverrideStore((state) => state.overrides);
  return useMemo(() => (shopId === null ? null : findShop(tiles, overrides, shopId)), [tiles, overrides, shopId]);
}

function setOverride(shop: ShopSummary, isRemoved: boolean): void {
  const otherOverrides = useOverrideStore.getState().overrides.filter((override) => override.shop.id !== shop.id);
  useOverrideStore.setState({ overrides: [...otherOverrides, { shop, isRemoved, createdAtMs: Date.now() }] });
}

/** Compares the encodings, because tiles round coordinates and ratings. */
function areSummariesEqual(first: ShopSummary, second: ShopSummary): boolean {
  return first.isPending === second.isPending && encodeTilePayload([first]) === encodeTilePayload([second]);
}

/** Shows `shop` on the map and in the lists at once. It need not be in any tile. */
export function updateCachedShop(shop: ShopSummary): void {
  const cachedShop = getCachedShop(shop.id);
  if (!cachedShop || !areSummariesEqual(cachedShop, shop)) setOverride(shop, false);
}

export function removeCachedShop(shopId: string): void {
  const cachedShop = getCachedShop(shopId);
  if (cachedShop) setOverride(cachedShop, true);
}

function dropOverrides(isObsolete: (override: ShopOverride) => boolean): void {
  const { overrides } = useOverrideStore.getState();
  const remainingOverrides = overrides.filter((override) => !isObsolete(override));
  if (remainingOverrides.length < overrides.length) useOverrideStore.setState({ overrides: remainingOverrides });
}

export function dropPendingShops(): void {
  dropOverrides(({ shop }) => shop.isPending);
}

/** Drops the overrides that the loaded tiles have caught up with, according to the manifest of `manifestAtMs`. */
export function dropPublishedOverrides(
  publishedTiles: PublishedTile[],
  loadedTiles: LoadedTile[],
  manifestAtMs: number,
): void {
  const outdatedTiles = selectOutdatedTiles(publishedTiles, loadedTiles);
  dropOverrides(({ shop, isRemoved, createdAtMs }) => {
    if (shop.isPending && !isRemoved) return findTileShop(loadedTiles, shop.id) !== null;
    const isPublished = manifestAtMs - createdAtMs > MAX_PUBLICATION_DELAY_MS;
    return isPublished && !outdatedTiles.some((tile) => isWithinBounds(shop, tile.bounds));
  });
}

export function listCachedShops(tiles: LoadedTile[], overrides: ShopOverride[]): CatalogShop[] {
  const overriddenIds = new Set(overrides.map(({ shop }) => shop.id));
  const shopsByTile = tiles.map(({ shops }) =>
    overriddenIds.size === 0 ? shops : shops.filter((shop) => !overriddenIds.has(shop.id)),
  );
  const updatedShops = overrides.filter(({ isRemoved }) => !isRemoved).map(({ shop }) => createCatalogShop(shop));
  return updatedShops.concat(...shopsByTile);
}
