import { array, boolean, object, string } from 'yup';
import { AMENITIES, isAttributeKnown, MEATS, SAUCES, type Amenity, type FactSource, type Shop } from '../shops';

/** An empty list or a `null` amenity is unknown. */
export type ShopFacts = Pick<Shop, 'meats' | 'sauces' | Amenity>;

export const UNKNOWN_FACTS: ShopFacts = {
  meats: [],
  sauces: [],
  halal: null,
  wifi: null,
  cardPayment: null,
  seating: null,
};

const amenitySchema = boolean().nullable().default(null);

export const shopFactsSchema = object({
  meats: array(string().required().oneOf(MEATS)).default([]).max(MEATS.length),
  sauces: array(string().required().oneOf(SAUCES)).default([]).max(SAUCES.length),
  halal: amenitySchema,
  wifi: amenitySchema,
  cardPayment: amenitySchema,
  seating: amenitySchema,
});

/** Omits all other fields, and returns both lists in canonical order without duplicates. */
export function selectShopFacts({ meats, sauces, halal, wifi, cardPayment, seating }: ShopFacts): ShopFacts {
  return {
    meats: MEATS.filter((meat) => meats.includes(meat)),
    sauces: SAUCES.filter((sauce) => sauces.includes(sauce)),
    halal,
    wifi,
    cardPayment,
    seating,
  };
}

/** Returns the shop fields that store `facts`. An unknown fact gets no source, so the community can still vote on it. */
export function createFactFields(
  facts: ShopFacts,
  source: FactSource,
  previousSources: Shop['factSources'],
): ShopFacts & Pick<Shop, 'factSources'> {
  const factSources = { ...previousSources };
  for (const fact of ['meats', 'sauces', ...AMENITIES] as const) {
    if (isAttributeKnown(facts[fact])) factSources[fact] = source;
    else delete factSources[fact];
  }
  return { ...selectShopFacts(facts), factSources };
}
