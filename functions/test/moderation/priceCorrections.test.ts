import { getPastMs } from '@drehpunkt/domain/test/prices/reportFixtures';
import { readDocument } from '../support/documents';
import { createModerationBackend } from './moderationFixtures';

let backend;

async function correctPrice(priceCents: number) {
  const dish = { name: null, category: 'doner', meat: 'veal' };
  await backend.approveItem(
    await backend.submitCorrection({ kind: 'price', menuItemId: 'doner-veal', dish, priceCents }),
  );
}

beforeEach(async () => {
  backend = await createModerationBackend();
});

describe.each(['community', 'owner'])('a corrected %s price of an earlier month', (source) => {
  beforeEach(async () => {
    await backend.addReport({ priceCents: 650, source, reportedAtMs: getPastMs(30) });
    await correctPrice(750);
  });

  it('stays in the monthly history', async () => {
    expect((await readDocument('shops/shop-1')).monthlyPrices).toEqual({
      '2026-12': { priceCents: 650, reportCount: 1 },
      '2027-01': { priceCents: 750, reportCount: 1 },
    });
  });

  it('does not count when a later report updates the current price', async () => {
    await backend.addReport({ priceCents: 850 });

    expect((await readDocument('shops/shop-1')).price).toMatchObject({ priceCents: 800, reportCount: 2 });
  });
});

it.each([
  ['an outlier of an earlier month', { priceCents: 75, reportedAtMs: getPastMs(30) }],
  ['a price of the same month', { priceCents: 650, reportedAtMs: getPastMs(1) }],
])('removes %s from the monthly history', async (_description, report) => {
  await backend.addReport(report);

  await correctPrice(750);

  expect((await readDocument('shops/shop-1')).monthlyPrices).toEqual({
    '2027-01': { priceCents: 750, reportCount: 1 },
  });
});
