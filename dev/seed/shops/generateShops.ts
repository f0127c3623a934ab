import { createShop, createStandardMenuItem, UNKNOWN_HOURS, type Shop } from '@drehpunkt/domain';
import { generateAttributes } from './attributes';
import { generateHours } from './hours';
import { createLocationGenerator, type ShopLocation } from './locations';
import { attachMenu, createObservation, type GeneratedShop, type PriceObservation } from './menus';
import { derivePostcode, generateShopName, generateStreet } from './names';
import { generateDonerPriceCents } from './priceLevels';
import { createRandom, type Random } from './random';

// These values give about five documents a shop, which keeps the seed fast.
const PROBABILITIES = {
  sparseShop: 0.1,
  unknownHours: 0.1,
  unknownAmenity: 0.25,
  emptyMenu: 0.27,
  ownerPrice: 0.08,
  furtherItem: 0.1,
};
const MAX_HISTORIC_REPORT_COUNT = 4;
const FURTHER_CATEGORIES = ['durum', 'box', 'plate'] as const;

function generateObservations(random: Random, shop: Shop): PriceObservation[] {
  const stepCents = random.pickItem([10, 10, 50]);
  const pricing = { donerPriceCents: generateDonerPriceCents(random, shop, stepCents), stepCents };
  const source = random.nextBoolean(PROBABILITIES.ownerPrice) ? 'owner' : 'community';
  const meat = random.pickItem(shop.meats.filter((candidate) => candidate !== 'veggie'));
  const doner = createStandardMenuItem(shop.id, 'doner', meat);
  const furtherItems = FURTHER_CATEGORIES.filter(() => random.nextBoolean(PROBABILITIES.furtherItem)).map((category) =>
    createStandardMenuItem(shop.id, category, meat),
  );

  const history = Array.from({ length: random.nextInteger(0, MAX_HISTORIC_REPORT_COUNT) }, () =>
    createObservation(doner, pricing, random.nextInteger(45, 365)),
  );
  const current = [doner, ...furtherItems].map((item) =>
    createObservation(item, pricing, 45 * random.nextFraction() ** 2, source),
  );
  return [...history, ...current];
}

function generateShop(random: Random, id: string, location: ShopLocation, now: Date): GeneratedShop {
  const name = generateShopName(random);
  if (random.nextBoolean(PROBABILITIES.sparseShop)) {
    return { shop: createShop({ id, name, ...location }), hours: UNKNOWN_HOURS, menuItems: [], priceReports: [] };
  }

  const address = { street: generateStreet(random), postcode: derivePostcode(location) };
  const attributes = generateAttributes(random, PROBABILITIES.unknownAmenity);
  const shop = createShop({ id, name, ...location, ...address, ...attributes });
  const hours = random.nextBoolean(PROBABILITIES.unknownHours) ? UNKNOWN_HOURS : generateHours(random);
  if (random.nextBoolean(PROBABILITIES.emptyMenu)) return { shop, hours, menuItems: [], priceReports: [] };
  return attachMenu(shop, hours, generateObservations(random, shop), now);
}

/**
 * Returns invented, unrated shops in real towns; equal arguments give equal shops.
 * A location that fails `isLocationValid` is drawn again.
 */
export function generateShops(
  shopCount: number,
  seed: number,
  now: Date,
  isLocationValid: (location: ShopLocation) => boolean = () => true,
): GeneratedShop[] {
  const random = createRandom(seed);
  const generateLocation = createLocationGenerator(random);
  const shops: GeneratedShop[] = [];
  while (shops.length < shopCount) {
    const location = generateLocation();
    if (isLocationValid(location)) shops.push(generateShop(random, `demo-${shops.length}`, location, now));
  }
  return shops;
}
