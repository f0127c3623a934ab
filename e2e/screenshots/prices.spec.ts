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

captureAllVariants('price index', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ path: '/prices', position: BERLIN_POSITION });
  await page.getByText(t('prices.ownCity')).waitFor();
  await saveScreenshot('prices-germany');

  await page.getByText(t('prices.map.title')).evaluate((element) => element.parentElement.scrollIntoView());
  await saveScreenshot('prices-state-map');

  await page.getByRole('button', { name: new RegExp(`^${t('common.states.DE-SN')}:`) }).click();
  await page.getByRole('heading', { name: t('prices.ranking.state') }).waitFor();
  await saveScreenshot('prices-state');

  await page.getByRole('button', { name: t('prices.search.title') }).click();
  await page.getByLabel(t('prices.search.label')).fill('Lei');
  const leipzig = page.getByRole('dialog').getByRole('button', { name: 'Leipzig' });
  await leipzig.waitFor();
  await saveScreenshot('prices-search');

  await leipzig.click();
  await page.getByRole('heading', { name: t('prices.ranking.city') }).waitFor();
  await saveScreenshot('prices-city');

  await page.getByRole('button', { name: t('prices.method.title') }).click();
  await saveScreenshot('prices-method');
});

captureAllVariants('rising shop price', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ path: await createShopTrendPath([650, 650, 670, 700, 700, 700, 720, 750, 750, 750, 780, 800]) });
  await page.getByRole('button', { name: t('prices.openShop') }).waitFor();
  await saveScreenshot('prices-shop-rising');
});

captureDefaultVariant('missing months', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ path: await createShopTrendPath([null, 700, null, 750]) });
  await page.getByRole('button', { name: t('prices.openShop') }).waitFor();
  await saveScreenshot('prices-missing-months');

  await page.context().setOffline(true);
  await saveScreenshot('prices-offline-cached');

  await page.getByRole('radio', { name: t('common.germany') }).click();
  await page.getByText(t('common.offline.message')).waitFor();
  await saveScreenshot('prices-offline');
});

captureDefaultVariant('shop without a price', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ path: await createShopTrendPath([650, 650, 700, null, null, null, null]) });
  await page.getByText(t('prices.sparse.shop')).waitFor();
  await saveScreenshot('prices-shop-unpriced');
});

captureDefaultVariant('cities without enough data', async ({ page, t, launchApp, saveScreenshot }) => {
  const { docs } = await db.collection('priceIndex').where('pricedShopCount', '==', 2).get();
  const sparseCity = docs.find((snapshot) => snapshot.get('ranking').length > 3);
  await launchApp({ path: `/prices?areaId=${sparseCity.id}` });
  await page.getByRole('heading', { name: t('prices.sparse.title') }).waitFor();
  await saveScreenshot('prices-sparse');

  await page.getByRole('button', { name: t('prices.search.title') }).click();
  await page.getByLabel(t('prices.search.label')).fill('Arnis');
  await page.getByRole('button', { name: /^Arnis / }).click();
  await page.getByText(t('prices.empty.message')).waitFor();
  await saveScreenshot('prices-empty');
});
