import type { Shop } from '@drehpunkt/domain';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from '../support/app';
import { createTestShop, runSchedule } from '../support/backend';
import { createCommunityPrice } from '../support/priceFixtures';

/** At sea, more than 5 km from every demo shop. */
const POSITION = { lat: 54.185, lng: 7.99 };
const MUNICIPALITY = { municipalityKey: '01056025', city: 'Helgoland', state: 'DE-SH' } as const;
/** About 130 m. */
const SHOP_SPACING_DEGREES = 0.002;

const SHOPS: (Partial<Shop> & { priceCents: number })[] = [
  { name: 'Dünen Grill', priceCents: 800, cardPayment: false },
  { name: 'Işık Möwen Grill', priceCents: 600, street: 'Kegelrobbenstraße 5' },
  { name: 'Leuchtturm Grill', priceCents: 900, ratingAvg: 4.8, ratingCount: 200 },
];

function getShopRows(page: Page) {
  return page.getByRole('button', { name: /Grill/ });
}

// The ids are fixed, so a repeated run replaces its own shops.
test.beforeAll(async () => {
  for (const [index, { priceCents, ...fields }] of SHOPS.entries()) {
    await createTestShop({
      id: `test_discovery_${index}`,
      lat: POSITION.lat,
      lng: POSITION.lng + (index + 1) * SHOP_SPACING_DEGREES,
      price: createCommunityPrice(priceCents),
      ...MUNICIPALITY,
      ...fields,
    });
  }
  await runSchedule('publishShopTiles');
});

test('search: an abbreviated address leads to its shop on the map', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'City, address or shop' }).click();

  await page.getByRole('searchbox').pressSequentially('kegelrobbenstr 5 helgoland');
  await page.getByRole('button', { name: /Işık Möwen Grill/ }).click();

  await expect(page.getByRole('button', { name: /Işık Möwen Grill.*24 hours.*€6\.00/ })).toBeVisible();
});

test('search: choosing a town moves the list there', async ({ page }) => {
  await openApp(page, { position: POSITION });
  await page.getByRole('button', { name: 'City, address or shop' }).click();

  await page.getByRole('searchbox').fill('muenster');
  await page.getByRole('button', { name: /^Münster North Rhine-Westphalia/ }).click();
  await page.getByRole('button', { name: /^\d+ shops$/ }).click();

  await expect(page.getByText('MÜNSTER', { exact: true })).toBeVisible();
  await expect(page.getByText(/shops on the map · measured from its centre/)).toBeVisible();
});

test('list: the filter sheet, the map and the list show the same count', async ({ page }) => {
  await openApp(page, { position: POSITION });
  await page.getByRole('checkbox', { name: 'Up to €7' }).click();

  await page.getByRole('button', { name: 'Filters, 1 active' }).click();
  await page.getByRole('button', { name: 'Show 1 shop' }).click();
  await page.getByRole('button', { name: '1 shop', exact: true }).click();

  await expect(getShopRows(page)).toHaveText([/Işık Möwen Grill.*€6\.00−€2\.00/]);
});

test('recommendations: an offline guest gets the nearest, cheapest and best rated shop', async ({ page }) => {
  await openApp(page, { position: POSITION });
  await expect(page.getByRole('button', { name: '3 shops', exact: true })).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Döner now' }).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.locator(getShopRows(page))).toHaveText([/NEARESTDünen/, /CHEAPESTIşık/, /BEST RATEDLeuchtturm/]);
  await expect(sheet).toContainText('About 3 min on foot');
  await expect(sheet).toContainText('€2.00 below median');
  await expect(sheet).toContainText('Cash only');
});
