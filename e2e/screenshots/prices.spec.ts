import { BERLIN_POSITION } from '../support/app';
import { createTestShop, db } from '../support/backend';
import { createCommunityPrice, createMonthlyPrices, createTestCity } from '../support/priceFixtures';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

async function createShopTrendPath(pricesCents: (number | null)[]) {
  const shop = await createTestShop({
    ...createTestCity('Testdorf'),
    price: pricesCents.at(-1) && createCommunityPrice(pricesCents.at(-1)),
    monthlyPrices: createMonthlyPrices(pricesCents),
  });
  return `/prices?areaId=shop-${shop.id}`;
}

captureAllVariants('price index', async ({ page, t, ...app }) => {
  await app.launchApp({ path: '/prices', position: BERLIN_POSITION });
  await app.saveScreenshot('prices-germany', 'prices.ownCity');

  await page.getByText(t('prices.map.title')).evaluate((element) => element.parentElement.scrollIntoView());
  await app.saveScreenshot('prices-state-map');

  await page.getByRole('button', { name: new RegExp(`^${t('common.states.DE-SN')}:`) }).click();
  await page.getByRole('heading', { name: t('prices.ranking.state') }).waitFor();
  await app.saveScreenshot('prices-state');

  await app.pressButtons('prices.search.title');
  await page.getByLabel(t('prices.search.label')).fill('Lei');
  const cityResult = page.getByRole('dialog').getByRole('button', { name: 'Leipzig' });
  await cityResult.waitFor();
  await app.saveScreenshot('prices-search');

  await cityResult.click();
  await page.getByRole('heading', { name: t('prices.ranking.city') }).waitFor();
  await app.saveScreenshot('prices-city');

  await app.pressButtons('prices.method.title');
  await app.saveScreenshot('prices-method');
});

captureAllVariants('rising shop price', async (app) => {
  const path = await createShopTrendPath([650, 650, 670, 700, 700, 700, 720, 750, 750, 750, 780, 800]);
  await app.launchApp({ path });
  await app.saveScreenshot('prices-shop-rising', 'prices.openShop');
});

captureDefaultVariant('missing months', async ({ page, ...app }) => {
  await app.launchApp({ path: await createShopTrendPath([null, 700, null, 750]) });
  await app.saveScreenshot('prices-missing-months', 'prices.openShop');

  await page.context().setOffline(true);
  await app.saveScreenshot('prices-offline', 'common.offline.title');
});

captureDefaultVariant('shop without a price', async (app) => {
  await app.launchApp({ path: await createShopTrendPath([650, 650, 700, null, null, null, null]) });
  await app.saveScreenshot('prices-shop-unpriced', 'prices.sparse.shop');
});

captureDefaultVariant('cities without enough data', async ({ page, t, ...app }) => {
  const { docs } = await db.collection('priceIndex').where('pricedShopCount', '==', 2).get();
  const sparseCity = docs.find((snapshot) => snapshot.get('ranking').length > 3);
  await app.launchApp({ path: `/prices?areaId=${sparseCity.id}` });
  await app.saveScreenshot('prices-sparse', 'prices.sparse.title');

  await app.pressButtons('prices.search.title');
  await page.getByLabel(t('prices.search.label')).fill('Arnis');
  await page.getByRole('button', { name: /^Arnis / }).click();
  await app.saveScreenshot('prices-empty', 'prices.empty.message');
});
