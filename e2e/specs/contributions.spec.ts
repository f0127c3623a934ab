import { createBoundsAround } from '@drehpunkt/domain';
import { expect, openApp, test } from '../support/app';
import { createTestShop, createTestUser, db } from '../support/backend';

/** In a forest, far from other shops. The id is fixed, so a repeated run replaces its own shop. */
const FOREST_SHOP = { id: 'test_forest', name: 'Wald Grill', lat: 52.97, lng: 13.58 };

test('a new shop gets a duplicate warning, and stays on its creator’s map until it is rejected', async ({ page }) => {
  const [user, existingShop] = await Promise.all([createTestUser(), createTestShop(FOREST_SHOP)]);
  const position = { lat: existingShop.lat, lng: createBoundsAround(existingShop, 22).east };
  await openApp(page, { userId: user.id, position, route: { name: 'AddShop', params: { position } } });

  await page.getByRole('button', { name: 'The shop is here' }).click();
  await expect(page.getByRole('button', { name: /Wald Grill.*22\sm/ })).toBeVisible();
  await page.getByRole('button', { name: 'No, add a new shop' }).click();
  await page.getByRole('textbox', { name: 'Shop name' }).fill('Lichtung Döner');
  await page.getByRole('button', { name: 'Submit shop' }).click();
  await expect(page.getByText('Pending approval')).toBeVisible();

  // Without its cached shops, the restarted app is in the state of another device.
  await page.evaluate(() => localStorage.removeItem('shopOverrides'));
  await page.reload();
  await page.getByRole('button', { name: /^\d+ shops?$/ }).click();
  const pendingRow = page.getByRole('button', { name: /Lichtung Döner.*Pending approval/ });
  await expect(pendingRow).toBeVisible();

  const [submission] = (await db.collection('submissions').where('userId', '==', user.id).get()).docs;
  await db.doc(`shops/${submission.id}`).update({ status: 'hidden', createdBy: null });
  await submission.ref.update({ status: 'rejected' });
  await expect(pendingRow).toBeHidden();
});

test('a reported menu item is pending and heads the paged list of contributions', async ({ page }) => {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop({ lat: 52.6 })]);
  const olderReport = { userId: user.id, status: 'approved', issue: 'other', correction: null, shop: null };
  const batch = db.batch();
  for (let index = 10; index < 26; index++) {
    const id = `${user.id}_${index}`;
    const target = { kind: 'user', userId: user.id };
    batch.set(db.doc(`issueReports/${id}`), { ...olderReport, id, target, text: `Report ${index}`, createdAtMs: 0 });
  }
  await batch.commit();
  await openApp(page, { userId: user.id, route: { name: 'ReportMenuItem', params: { shopId: shop.id } } });

  await page.getByRole('textbox', { name: 'Dish name' }).fill('Adana Dürüm');
  await page.getByRole('radio', { name: 'Dürüm' }).click();
  await page.getByRole('radio', { name: 'Lamb' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('9,50');
  await page.getByRole('button', { name: 'Report dish' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'My contributions' }).click();
  await expect(page.getByRole('button', { name: /In review.*Adana Dürüm.*€9.50/ })).toBeInViewport();

  await page.getByRole('button', { name: 'Show more' }).click();
  await expect(page.getByText('Report 11')).toHaveCount(1);
  await expect(page.getByText('Report 12')).toHaveCount(1);
});
