import { DAY_MS, HOUR_MS } from '@drehpunkt/domain';
import fc from 'fast-check';
import { runInTransaction } from '../../src/services/transactionScope';
import { hideVisit, restoreVisit } from '../../src/services/visits/visitModeration';
import { readCollection, seedShop } from '../support/documents';
import { clearFirestore } from '../support/testProject';
import { expectShopToMatchVisits, expectUserToMatchVisits, readVisibleVisits } from './recomputation';
import { createVisitBackend } from './visitFixtures';

const USER_IDS = ['alice', 'bob'];
const SHOP_IDS = ['shop-1', 'shop-2'];
const EXPECTED_REFUSAL_CODES = ['price-outlier', 'visit-hidden', 'visit-daily-limit'];

const operationArbitrary = fc.record({
  kind: fc.constantFrom('log', 'log', 'log', 'edit', 'edit', 'delete', 'hide', 'restore', 'advanceDay'),
  userId: fc.constantFrom(...USER_IDS),
  shopId: fc.constantFrom(...SHOP_IDS),
  visitIndex: fc.nat(100),
  // The ages surround the bounds of a week, the weekly chart, the price lifetime and the monthly history.
  ageDays: fc.constantFrom(0, 0, 1, 6, 13, 83, 88, 89, 90, 150, 151, 500),
  ageHours: fc.nat(12),
  fields: fc.record({
    menuItemId: fc.constantFrom('doner-veal', 'doner-veal', 'doner-veggie', 'durum-lamb'),
    stars: fc.integer({ min: 1, max: 5 }),
    priceCents: fc.constantFrom(null, 550, 700, 755, 800, 3000),
    comment: fc.constantFrom('', 'Lecker'),
  }),
});

async function runOperation(backend, operation, operationIndex: number) {
  const { kind, userId, shopId, visitIndex, ageDays, ageHours } = operation;
  if (kind === 'advanceDay') {
    backend.advanceClock(DAY_MS);
    return backend.runSchedule('expireShopPrices');
  }

  const visitedAtMs = backend.context.now.getTime() - ageDays * DAY_MS - ageHours * HOUR_MS;
  const fields = { ...operation.fields, visitedAtMs };
  const visits = kind === 'log' ? [] : await readCollection('visits');
  if (visits.length === 0) return backend.logVisit({ ...fields, id: `visit-${operationIndex}`, shopId }, userId);

  const visit = visits[visitIndex % visits.length];
  if (kind === 'edit') return backend.updateVisit({ ...fields, id: visit.id }, visit.userId);
  if (kind === 'delete') return backend.deleteVisit(visit.id, visit.userId);
  if (kind === 'hide') return runInTransaction(backend.context, (scope) => hideVisit(scope, visit.id, 'Spam'));
  const restoredVisit = visits.find(({ hidden }) => hidden) ?? visit;
  return runInTransaction(backend.context, (scope) => restoreVisit(scope, restoredVisit.id));
}

it('stores the rating, prices and stats of a recomputation after any sequence of visit changes', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 10, maxLength: 20 });

  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    await clearFirestore();
    const backend = await createVisitBackend();
    await seedShop({ id: 'shop-2', name: 'Dom Kebap', municipalityKey: '05315000', city: 'Köln', state: 'DE-NW' });

    for (const [index, operation] of operations.entries()) {
      await runOperation(backend, operation, index).catch((error) => {
        if (!EXPECTED_REFUSAL_CODES.includes(error.details?.code)) throw error;
      });
    }

    const visits = await readVisibleVisits();
    for (const shopId of SHOP_IDS) await expectShopToMatchVisits(shopId, visits, backend.context.now);
    for (const userId of USER_IDS) await expectUserToMatchVisits(userId, visits, backend.context.now);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 15, endOnFailure: true });
});
