import { DAY_MS } from '@drehpunkt/domain';
import { createReportFixture, getPastMs } from '@drehpunkt/domain/test/prices/reportFixtures';
import { writeRecentReports } from '../../src/services/prices/recentReports';
import { readDocument } from '../support/documents';
import { db } from '../support/testProject';
import { createVisitBackend } from '../visits/visitFixtures';

let backend;

beforeEach(async () => {
  backend = await createVisitBackend();
});

function listAnnouncedPrices() {
  return backend.listEvents('priceChange').map(({ previousCents, priceCents }) => [previousCents, priceCents]);
}

async function runExpiryAfterDays(dayCount: number) {
  backend.advanceClock(dayCount * DAY_MS);
  await backend.runSchedule('expireShopPrices');
}

describe('applyPriceUpdate', () => {
  it('gives the item and the shop an owner price', async () => {
    await backend.addReport({ priceCents: 700 });

    await backend.addReport({ priceCents: 800, source: 'owner' });

    const price = { priceCents: 800, source: 'owner', reportCount: 1, reportDate: '2027-01-09' };
    expect(await readDocument('shops/shop-1/menuItems/doner-veal')).toMatchObject({ price });
    expect(await readDocument('shops/shop-1')).toMatchObject({ price, priceChange: { deltaCents: 100 } });
  });

  it('sends one alert for two rises of 10 cents', async () => {
    await backend.addReport({ priceCents: 800, source: 'owner', reportedAtMs: getPastMs(2) });

    await backend.addReport({ priceCents: 810, source: 'owner', reportedAtMs: getPastMs(1) });
    await backend.addReport({ priceCents: 820, source: 'owner' });

    expect(listAnnouncedPrices().slice(1)).toEqual([[800, 820]]);
  });

  it('activates a pending menu item with its price and meat', async () => {
    const dish = { name: 'Lahmacun', category: 'other', meat: 'lamb' };

    await backend.updatePrices({
      addedMenuItem: { id: 'lahmacun', shopId: 'shop-1', ...dish, status: 'pending', price: null },
      addedReports: [createReportFixture({ menuItemId: 'lahmacun', category: 'other', priceCents: 500 })],
    });

    const menuItem = await readDocument('shops/shop-1/menuItems/lahmacun');
    expect(menuItem).toMatchObject({ status: 'active', price: { priceCents: 500 } });
    expect(await readDocument('shops/shop-1')).toMatchObject({ menuMeats: ['lamb'], price: null });
  });

  it("removes a menu item's price and meat, and keeps its monthly history", async () => {
    await backend.addReport({ priceCents: 700 });

    await backend.updatePrices({ removedMenuItemId: 'doner-veal' });

    expect(await readDocument('shops/shop-1/menuItems/doner-veal')).toMatchObject({ status: 'rejected', price: null });
    expect(await readDocument('shops/shop-1')).toMatchObject({
      menuMeats: [],
      price: null,
      monthlyPrices: { '2027-01': { priceCents: 700 } },
    });
  });

  it('recomputes an old month from the reports of that Berlin month only', async () => {
    await backend.addReport({ priceCents: 900, reportedAtMs: Date.parse('2026-07-01T00:00:00+02:00') });
    await backend.addReport({ priceCents: 600, reportedAtMs: Date.parse('2026-06-01T00:00:00+02:00') });

    await backend.addReport({ priceCents: 700, reportedAtMs: Date.parse('2026-06-30T23:59:59+02:00') });

    expect((await readDocument('shops/shop-1')).monthlyPrices).toEqual({
      '2026-06': { priceCents: 650, reportCount: 2 },
      '2026-07': { priceCents: 900, reportCount: 1 },
    });
  });
});

describe('the cache of recent reports', () => {
  it('is rebuilt from the reports when it is missing', async () => {
    await backend.addReport({ priceCents: 700 });
    await db.doc('recentPriceReports/shop-1').delete();

    await backend.addReport({ priceCents: 800 });

    expect(await readDocument('shops/shop-1')).toMatchObject({ price: { priceCents: 750, reportCount: 2 } });
  });

  it('is deleted when it would exceed the document size limit', async () => {
    await backend.addReport({});
    const reports = Array.from({ length: 8000 }, () => createReportFixture());

    await backend.runWithShop(async (scope) => writeRecentReports(scope, 'shop-1', reports));

    expect(await readDocument('recentPriceReports/shop-1')).toBeUndefined();
  });
});

describe('expireShopPrices', () => {
  it('keeps a price that is 89 days old', async () => {
    await backend.addReport({ priceCents: 700 });

    await runExpiryAfterDays(89);

    expect(await readDocument('shops/shop-1')).toMatchObject({ price: { priceCents: 700 } });
  });

  it('removes a price that is 90 days old from the shop and the item', async () => {
    await backend.addReport({ priceCents: 700 });

    await runExpiryAfterDays(90);

    expect(await readDocument('shops/shop-1')).toMatchObject({ price: null, priceExpiryDate: null });
    expect(await readDocument('shops/shop-1/menuItems/doner-veal')).toMatchObject({ price: null });
  });

  it('sends no alert for a price that expires to nothing', async () => {
    await backend.addReport({ priceCents: 700 });

    await runExpiryAfterDays(90);

    expect(listAnnouncedPrices()).toEqual([[null, 700]]);
  });

  it('announces the community price that replaces an expired owner price', async () => {
    await backend.addReport({ priceCents: 700, source: 'owner', reportedAtMs: getPastMs(89) });
    await backend.addReport({ priceCents: 800 });

    await runExpiryAfterDays(1);

    expect(listAnnouncedPrices().slice(1)).toEqual([[700, 800]]);
  });
});
