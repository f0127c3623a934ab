import { createShop, createUser, summarizeShop, UNKNOWN_HOURS, WEEKDAYS } from '../src';
import type { OpeningHours, OpeningInterval, Shop, ShopSummary, User, Visit } from '../src';

/** A Saturday. */
export const NOW = new Date('2027-01-09T13:00:00+01:00');

export const BERLIN = { municipalityKey: '11000000', city: 'Berlin', state: 'DE-BE' } as const;

export function createShopFixture(overrides: Partial<Shop> = {}): Shop {
  return createShop({ id: 'shop-1', name: 'Kanal Grill', lat: 52.4986, lng: 13.4185, ...BERLIN, ...overrides });
}

export function createShopSummaryFixture(overrides: Partial<ShopSummary> = {}): ShopSummary {
  return { ...summarizeShop(createShopFixture(), UNKNOWN_HOURS), ...overrides };
}

export function createHoursFixture(...intervals: OpeningInterval[]): OpeningHours {
  return { intervals, closureDays: [] };
}

export function createDailyHoursFixture(opens: string, closes: string): OpeningHours {
  return createHoursFixture(...WEEKDAYS.map((weekday) => ({ weekday, opens, closes })));
}

export function createUserFixture(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? 'alice';
  return createUser({ id, handle: id, displayName: 'Alice', language: 'en', createdAtMs: 0, ...overrides });
}

export function createVisitFixture(overrides: Partial<Visit> = {}): Visit {
  return {
    id: 'visit-1',
    userId: 'alice',
    shopId: 'shop-1',
    shopName: 'Kanal Grill',
    ...BERLIN,
    menuItemId: 'doner-veal',
    dish: { name: null, category: 'doner', meat: 'veal' },
    stars: 4,
    priceCents: null,
    comment: '',
    photos: [],
    visitedAtMs: NOW.getTime(),
    createdAtMs: NOW.getTime(),
    hidden: false,
    hiddenReason: null,
    hasReply: false,
    ...overrides,
  };
}
