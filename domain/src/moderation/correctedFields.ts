import { geohashForLocation } from 'geofire-common';
import type { Correction } from '../contributions';
import { selectShopFacts } from '../owner';
import { AMENITIES, type Shop, type ShopFact } from '../shops';

/** Returns the shop fields after an approved correction. Only a fact that changes gets the source `moderator`. */
export function createCorrectedFields(shop: Shop, correction: Correction): Partial<Shop> {
  switch (correction.kind) {
    case 'position': {
      const { lat, lng } = correction;
      return { lat, lng, geohash: geohashForLocation([lat, lng]), factSources: addSources(shop, ['position']) };
    }
    case 'address': {
      const { name, street, postcode } = correction;
      const changedFacts: ShopFact[] = [];
      if (name !== shop.name) changedFacts.push('name');
      if (street !== shop.street || postcode !== shop.postcode) changedFacts.push('address');
      return { name, street, postcode, factSources: addSources(shop, changedFacts) };
    }
    case 'facts': {
      const facts = selectShopFacts(correction.facts);
      const previousFacts = selectShopFacts(shop);
      const changedFacts = (['meats', 'sauces', ...AMENITIES] as const).filter(
        (fact) => JSON.stringify(facts[fact]) !== JSON.stringify(previousFacts[fact]),
      );
      return { ...facts, factSources: addSources(shop, changedFacts) };
    }
    case 'hours':
      return { factSources: addSources(shop, ['hours']) };
    default:
      return {};
  }
}

function addSources(shop: Shop, changedFacts: ShopFact[]): Shop['factSources'] {
  const factSources = { ...shop.factSources };
  for (const fact of changedFacts) factSources[fact] = 'moderator';
  return factSources;
}
