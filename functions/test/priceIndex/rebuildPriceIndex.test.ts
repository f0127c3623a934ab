import { DAY_MS, HOUR_MS } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { updateShop } from '../../src/services/shops/shopDocuments';
import { countReads } from '../support/countReads';
import { readCollection, readDocument, seedShop } from '../support/documents';
import { createTestBackend } from '../support/testBackend';
import { db } from '../support/testProject';

const BERLIN_PATH = 'priceIndex/11000000';
const LEIPZIG = { municipalityKey: '14713000', city: 'Leipzig', state: 'DE-SN' } as const;

let backend;

function createPriceFields(priceCents: number, reportCount = 2) {
  return {
    price: { priceCents, reportCount, source: 'community' as const, reportDate: '2027-01-08' },
    monthlyPrices: { '2026-02': { priceCents: 600, reportCount: 1 }, '2027-01': { priceCents, reportCount } },
  };
}

async function runSchedules() {
  await backend.runSchedule('publishShopTiles');
  await backend.runSchedule('rebuildPriceIndex');
}

async function applyShopChange(shopId: string, fields) {
  await db.runTransaction(async (transaction) => updateShop(db, transaction, shopId, fields));
  backend.advanceClock(HOUR_MS);
  await runSchedules();
}

beforeEach(async () => {
  backend = createTestBackend();
  await Promise.all([
    seedShop({ id: 'berlin-1', ...createPriceFields(700) }),
    seedShop({ id: 'berlin-2', ...createPriceFields(750) }),
    seedShop({ id: 'berlin-3', ...createPriceFields(900) }),
    seedShop({ id: 'pending', status: 'pending', ...createPriceFields(950) }),
    seedShop({ id: 'leipzig-1', ...LEIPZIG, ...createPriceFields(600) }),
  ]);
  await runSchedules();
});

it('writes Germany, each state and each city from the active shops', async () => {
  expect(await readCollection('priceIndex')).toMatchObject([
    { id: '11000000', priceCents: 750, pricedShopCount: 3, reportCount: 6 },
    { id: '14713000', priceCents: null, pricedShopCount: 1 },
    { id: 'DE', priceCents: 725, pricedShopCount: 4 },
    { id: 'DE-BE', priceCents: 750 },
    { id: 'DE-SN', priceCents: null },
  ]);
});

it('reads one document when nothing has changed', async () => {
  expect(await countReads(() => backend.runSchedule('rebuildPriceIndex'))).toBe(1);
});

it.each([
  ['a new price', 'berlin-2', createPriceFields(800), { priceCents: 800 }],
  ['a report that confirms the price', 'berlin-2', createPriceFields(750, 3), { reportCount: 7 }],
  ['an expired price', 'berlin-2', { price: null }, { priceCents: null }],
  ['a hidden shop', 'berlin-2', { status: 'hidden' }, { pricedShopCount: 2 }],
  ['a moved shop', 'berlin-2', LEIPZIG, { pricedShopCount: 2 }],
  ['a renamed shop', 'berlin-1', { name: 'Ufer Döner' }, { ranking: [{ name: 'Ufer Döner' }, {}, {}] }],
  ['an approved shop', 'pending', { status: 'active' }, { priceCents: 825 }],
])('follows %s', async (_description, shopId, fields, expectedArea) => {
  await applyShopChange(shopId, fields);

  expect(await readDocument(BERLIN_PATH)).toMatchObject(expectedArea);
});

it('writes only the areas that changed', async () => {
  await applyShopChange('leipzig-1', createPriceFields(800));

  const writtenAreas = (await readCollection('priceIndex')).filter((area) => area.updatedAtMs > NOW.getTime());
  expect(writtenAreas.map((area) => area.id)).toEqual(['14713000', 'DE']);
});

it('deletes an area that has no shop any more', async () => {
  await applyShopChange('leipzig-1', { status: 'hidden' });

  expect((await readCollection('priceIndex')).map((area) => area.id)).toEqual(['11000000', 'DE', 'DE-BE']);
});

it('drops the oldest month when a new one begins', async () => {
  backend.advanceClock(23 * DAY_MS);

  await backend.runSchedule('rebuildPriceIndex');

  expect((await readDocument(BERLIN_PATH)).monthlyCents).toEqual({ '2027-01': 750 });
});
