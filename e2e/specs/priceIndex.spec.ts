import { BERLIN_POSITION, expect, openApp, test } from '../support/app';
import { createTestShop, runSchedule } from '../support/backend';
import { swipeElement } from '../support/gestures';
import { createCommunityPrice, createMonthlyPrices, createTestCity } from '../support/priceFixtures';

async function openShopTrend(page, pricesCents, language) {
  const shop = await createTestShop({ ...createTestCity('Testdorf'), monthlyPrices: createMonthlyPrices(pricesCents) });
  await openApp(page, { path: `/prices?areaId=shop-${shop.id}`, language });
}

async function listCenters(locator) {
  const boxes = await Promise.all((await locator.all()).map((element) => element.boundingBox()));
  return boxes.map((box) => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 }));
}

/** Matches within about 1.6 px. */
function expectCoordinate(coordinate: number) {
  return expect.closeTo(coordinate, -0.5);
}

test('check 8: a city with two priced shops shows "not enough data"', async ({ page }) => {
  const city = createTestCity('Testdorf');
  await createTestShop({ ...city, price: createCommunityPrice(700) });
  await createTestShop({ ...city, price: createCommunityPrice(800) });
  await createTestShop({ ...city, name: 'Unpriced Grill' });
  await runSchedule('publishShopTiles');
  await runSchedule('rebuildPriceIndex');

  await openApp(page, { path: `/prices?areaId=${city.municipalityKey}` });

  await expect(page.getByRole('heading', { name: 'Not enough data' })).toBeVisible();
  await expect(page.getByText('We need the price of 1 more shop to show a median.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Unpriced Grill.*Add price/ })).toBeVisible();
});

test('price index: drills down from a state on the map to a shop', async ({ page }) => {
  await openApp(page, { path: '/prices' });
  const label = page.getByRole('button', { name: /^Bavaria: €/ });
  await label.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const [labelCenter] = await listCenters(label);

  await page.mouse.click(labelCenter.x, labelCenter.y + 30);
  await expect(page.getByRole('heading', { name: 'Bavaria' })).toBeVisible();
  await page.getByRole('button', { name: /^1 / }).first().click();
  await expect(page.getByRole('heading', { name: 'Shops' })).toBeVisible();
  await page.getByRole('button', { name: /^1 / }).first().click();

  await expect(page.getByRole('button', { name: 'Open shop' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(4);
});

test('price index: offers the city that the user is in', async ({ page }) => {
  await openApp(page, { path: '/prices', position: BERLIN_POSITION });

  await page.getByRole('button', { name: 'Prices near you' }).click();

  await expect(page.getByRole('heading', { name: 'Berlin' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Shops' })).toBeVisible();
});

for (const language of ['en', 'ar'] as const) {
  test(`price chart: draws a point at each priced month and none in the gaps (${language})`, async ({ page }) => {
    await openShopTrend(page, [650, 680, null, 700, null, 750], language);
    const points = page.getByTestId('chart-line').locator('circle');
    await expect(points).toHaveCount(4);

    const pointCenters = await listCenters(points);
    const monthCenters = await listCenters(page.getByRole('button', { name: /\d{4}: .*\d\.\d\d/ }));

    expect(pointCenters.map(({ x }) => x)).toEqual(monthCenters.map(({ x }) => expectCoordinate(x)));
  });
}

test('price chart: draws each point at the height of its price', async ({ page }) => {
  await openShopTrend(page, [750, 700, 650], 'en');
  const points = page.getByTestId('chart-line').locator('circle');
  await expect(points).toHaveCount(3);

  const pointCenters = await listCenters(points);
  const tickCenters = await listCenters(page.getByText(/^(7\.50|7\.00|6\.50)$/));

  expect(pointCenters.map(({ y }) => y)).toEqual(tickCenters.map(({ y }) => expectCoordinate(y)));
});

test('price chart: dragging towards the start selects the oldest month', async ({ page }) => {
  await openShopTrend(page, [611, ...Array(11).fill(700)], 'en');
  const months = page.getByRole('button', { name: /\d{4}: €/ });
  await expect(months).toHaveCount(12);
  const centers = await listCenters(months);

  await swipeElement(months.nth(6), centers[0].x - centers[6].x);

  await expect(page.getByText('€6.11')).toBeVisible();
});
