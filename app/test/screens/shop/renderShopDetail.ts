import { createStandardMenuItem } from '@drehpunkt/domain';
import { createShopFixture } from '@drehpunkt/domain/test/fixtures';
import { advanceTimers } from '../../support/advanceTimers';
import { renderApp } from '../../support/renderApp';

export const COMMUNITY_PRICE = { priceCents: 750, source: 'community', reportCount: 3, reportDate: '2027-01-05' };

export function createMenuDocuments(price = COMMUNITY_PRICE) {
  return { 'shops/shop-1/menuItems/doner-veal': { ...createStandardMenuItem('shop-1', 'doner', 'veal'), price } };
}

/** `shop` overrides the fixture's fields; `null` leaves the document out. */
export async function renderShopDetail({ shop = {}, documents = {}, callables = {}, ...options } = {}) {
  const app = await renderApp({
    route: 'ShopDetail',
    params: { shopId: 'shop-1' },
    documents: { ...(shop && { 'shops/shop-1': createShopFixture(shop) }), ...documents },
    callables: {
      listReviews: () => ({ reviews: [], nextCursor: null }),
      getOwnShopReports: () => ({ factAnswers: {}, recentlyPricedItemIds: [] }),
      ...callables,
    },
    ...options,
  });
  // The segments start their queries once the shop has loaded.
  await advanceTimers(10);
  return app;
}
