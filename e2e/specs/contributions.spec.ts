import { randomUUID } from 'node:crypto';
import { createBoundsAround } from '@drehpunkt/domain';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from '../support/app';
import { callFunctionAs, createTestShop, createTestUser, db } from '../support/backend';
import { pressButtons } from '../support/buttons';

/** In a forest, far from other shops. The id is fixed, so a repeated run replaces its own shop. */
const FOREST_SHOP = { id: 'test_forest', name: 'Wald Grill', lat: 52.97, lng: 13.58 };

async function confirmPositionNearShop(page: Page, distanceMeters: number) {
  const [user, existingShop] = await Promise.all([createTestUser(), createTestShop(FOREST_SHOP)]);
  const position = { lat: existingShop.lat, lng: createBoundsAround(existingShop, distanceMeters).east };
  await openApp(page, { userId: user.id, position, route: { name: 'AddShop', params: { position } } });
  await pressButtons(page, 'The shop is here');
  return user;
}

test('a new shop 22 m from another gets a duplicate warning', async ({ page }) => {
  await confirmPositionNearShop(page, 22);

  await expect(page.getByRole('button', { name: /Wald Grill.*22\sm/ })).toBeVisible();
});

test('a new shop stays on its creator’s map until it is rejected', async ({ page }) => {
  const user = await confirmPositionNearShop(page, 22);
  await pressButtons(page, 'No, add a new shop');
  await page.getByRole('textbox', { name: 'Shop name' }).fill('Lichtung Döner');
  await pressButtons(page, 'Submit shop');
  await expect(page.getByText('Pending approval')).toBeVisible();

  // Without its cached shops, the restarted app is in the state of another device.
  await page.evaluate(() => localStorage.removeItem('shopOverrides'));
  await page.reload();
  await pressButtons(page, /^\d+ shops?$/);
  const pendingRow = page.getByRole('button', { name: /Lichtung Döner.*Pending approval/ });
  await expect(pendingRow).toBeVisible();

  const [submission] = (await db.collection('submissions').where('userId', '==', user.id).get()).docs;
  await db.doc(`shops/${submission.id}`).update({ status: 'hidden', createdBy: null });
  await submission.ref.update({ status: 'rejected' });
  await expect(pendingRow).toBeHidden();
});

test('a reported menu item is listed as in review', async ({ page }) => {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop({ lat: 52.6 })]);
  await openApp(page, { userId: user.id, route: { name: 'ReportMenuItem', params: { shopId: shop.id } } });

  await page.getByRole('textbox', { name: 'Dish name' }).fill('Adana Dürüm');
  await page.getByRole('radio', { name: 'Dürüm' }).click();
  await page.getByRole('radio', { name: 'Lamb' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('9,50');
  await pressButtons(page, 'Report dish', 'Done', /My contributions/);

  await expect(page.getByRole('button', { name: /In review.*Adana Dürüm.*€9.50/ })).toBeInViewport();
});

test('the contributions page through reports of the same time, below a newer menu item', async ({ page }) => {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop({ lat: 52.6 })]);
  const olderReport = { userId: user.id, status: 'approved', issue: 'other', correction: null, shop: null };
  const batch = db.batch();
  for (let index = 10; index < 26; index++) {
    const id = `${user.id}_${index}`;
    const target = { kind: 'user', userId: user.id };
    batch.set(db.doc(`issueReports/${id}`), { ...olderReport, id, target, text: `Report ${index}`, createdAtMs: 0 });
  }
  await batch.commit();
  const dish = { name: 'Pide', category: 'other', meat: 'lamb', priceCents: 900 };
  await callFunctionAs(user.id, 'submitMenuItem', { ...dish, id: randomUUID(), shopId: shop.id });
  await openApp(page, { userId: user.id, route: { name: 'Contributions' } });
  await expect(page.getByRole('button', { name: /Pide/ })).toBeInViewport();

  await pressButtons(page, 'Show more');

  await expect(page.getByText('Report 11')).toHaveCount(1);
  await expect(page.getByText('Report 12')).toHaveCount(1);
});
