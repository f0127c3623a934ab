import { DAY_MS, type PriceReport } from '../../src';
import { NOW } from '../fixtures';

let reportCount = 0;

/** Returns the time `dayCount` times 24 hours before `NOW`. */
export function getPastMs(dayCount: number): number {
  return NOW.getTime() - dayCount * DAY_MS;
}

export function createReportFixture(overrides: Partial<PriceReport> = {}): PriceReport {
  reportCount += 1;
  return {
    id: `report-${reportCount}`,
    shopId: 'shop-1',
    menuItemId: 'doner-veal',
    category: 'doner',
    priceCents: 700,
    source: 'community',
    reportedBy: null,
    reportedAtMs: NOW.getTime(),
    ...overrides,
  };
}
