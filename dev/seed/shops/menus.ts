import {
  DAY_MS,
  derivePrices,
  MEATS,
  type Category,
  type MenuItem,
  type OpeningHours,
  type PriceReport,
  type PriceSource,
  type Shop,
} from '@drehpunkt/domain';
import { roundToStep } from './priceLevels';

const YEARLY_PRICE_RISE = 0.08;
const SURCHARGES_CENTS: Record<Category, number> = { doner: 0, durum: 100, box: -50, plate: 600, other: -150 };

export interface GeneratedShop {
  shop: Shop;
  hours: OpeningHours;
  menuItems: MenuItem[];
  priceReports: PriceReport[];
}

/** A price report, before it has an id and an absolute time. */
export interface PriceObservation {
  menuItem: MenuItem;
  priceCents: number;
  source: PriceSource;
  ageDays: number;
}

interface Pricing {
  /** Today's döner price; the other categories follow from it. */
  donerPriceCents: number;
  /** The shop changes its prices by multiples of this amount. */
  stepCents: number;
}

export function createObservation(
  menuItem: MenuItem,
  { donerPriceCents, stepCents }: Pricing,
  ageDays: number,
  source: PriceSource = 'community',
): PriceObservation {
  const currentCents = donerPriceCents + SURCHARGES_CENTS[menuItem.category];
  const riseCents = roundToStep((currentCents * YEARLY_PRICE_RISE * ageDays) / 365, stepCents);
  return { menuItem, priceCents: currentCents - riseCents, source, ageDays };
}

/** The menu consists of the observed items. Every price field is derived from the reports, by the server's rules. */
export function attachMenu(
  shop: Shop,
  hours: OpeningHours,
  observations: PriceObservation[],
  now: Date,
): GeneratedShop {
  const priceReports = observations.map(({ menuItem, priceCents, source, ageDays }, index) => ({
    id: `demo-report-${index}`,
    shopId: shop.id,
    menuItemId: menuItem.id,
    category: menuItem.category,
    priceCents,
    source,
    reportedBy: null,
    reportedAtMs: Math.round(now.getTime() - ageDays * DAY_MS),
  }));
  const { shopPrices, itemPrices } = derivePrices(priceReports, now);
  const observedItems = [...new Set(observations.map(({ menuItem }) => menuItem))];
  const menuItems = observedItems.map((item) => ({ ...item, price: itemPrices[item.id] ?? null }));
  const menuMeats = MEATS.filter((meat) => menuItems.some((item) => item.meat === meat));
  return { shop: { ...shop, ...shopPrices, menuMeats }, hours, menuItems, priceReports };
}
