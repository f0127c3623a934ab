import { createSearchBlocks, createShopEntries, createTownEntries, findSearchResults } from '../../src';
import { createShopSummaryFixture } from '../fixtures';

export const ORIGIN = { lat: 52.5, lng: 13.4 };
const STATE_NAMES = { 'DE-NW': 'Nordrhein-Westfalen', 'DE-HE': 'Hessen' };

export function indexTowns(...towns) {
  const defaults = { ...ORIGIN, aliases: [], state: 'DE-NW', population: 1000 };
  return createTownEntries(
    towns.map((town, index) => ({ ...defaults, municipalityKey: `town-${index}`, ...town })),
    [STATE_NAMES],
  );
}

export function indexShops(...shops) {
  return createShopEntries(shops.map((shop, index) => createShopSummaryFixture({ id: `shop-${index}`, ...shop })));
}

/** Puts each entry into a block of its own, so that every test also covers the skipping of blocks. */
export function findResults(entries, text) {
  return findSearchResults(
    entries.flatMap((entry) => createSearchBlocks([entry])),
    text,
    ORIGIN,
  );
}

export function findNames(entries, text) {
  return findResults(entries, text).map((result) => result.name);
}

export function findIds(entries, text) {
  return findResults(entries, text).map((result) => result.id);
}
