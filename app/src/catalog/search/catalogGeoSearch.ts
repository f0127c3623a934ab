import {
  createDistrictEntries,
  createShopEntries,
  createTownEntries,
  findSearchResults,
  isWithinBounds,
  type SearchEntry,
} from '@drehpunkt/domain';
import { listDistricts, listTowns } from '@drehpunkt/domain/src/geography/towns';
import germanTexts from '../../i18n/locales/de/common.json';
import type { GeoSearch } from '../../services/geoSearch';
import { listCachedShops, useOverrideStore } from '../cachedShops';
import { useTileStore } from '../tileStore';
import { loadSearchEntries } from './loadSearchEntries';

function loadTownEntries(): Promise<SearchEntry[]> {
  return loadSearchEntries(listTowns(), (towns) => createTownEntries(towns, germanTexts.states));
}

/** One list after the other, since concurrent lists would each add a batch to the same frame. */
async function loadAllEntries(): Promise<SearchEntry[]> {
  const townEntries = await loadTownEntries();
  const entryLists = [await loadSearchEntries(listDistricts(), createDistrictEntries)];

  const { overrides } = useOverrideStore.getState();
  const overriddenIds = new Set(overrides.map(({ shop }) => shop.id));
  for (const tile of useTileStore.getState().loadedTiles) {
    const entries = await loadSearchEntries(tile.shops, createShopEntries);
    const hasOverride = overrides.some(({ shop }) => isWithinBounds(shop, tile.bounds));
    entryLists.push(hasOverride ? entries.filter(({ result }) => !overriddenIds.has(result.id)) : entries);
  }
  return townEntries.concat(createShopEntries(listCachedShops([], overrides)), ...entryLists);
}

/** Searches the bundled towns and districts, and the shops that the catalog has loaded. It needs no connection. */
export const catalogGeoSearch: GeoSearch = {
  searchAll: async (text, origin) => findSearchResults(await loadAllEntries(), text, origin),
  searchTowns: async (text) => findSearchResults(await loadTownEntries(), text),
};
