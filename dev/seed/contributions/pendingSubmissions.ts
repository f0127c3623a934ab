import { createBoundsAround, UNKNOWN_FACTS, type Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { submitMenuItem } from '@drehpunkt/functions/src/services/contributions/submitMenuItem';
import { storePendingShop } from '@drehpunkt/functions/src/services/contributions/submitShop';
import { DEMO_USERS } from '../demoUsers';
import { createDailyHours } from '../shops/hours';
import { createPastContext, requireFeaturedShop } from './seedInput';

const { amal, deniz, jonas, luc, mira, priya } = DEMO_USERS;

/** Each lies `offsetMeters` east of a featured shop and takes its municipality, so no boundaries are loaded. */
// prettier-ignore
const SHOPS = [
  { author: jonas, ageHours: 9, name: 'Anadolu Grillhaus', street: 'Marktstraße 8', neighborId: 'demo-city-1', offsetMeters: 22 },
  { author: deniz, ageHours: 3, name: 'Hafen Kebap', street: 'Am Kai 3', neighborId: 'demo-city-3', offsetMeters: 420 },
  { author: priya, ageHours: 1, name: 'Çınar Imbiss', street: '', neighborId: 'demo-city-19', offsetMeters: 350 },
];

// prettier-ignore
const MENU_ITEMS = [
  { author: mira, ageHours: 30, shopId: 'demo-gemuese-kebap', name: 'Halloumi-Dürüm', category: 'durum', meat: 'veggie', priceCents: 750 },
  { author: deniz, ageHours: 20, shopId: 'demo-bosporus-eck', name: 'İskender Kebap', category: 'plate', meat: 'lamb', priceCents: 1450 },
  { author: amal, ageHours: 6, shopId: 'demo-city-6', name: 'Seitan-Döner', category: 'doner', meat: 'veggie', priceCents: 800 },
  { author: luc, ageHours: 2, shopId: 'demo-berlin-2', name: 'Pide mit Hackfleisch', category: 'other', meat: 'veal', priceCents: 900 },
] as const;

export async function seedPendingShops(context: ServiceContext, featuredShops: Shop[]): Promise<void> {
  for (const [index, { author, ageHours, neighborId, offsetMeters, ...address }] of SHOPS.entries()) {
    const { lat, lng, postcode, municipalityKey, city, state } = requireFeaturedShop(featuredShops, neighborId);
    await storePendingShop(createPastContext(context, ageHours), author, {
      ...address,
      id: `demo-pending-shop-${index + 1}`,
      lat,
      lng: createBoundsAround({ lat, lng }, offsetMeters).east,
      postcode,
      municipalityKey,
      city,
      state,
      facts: { ...UNKNOWN_FACTS, meats: ['chicken', 'veal'], seating: true },
      intervals: createDailyHours('11:00', '23:00').intervals,
    });
  }
}

export async function seedPendingMenuItems(context: ServiceContext): Promise<void> {
  for (const [index, { author, ageHours, ...item }] of MENU_ITEMS.entries()) {
    const request = { ...item, id: `demo-pending-item-${index + 1}` };
    await submitMenuItem(createPastContext(context, ageHours), author, request);
  }
}
