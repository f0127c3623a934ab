import type { Coordinates } from '../common';
import type { District, Town } from '../geography';
import type { Municipality, ShopSummary, StateCode } from '../shops';
import { normalizeSearchText } from './normalizeSearchText';

/** Matches `5`, `12 a` and `31-33` at the end, but not the number in `Straße des 17. Juni`. */
const HOUSE_NUMBER_PATTERN = /[\s,]+\d+\s?[a-z]?(?:\s*[-–/,;+]\s*\d*\s?[a-z]?)*$/i;

/** In the order in which equally good matches are listed. */
export const SEARCH_RESULT_KINDS = ['town', 'district', 'postcode', 'street', 'shop'] as const;
export type SearchResultKind = (typeof SEARCH_RESULT_KINDS)[number];

export interface SearchResult {
  kind: SearchResultKind;
  /** Unique within `kind`: the municipality key of a town, the id of a shop. */
  id: string;
  name: string;
  /** The street of a shop, the postcode of a street, otherwise empty. */
  address: string;
  /** For a street or postcode, that of one of its shops. */
  location: Coordinates & Municipality;
}

/** A result with its normalized text. `text` is the name followed by its context, such as address and city. */
export interface SearchEntry {
  result: SearchResult;
  /** Ranks towns; 0 for the other kinds. */
  population: number;
  /** Has a space before and after each word. */
  spacedName: string;
  spacedText: string;
  /** Has no spaces, so that `Döner Haus` equals `Dönerhaus`. */
  compactName: string;
  compactText: string;
}

function createEntry(
  result: SearchResult,
  normalizedName: string,
  normalizedContext: string,
  population = 0,
): SearchEntry {
  const spacedText = ` ${normalizedName} | ${normalizedContext} `;
  return {
    result,
    population,
    spacedName: ` ${normalizedName} `,
    spacedText,
    compactName: normalizedName.replaceAll(' ', ''),
    compactText: spacedText.replaceAll(' ', ''),
  };
}

/** City, street and shop names repeat, and normalizing is most of the cost of an entry. */
function createCachedNormalizer(): (text: string) => string {
  const cache = new Map<string, string>();
  return (text) => {
    const normalizedText = cache.get(text) ?? normalizeSearchText(text);
    cache.set(text, normalizedText);
    return normalizedText;
  };
}

export function createTownResult({ municipalityKey, name, state, lat, lng }: Town): SearchResult {
  const location = { municipalityKey, city: name, state, lat, lng };
  return { kind: 'town', id: municipalityKey, name, address: '', location };
}

/** `stateNameTables` holds one table for each language in which a query may name the town's state. */
export function createTownEntries(towns: readonly Town[], stateNameTables: Record<StateCode, string>[]): SearchEntry[] {
  const normalizeText = createCachedNormalizer();
  return towns.flatMap((town) => {
    const result = createTownResult(town);
    const stateNames = stateNameTables.map((table) => normalizeText(table[town.state])).join(' | ');
    return [town.name, ...town.aliases].map((name) =>
      createEntry(result, normalizeText(name), stateNames, town.population),
    );
  });
}

export function createDistrictEntries(districts: readonly District[]): SearchEntry[] {
  const normalizeText = createCachedNormalizer();
  return districts.map((district) => {
    const { name, municipalityKey, city } = district;
    const result: SearchResult = {
      kind: 'district',
      id: `${municipalityKey}/${name}`,
      name,
      address: '',
      location: district,
    };
    return createEntry(result, normalizeText(name), normalizeText(city));
  });
}

/** Returns an entry for each shop, and one for each distinct street and postcode among them. */
export function createShopEntries(shops: readonly ShopSummary[]): SearchEntry[] {
  const normalizeText = createCachedNormalizer();
  const entriesById = new Map<string, SearchEntry>();

  function addEntry(result: SearchResult, normalizedContext: string): void {
    const key = `${result.kind}/${result.id}`;
    if (result.name === '' || entriesById.has(key)) return;
    entriesById.set(key, createEntry(result, normalizeText(result.name), normalizedContext));
  }

  for (const shop of shops) {
    const { street, postcode } = shop;
    const streetName = street.replace(HOUSE_NUMBER_PATTERN, '');
    const normalizedStreet = normalizeText(streetName);
    const normalizedNumber = normalizeText(street.slice(streetName.length));
    const normalizedCity = normalizeText(shop.city);
    // The postcode tells apart the streets of one city that share a name.
    const streetId = `${shop.municipalityKey}/${postcode}/${normalizedStreet}`;

    addEntry({ kind: 'postcode', id: postcode, name: postcode, address: '', location: shop }, normalizedCity);
    addEntry(
      { kind: 'street', id: streetId, name: streetName, address: postcode, location: shop },
      `${postcode} ${normalizedCity}`,
    );
    addEntry(
      { kind: 'shop', id: shop.id, name: shop.name, address: street, location: shop },
      `${normalizedStreet} ${normalizedNumber} | ${postcode} ${normalizedCity}`,
    );
  }
  return [...entriesById.values()];
}
