import type { Amenities, Shop } from '@drehpunkt/domain';
import type { Tags } from './osmObject';

const DONER_PATTERN = /keba[bp]|d(ö|oe?)ner|d(ü|ue?)r(ü|ue?)m|yufka|sc?hawarma|turkish/i;
const FOOD_AMENITIES = ['fast_food', 'restaurant', 'cafe', 'food_court'];
/** An export also contains the tagged nodes of a shop's building, such as an entrance or the shop next door. */
// prettier-ignore
const FEATURE_KEYS = [
  'amenity', 'shop', 'craft', 'office', 'tourism', 'leisure', 'historic', 'entrance', 'barrier', 'highway', 'railway',
];
const LIFECYCLE_PREFIXES = ['disused', 'abandoned', 'was', 'demolished'];
// prettier-ignore
const CARD_TYPES = [
  'cards', 'debit_cards', 'credit_cards', 'girocard', 'ec', 'ec_cards', 'maestro', 'v_pay', 'visa', 'visa_debit',
  'mastercard', 'american_express', 'contactless',
];

type TagFields = Amenities & Pick<Shop, 'street' | 'postcode' | 'meats'>;

/** A tag can hold several values, separated by semicolons. */
function hasValue(tag: string | undefined, ...expectedValues: string[]): boolean {
  return tag?.split(';').some((value) => expectedValues.includes(value.trim().toLowerCase())) ?? false;
}

function isAffirmative(tag: string | undefined): boolean {
  return hasValue(tag, 'yes', 'only');
}

function isNegative(tag: string | undefined): boolean {
  return hasValue(tag, 'no');
}

export function getShopName(tags: Tags): string | undefined {
  return tags.name ?? tags['name:de'] ?? tags.brand;
}

export function isClosedPermanently(tags: Tags): boolean {
  return LIFECYCLE_PREFIXES.some(
    (prefix) => isAffirmative(tags[prefix]) || (!tags.amenity && `${prefix}:amenity` in tags),
  );
}

/** The export's query selects the shops, so this is true only if the tags describe something else. */
export function isOtherFeature(tags: Tags): boolean {
  if (tags.cuisine) return !DONER_PATTERN.test(`${tags.cuisine} ${getShopName(tags)}`);
  return !hasValue(tags.amenity, ...FOOD_AMENITIES) && FEATURE_KEYS.some((key) => key in tags);
}

function mapStreet(tags: Tags): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  return street ? `${street} ${tags['addr:housenumber'] ?? ''}`.trim() : '';
}

function mapHalal(tags: Tags): boolean | null {
  const tag = tags['diet:halal'] ?? tags.halal;
  if (isAffirmative(tag)) return true;
  return isNegative(tag) ? false : null;
}

function mapWifi(tags: Tags): boolean | null {
  if (hasValue(tags.internet_access, 'wlan', 'wifi', 'yes')) return true;
  return isNegative(tags.internet_access) ? false : null;
}

/** `payment:credit_cards=no` alone leaves it unknown, because many German shops take debit cards only. */
function mapCardPayment(tags: Tags): boolean | null {
  if (CARD_TYPES.some((cardType) => isAffirmative(tags[`payment:${cardType}`]))) return true;
  const isRefused = isNegative(tags['payment:cards']) || isNegative(tags['payment:debit_cards']);
  return isRefused || hasValue(tags['payment:cash'], 'only') ? false : null;
}

/** Values such as `sidewalk` or `terrace` name the kind of seating. */
function mapSeating(tags: Tags): boolean | null {
  const seatingTags = [tags.indoor_seating, tags.outdoor_seating];
  if (seatingTags.some((tag) => tag && !hasValue(tag, 'no', 'unknown'))) return true;
  return seatingTags.every(isNegative) || hasValue(tags.takeaway, 'only') ? false : null;
}

export function mapTags(tags: Tags): TagFields {
  return {
    street: mapStreet(tags),
    postcode: tags['addr:postcode']?.match(/\b\d{5}\b/)?.[0] ?? '',
    meats: isAffirmative(tags['diet:vegetarian']) || isAffirmative(tags['diet:vegan']) ? ['veggie'] : [],
    halal: mapHalal(tags),
    wifi: mapWifi(tags),
    cardPayment: mapCardPayment(tags),
    seating: mapSeating(tags),
  };
}
