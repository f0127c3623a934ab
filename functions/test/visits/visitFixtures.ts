import { createStandardMenuItem, type PriceReport, type Shop } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { createReportFixture } from '@drehpunkt/domain/test/prices/reportFixtures';
import { readPriceState } from '../../src/services/prices/priceState';
import { applyPriceUpdate, type PriceUpdate } from '../../src/services/prices/priceUpdate';
import { readActiveShop } from '../../src/services/shops/shopDocuments';
import { runInTransaction, type TransactionScope } from '../../src/services/transactionScope';
import { seedShop, seedUser } from '../support/documents';
import { createTestBackend } from '../support/testBackend';

export function createVisitRequest(overrides = {}) {
  return {
    id: 'visit-1',
    shopId: 'shop-1',
    menuItemId: 'doner-veal',
    stars: 4,
    visitedAtMs: NOW.getTime(),
    ...overrides,
  };
}

/** Seeds the users `alice` and `bob` and the shop `shop-1`. Calls are made as `alice` by default. */
export async function createVisitBackend() {
  await Promise.all([seedUser({ id: 'alice' }), seedUser({ id: 'bob' }), seedShop()]);
  const backend = createTestBackend();

  function runWithShop(runAttempt: (scope: TransactionScope, shop: Shop) => Promise<unknown>) {
    return runInTransaction(backend.context, async (scope) =>
      runAttempt(scope, await readActiveShop(scope.db, scope.transaction, 'shop-1')),
    );
  }

  function updatePrices(update: Partial<PriceUpdate>) {
    return runWithShop(async (scope, shop) =>
      applyPriceUpdate(scope, await readPriceState(scope, shop), { actorId: null, ...update }),
    );
  }

  return {
    ...backend,
    runWithShop,
    updatePrices,
    logVisit: (fields = {}, userId = 'alice') => backend.callFunction('logVisit', userId, createVisitRequest(fields)),
    updateVisit: (fields = {}, userId = 'alice') =>
      backend.callFunction('updateVisit', userId, createVisitRequest(fields)),
    deleteVisit: (id = 'visit-1', userId = 'alice') => backend.callFunction('deleteVisit', userId, { id }),
    /** Adds a report without a visit for the standard veal döner. */
    addReport: (overrides: Partial<PriceReport>) =>
      updatePrices({
        addedReports: [createReportFixture(overrides)],
        addedMenuItem: createStandardMenuItem('shop-1', 'doner', 'veal'),
      }),
    listEvents: (kind: string) => backend.enqueuedEvents.filter((event) => event.kind === kind),
  };
}
