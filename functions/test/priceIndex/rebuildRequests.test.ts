import { DAY_MS } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { BulkWriter } from 'firebase-admin/firestore';
import { createModerationBackend } from '../moderation/moderationFixtures';
import { countReads } from '../support/countReads';
import { readDocument, seedDocument } from '../support/documents';

let backend;

async function runSchedules() {
  await backend.runSchedule('publishShopTiles');
  const readCount = await countReads(() => backend.runSchedule('rebuildPriceIndex'));
  return { isRebuilt: readCount > 1 };
}

/** Runs `runOperation` in the next rebuild, after it has read the shops and before it records its completion. */
function injectIntoRebuild(runOperation: () => Promise<unknown>) {
  jest.spyOn(BulkWriter.prototype, 'close').mockImplementationOnce(async function (this: BulkWriter) {
    await this.close();
    await runOperation();
  });
}

async function publishPricedVisit(id: string) {
  await backend.logVisit({ id, priceCents: 700 });
  await backend.runSchedule('publishShopTiles');
}

beforeEach(async () => {
  backend = await createModerationBackend();
  await backend.logVisit({ id: 'first', priceCents: 700 });
  await runSchedules();
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['a visit without a price', () => backend.logVisit()],
  ['a dürüm price', () => backend.logVisit({ menuItemId: 'durum-veal', priceCents: 800 })],
  ['a changed rating', () => backend.updateVisit({ id: 'first', priceCents: 700, stars: 1 })],
  ['a submitted shop', () => backend.submitShop()],
  ['a rejected shop', async () => backend.rejectItem(await backend.submitShop())],
])('does not rebuild after %s', async (_description, applyChange) => {
  await applyChange();

  expect(await runSchedules()).toEqual({ isRebuilt: false });
});

it.each([
  ['a döner price', () => backend.logVisit({ priceCents: 800 })],
  [
    'a price that counts only for its month',
    () => backend.logVisit({ priceCents: 600, visitedAtMs: NOW.getTime() - 120 * DAY_MS }),
  ],
  ['a deleted price', () => backend.deleteVisit('first')],
  ['an approved shop', async () => backend.approveItem(await backend.submitShop())],
])('rebuilds after %s', async (_description, applyChange) => {
  await applyChange();

  expect(await runSchedules()).toEqual({ isRebuilt: true });
});

it('rebuilds after a price and a later rating of the same shop', async () => {
  await backend.logVisit({ id: 'priced', priceCents: 800 });
  await backend.logVisit({ id: 'unpriced' });

  expect(await runSchedules()).toEqual({ isRebuilt: true });
});

it('follows a price that is published during a rebuild', async () => {
  await publishPricedVisit('second');
  injectIntoRebuild(() => publishPricedVisit('third'));
  await backend.runSchedule('rebuildPriceIndex');

  await runSchedules();

  expect(await readDocument('priceIndex/DE')).toMatchObject({ reportCount: 3 });
});

it('repeats a failed rebuild', async () => {
  await publishPricedVisit('second');
  injectIntoRebuild(() => Promise.reject(new Error('Injected failure')));
  await expect(backend.runSchedule('rebuildPriceIndex')).rejects.toThrow('Injected failure');

  expect(await runSchedules()).toEqual({ isRebuilt: true });
});

it('rebuilds once after a build that version 1.0.0 recorded', async () => {
  await seedDocument('priceIndexBuilds/latest', { tileRevision: 1, month: '2027-01' });
  await seedDocument('shopChanges/shop-1', { changeId: 'unpublished' });

  expect([await runSchedules(), await runSchedules()]).toEqual([{ isRebuilt: true }, { isRebuilt: false }]);
});
