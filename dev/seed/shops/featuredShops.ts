import { createShop, createStandardMenuItem, UNKNOWN_HOURS, type MenuItem, type Shop } from '@drehpunkt/domain';
import { listTowns } from '@drehpunkt/domain/src/geography/towns';
import { generateAttributes } from './attributes';
import { FEATURED_SHOP_TEMPLATES, KOTTBUSSER_TOR, type ShopTemplate } from './featuredShopTemplates';
import { generateHours } from './hours';
import { createLocation, offsetCoordinates, type ShopLocation } from './locations';
import { attachMenu, createObservation, type GeneratedShop, type PriceObservation } from './menus';
import { derivePostcode, generateDistinctShopNames, generateStreet } from './names';
import { generateDonerPriceCents } from './priceLevels';
import { createRandom, type Random } from './random';

/** Successive multiples of the golden angle spread the shops evenly around a centre. */
const BEARING_STEP_DEGREES = 137.5;
const PRICE_STEP_CENTS = 50;
const OWNER_PRICE_AGE_DAYS = 4;
/** Four weeks apart, so that each month of the last year has a report. */
const HISTORY_AGES_DAYS = Array.from({ length: 14 }, (_, index) => 28 * index);

function locateShop(city: string, distanceMeters: number, bearingDegrees: number): ShopLocation {
  const town = listTowns().find(({ name }) => name === city);
  if (!town) throw new Error(`No town has the name ${city}`);
  const origin = city === 'Berlin' ? KOTTBUSSER_TOR : town;
  return createLocation(town, offsetCoordinates(origin, distanceMeters, bearingDegrees));
}

function createFurtherMenuItems({ id: shopId, meats }: Shop): MenuItem[] {
  const optionalItems: MenuItem[] = [
    createStandardMenuItem(shopId, 'doner', 'veggie'),
    { ...createStandardMenuItem(shopId, 'durum', 'veggie'), id: 'falafel-durum', name: 'Falafel-Dürüm' },
    { ...createStandardMenuItem(shopId, 'plate', 'lamb'), id: 'iskender', name: 'İskender' },
  ];
  return [
    createStandardMenuItem(shopId, 'doner', 'chicken'),
    createStandardMenuItem(shopId, 'durum', 'chicken'),
    createStandardMenuItem(shopId, 'box', 'chicken'),
    createStandardMenuItem(shopId, 'plate', 'veal'),
    { id: 'lahmacun', shopId, name: 'Lahmacun', category: 'other', meat: 'veal', status: 'active', price: null },
    ...optionalItems.filter((item) => meats.includes(item.meat)),
  ];
}

function generateObservations(random: Random, shop: Shop, template: ShopTemplate): PriceObservation[] {
  const donerPriceCents = template.donerPriceCents ?? generateDonerPriceCents(random, shop, random.pickItem([10, 50]));
  const pricing = { donerPriceCents, stepCents: PRICE_STEP_CENTS };
  const doner = createStandardMenuItem(shop.id, 'doner', 'veal');
  const history = HISTORY_AGES_DAYS.map((ageDays) => createObservation(doner, pricing, ageDays));
  const current = createFurtherMenuItems(shop).flatMap((item) =>
    Array.from({ length: random.nextInteger(1, 4) }, () => createObservation(item, pricing, random.nextInteger(1, 60))),
  );
  if (template.ownerPriceCents === undefined) return [...history, ...current];

  const ownerPricing = { ...pricing, donerPriceCents: template.ownerPriceCents };
  return [...history, ...current, createObservation(doner, ownerPricing, OWNER_PRICE_AGE_DAYS, 'owner')];
}

/** Returns shops with stable ids, complete facts and full menus. */
export function generateFeaturedShops(seed: number, now: Date): GeneratedShop[] {
  const random = createRandom(seed);
  const names = generateDistinctShopNames(random, FEATURED_SHOP_TEMPLATES.length);
  return FEATURED_SHOP_TEMPLATES.map((template, index) => {
    const location = locateShop(template.city, template.distanceMeters, (index + 1) * BEARING_STEP_DEGREES);
    const shop = createShop({
      id: template.id,
      name: names[index] ?? template.id,
      street: generateStreet(random),
      postcode: derivePostcode(location),
      ...location,
      ...generateAttributes(random, 0),
      ...template.fields,
    });
    return attachMenu(shop, template.hours ?? generateHours(random), generateObservations(random, shop, template), now);
  });
}

/** A shop with only a name and a position, as most imported shops are. */
export function createSparseShop(): GeneratedShop {
  const shop = createShop({ id: 'demo-sparse', name: 'Yıldız Imbiss', ...locateShop('Berlin', 520, 350) });
  return { shop, hours: UNKNOWN_HOURS, menuItems: [], priceReports: [] };
}
