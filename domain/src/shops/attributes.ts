// Shop tiles store meats, sauces and amenities by index: append to these lists and never reorder them.
export const MEATS = ['chicken', 'veal', 'lamb', 'veggie'] as const;
export type Meat = (typeof MEATS)[number];

export const SAUCES = ['garlic', 'herb', 'hot', 'yogurt', 'cocktail', 'sesame', 'curry', 'mango'] as const;
export type Sauce = (typeof SAUCES)[number];

export const AMENITIES = ['halal', 'wifi', 'cardPayment', 'seating'] as const;
export type Amenity = (typeof AMENITIES)[number];
/** `null` means unknown. */
export type Amenities = Record<Amenity, boolean | null>;

/** An empty list of meats or sauces is unknown, as is a `null` amenity. */
export function isAttributeKnown(value: Meat[] | Sauce[] | boolean | null): boolean {
  return Array.isArray(value) ? value.length > 0 : value !== null;
}

/** ISO 3166-2 codes, in the order of the first two digits (01 to 16) of the municipality key. */
// prettier-ignore
export const STATE_CODES = [
  'DE-SH', 'DE-HH', 'DE-NI', 'DE-HB', 'DE-NW', 'DE-HE', 'DE-RP', 'DE-BW',
  'DE-BY', 'DE-SL', 'DE-BE', 'DE-BB', 'DE-MV', 'DE-SN', 'DE-ST', 'DE-TH',
] as const;
export type StateCode = (typeof STATE_CODES)[number];
