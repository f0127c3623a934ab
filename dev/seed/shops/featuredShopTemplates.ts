import type { Coordinates, OpeningHours, Shop } from '@drehpunkt/domain';
import { createDailyHours } from './hours';

export const KOTTBUSSER_TOR: Coordinates = { lat: 52.499, lng: 13.418 };

/** Whatever a template leaves out is generated. */
export interface ShopTemplate {
  id: string;
  city: string;
  /** From Kottbusser Tor in Berlin, and from the city centre elsewhere. */
  distanceMeters: number;
  fields?: Partial<Shop>;
  hours?: OpeningHours;
  /** What the community reported. */
  donerPriceCents?: number;
  /** What the owner has set since. */
  ownerPriceCents?: number;
}

const NAMED_TEMPLATES: ShopTemplate[] = [
  {
    id: 'demo-kanal-grill',
    city: 'Berlin',
    distanceMeters: 280,
    fields: { name: 'Kanal Grill', street: 'Uferweg 12', halal: true, wifi: true, cardPayment: true, seating: true },
    hours: createDailyHours('11:00', '02:00'),
    donerPriceCents: 750,
    ownerPriceCents: 750,
  },
  {
    id: 'demo-oez-antep',
    city: 'Berlin',
    distanceMeters: 450,
    fields: { name: 'Öz Antep Dürüm', meats: ['chicken', 'veal', 'lamb'], halal: true },
    hours: createDailyHours('10:00', '22:00'),
    donerPriceCents: 750,
    ownerPriceCents: 650,
  },
  {
    id: 'demo-gemuese-kebap',
    city: 'Berlin',
    distanceMeters: 600,
    fields: { name: 'Gemüse Kebap 44', meats: ['chicken', 'veal', 'veggie'] },
    hours: createDailyHours('11:00', '21:00'),
    donerPriceCents: 790,
  },
  {
    id: 'demo-bosporus-eck',
    city: 'Berlin',
    distanceMeters: 900,
    fields: { name: 'Bosporus Eck' },
    hours: createDailyHours('09:00', '23:00'),
    donerPriceCents: 800,
  },
];

const NEARBY_SHOP_COUNT = 36;
const NEARBY_TEMPLATES: ShopTemplate[] = Array.from({ length: NEARBY_SHOP_COUNT }, (_, index) => ({
  id: `demo-berlin-${index + 1}`,
  city: 'Berlin',
  distanceMeters: 400 + 30 * index,
  ...(index % 7 === 3 && { donerPriceCents: 700, ownerPriceCents: 700 }),
}));

// prettier-ignore
const OTHER_CITIES = [
  'Leipzig', 'Köln', 'Hamburg', 'München', 'Leipzig', 'Köln', 'Hamburg', 'München', 'Leipzig', 'Köln', 'Hamburg',
  'München', 'Frankfurt am Main', 'Stuttgart', 'Hannover', 'Bremen', 'Potsdam', 'Erfurt', 'Halle (Saale)', 'Dresden',
];
const OTHER_CITY_TEMPLATES: ShopTemplate[] = OTHER_CITIES.map((city, index) => ({
  id: `demo-city-${index + 1}`,
  city,
  distanceMeters: 200 + 30 * index,
}));

export const FEATURED_SHOP_TEMPLATES = [...NAMED_TEMPLATES, ...NEARBY_TEMPLATES, ...OTHER_CITY_TEMPLATES];
