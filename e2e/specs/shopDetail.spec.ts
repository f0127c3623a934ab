import { addDays, createShopLink, DEEP_LINK_PREFIX, getBerlinDate } from '@drehpunkt/domain';
import { expect, openApp, test } from '../support/app';
import { callFunctionAs, createTestShop, createTestUser, createUniqueId, db, runSchedule } from '../support/backend';
import { createTestCity } from '../support/priceFixtures';
import { signInWithCode } from '../support/signIn';

/** The random position makes it the nearest shop to a user who stands there, also after earlier runs. */
function createUniqueShop() {
  return createTestShop({
    ...createTestCity('Teststadt'),
    name: createUniqueId('Grill'),
    lat: 49.5 + Math.random() / 20,
  });
}

test('deep link: opens the shop above the map', async ({ page }) => {
  const shop = await createUniqueShop();

  await openApp(page, { path: createShopLink(shop.id).replace(DEEP_LINK_PREFIX, '/') });
  await expect(page.getByRole('heading', { name: shop.name })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('offers: a guest sees only the active offer that is valid today', async ({ page }) => {
  const shop = await createUniqueShop();
  const today = getBerlinDate(new Date());
  const offer = {
    shopId: shop.id,
    authorId: 'owner',
    body: '',
    status: 'active',
    createdAtMs: 0,
    validFrom: today,
    validTo: today,
  };
  const overridesById = {
    current: {},
    hidden: { status: 'hidden' },
    expired: { validFrom: addDays(today, -1), validTo: addDays(today, -1) },
    future: { validFrom: addDays(today, 1), validTo: addDays(today, 1) },
  };
  for (const [id, overrides] of Object.entries(overridesById)) {
    await db.doc(`shops/${shop.id}/offers/${id}`).set({ ...offer, id, title: `Deal: ${id}`, ...overrides });
  }

  await openApp(page, { path: `/shops/${shop.id}` });

  await expect(page.getByText(/^Deal:/)).toHaveText(['Deal: current']);
});

test("one-tap price: a guest's confirmation is sent after signing in", async ({ page }) => {
  const [shop, firstUser, secondUser] = await Promise.all([createUniqueShop(), createTestUser(), createTestUser()]);
  await callFunctionAs(firstUser.id, 'reportPrice', { shopId: shop.id, menuItemId: 'doner-veal', priceCents: 750 });
  await openApp(page, { path: `/shops/${shop.id}` });
  await expect(page.getByText('Still €7.50?')).toBeVisible();

  await page.getByRole('button', { name: 'Yes' }).first().click();
  await signInWithCode(page, secondUser.email);

  await expect(page.getByText('2 reports · today')).toBeVisible();
  await expect(page.getByText('Still €7.50?')).toBeHidden();
});

test("fact votes: two users' votes make a shop pass the halal filter", async ({ page }) => {
  const [shop, firstUser, secondUser] = await Promise.all([createUniqueShop(), createTestUser(), createTestUser()]);
  const shopRow = page.getByRole('button').filter({ hasText: shop.name });
  await runSchedule('publishShopTiles');
  await openApp(page, { userId: firstUser.id, position: shop });
  await page.getByRole('button', { name: /^\d+ shops?$/ }).click();
  await shopRow.click();

  await expect(page.getByText('Is the meat here halal?')).toBeVisible();
  await page.getByRole('button', { name: 'Yes' }).click();
  await expect(page.getByText('Can you pay by card?')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Halal' }).click();
  await page.getByRole('button', { name: /^Show \d+ shop|^No matching shop/ }).click();
  await expect(shopRow).toBeHidden();

  await callFunctionAs(secondUser.id, 'submitFactVote', { shopId: shop.id, answers: { halal: true } });
  await runSchedule('publishShopTiles');

  await expect(shopRow).toBeVisible();
});
