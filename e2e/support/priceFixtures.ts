import { randomInt } from 'node:crypto';
import { getBerlinDate, listRecentMonths } from '@drehpunkt/domain';

/** A city of its own for one test. No real municipality key in Saarland starts with 109. */
export function createTestCity(city: string) {
  return { city, municipalityKey: `109${randomInt(10_000, 100_000)}`, state: 'DE-SL' as const, lat: 49.4, lng: 6.95 };
}

export function createCommunityPrice(priceCents: number) {
  return { priceCents, source: 'community' as const, reportCount: 1, reportDate: getBerlinDate(new Date()) };
}

/** The last value belongs to the current month; `null` is a month without reports. */
export function createMonthlyPrices(pricesCents: (number | null)[]) {
  const months = listRecentMonths(new Date(), pricesCents.length);
  const entries = pricesCents.map((priceCents, index) => [months[index], { priceCents, reportCount: 1 }] as const);
  return Object.fromEntries(entries.filter(([, { priceCents }]) => priceCents !== null));
}
