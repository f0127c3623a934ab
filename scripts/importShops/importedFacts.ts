import { AMENITIES, isAttributeKnown, type OpeningHours, type Shop } from '@drehpunkt/domain';

const IMPORTED_FACTS = ['name', 'position', 'address', 'hours', 'meats', ...AMENITIES] as const;
type ImportedFact = (typeof IMPORTED_FACTS)[number];

export interface ShopWithHours {
  shop: Shop;
  hours: OpeningHours;
}

function isFactKnown({ shop, hours }: ShopWithHours, fact: ImportedFact): boolean {
  switch (fact) {
    case 'name':
    case 'position':
      return true;
    case 'address':
      return shop.street !== '' || shop.postcode !== '';
    case 'hours':
      return hours.intervals.length > 0;
    default:
      return isAttributeKnown(shop[fact]);
  }
}

function getFactFields(shop: Shop, fact: Exclude<ImportedFact, 'hours'>): Partial<Shop> {
  const { lat, lng, geohash, municipalityKey, city, state, street, postcode } = shop;
  if (fact === 'position') return { lat, lng, geohash, municipalityKey, city, state };
  if (fact === 'address') return { street, postcode };
  return { [fact]: shop[fact] };
}

/** Returns the shop with the source `import` on each known fact. */
export function markFactsAsImported(imported: ShopWithHours): ShopWithHours {
  const knownFacts = IMPORTED_FACTS.filter((fact) => isFactKnown(imported, fact));
  const factSources = Object.fromEntries(knownFacts.map((fact) => [fact, 'import']));
  return { ...imported, shop: { ...imported.shop, factSources } };
}

function isFactReplaceable(stored: ShopWithHours, fact: ImportedFact): boolean {
  const source = stored.shop.factSources[fact];
  return source ? source === 'import' : !isFactKnown(stored, fact);
}

/** Replaces the facts of `stored` that are unknown or come from an earlier import, and keeps everything else. */
export function mergeImportedFacts(stored: ShopWithHours, imported: ShopWithHours): ShopWithHours {
  const shop = { ...stored.shop, factSources: { ...stored.shop.factSources } };
  const hours = { ...stored.hours };
  for (const fact of IMPORTED_FACTS.filter((candidate) => isFactReplaceable(stored, candidate))) {
    if (fact === 'hours') hours.intervals = imported.hours.intervals;
    else Object.assign(shop, getFactFields(imported.shop, fact));

    if (isFactKnown(imported, fact)) shop.factSources[fact] = 'import';
    else delete shop.factSources[fact];
  }
  return { shop, hours };
}
