import {
  createDistrictEntries,
  createSearchBlocks,
  createShopEntries,
  createTownEntries,
  findSearchResults,
  isWithinBounds,
  type SearchBlock,
  type StateCode,
} from '@drehpunkt/domain';
import { listDistricts, listTowns } from '@drehpunkt/domain/src/geography/towns';
import { i18n } from '../../i18n/i18n';
import germanTexts from '../../i18n/locales/de/common.json';
import type { GeoSearch } from '../../services/geoSearch';
import { listCachedShops, useOverrideStore } from '../cachedShops';
import { useTileStore } from '../tileStore';
import { loadSearchBlocks } from './loadSearchBlocks';

/** A query may name a state in German or in the app's language, so each language has its own index of towns. */
function loadTownBlocks(): Promise<SearchBlock[]> {
  const stateNames: Record<StateCode, string> = i18n.getResource(i18n.language, 'translation', 'common.states');
  const stateNameTables = [...new Set([germanTexts.states, stateNames])];
  return loadSearchBlocks(listTowns(), (towns) => createTownEntries(towns, stateNameTables), stateNames);
}

function omitResults(blocks: SearchBlock[], ids: Set<string>): SearchBlock[] {
  return blocks.map((block) => ({ ...block, entries: block.entries.filter(({ result }) => !ids.has(result.id)) }));
}

/** Indexes one list after the other, since concurrent lists would each add a batch to the same frame. */
async function loadAllBlocks(): Promise<SearchBlock[]> {
  const blockLists = [await loadTownBlocks(), await loadSearchBlocks(listDistricts(), createDistrictEntries)];

  const { overrides } = useOverrideStore.getState();
  const overriddenIds = new Set(overrides.map(({ shop }) => shop.id));
  for (const tile of useTileStore.getState().loadedTiles) {
    const blocks = await loadSearchBlocks(tile.shops, createShopEntries);
    const hasOverride = overrides.some(({ shop }) => isWithinBounds(shop, tile.bounds));
    blockLists.push(hasOverride ? omitResults(blocks, overriddenIds) : blocks);
  }
  blockLists.push(createSearchBlocks(createShopEntries(listCachedShops([], overrides))));
  return blockLists.flat();
}

/** Searches the bundled towns and districts, and the shops that the catalog has loaded. It needs no connection. */
export const catalogGeoSearch: GeoSearch = {
  searchAll: async (text, origin) => findSearchResults(await loadAllBlocks(), text, origin),
  searchTowns: async (text) => findSearchResults(await loadTownBlocks(), text),
};
