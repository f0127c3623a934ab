import type { Shop } from '@drehpunkt/domain';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from '../support/app';
import { createTestShop, createTestUser, db } from '../support/backend';
import { createCommunityPrice } from '../support/priceFixtures';
import { signInWithCode } from '../support/signIn';
import { createPhotoFile, createVisitFormDriver } from '../support/visitForm';

async function openShop(page: Page, shopOverrides: Partial<Shop> = {}) {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop(shopOverrides)]);
  await openApp(page, { userId: user.id, route: { name: 'ShopDetail', params: { shopId: shop.id } } });
  await expect(page.getByRole('button', { name: 'Log visit' })).toBeVisible();
  return { user, form: createVisitFormDriver(page) };
}

async function readVisits(userId: string) {
  return (await db.collection('visits').where('userId', '==', userId).get()).docs.map((snapshot) => snapshot.data());
}

/** Their number depends on the time of day. */
async function skipToLastAchievement(page: Page) {
  const nextButton = page.getByRole('button', { name: 'Next achievement' });
  await nextButton.waitFor();
  while (await nextButton.isVisible()) await nextButton.click();
}

test('check 5: a visit with a price and two photos reaches the rating and the stats', async ({ page }) => {
  const { form } = await openShop(page);

  await form.pressButton('Log visit');
  await form.rateVealDoner(4);
  await form.enterPrice('7,50');
  await form.addPhotos(await createPhotoFile('doner'), await createPhotoFile('plate'));
  await form.saveVisit();
  await skipToLastAchievement(page);

  await expect(page.getByRole('button', { name: 'Report more menu items' })).toBeVisible();
  await form.pressButton('Done');
  await expect(page.getByRole('img', { name: '4.0 of 5 stars' })).toBeVisible();
  await form.pressButton('Back');
  await expect(page.getByText('Spent').locator('..')).toContainText('€7.50');
  await expect(page.getByText(/2 photos/)).toBeVisible();
});

test('check 6: a price of €25 is refused where the döner costs €7', async ({ page }) => {
  const { user, form } = await openShop(page, { price: createCommunityPrice(700) });

  await form.pressButton('Log visit');
  await form.rateVealDoner();
  await form.enterPrice('25');
  await form.saveVisit();

  await expect(page.getByRole('alert')).toHaveText('We can’t accept this price.');
  await expect(page.getByText('The current price is €7.00')).toBeVisible();
  expect(await readVisits(user.id)).toEqual([]);
});

test('check 7: the first visit earns its achievement', async ({ page }) => {
  const { user, form } = await openShop(page);

  await form.pressButton('Log visit');
  await form.rateVealDoner();
  await form.saveVisit();

  await expect(page.getByRole('heading', { name: 'First visit' })).toBeVisible();
  expect((await db.doc(`profiles/${user.id}/achievements/first-visit`).get()).exists).toBe(true);
});

test('check 11: a visit logged offline is pending and uploads once after reconnecting', async ({ page }) => {
  const { user, form } = await openShop(page);
  const postedFunctions = [];
  page.on('request', (request) => postedFunctions.push(...(request.url().match(/uploadPhoto|logVisit/) ?? [])));

  await page.context().setOffline(true);
  await form.pressButton('Log visit');
  await form.rateVealDoner();
  await form.addPhotos(await createPhotoFile('doner'));
  await form.saveVisit();
  await expect(page.getByText('Pending sync').filter({ visible: true })).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'First visit' })).toBeVisible();
  expect(await readVisits(user.id)).toMatchObject([{ stars: 4, photos: [{ width: 800, height: 600 }] }]);
  expect(postedFunctions).toEqual(['uploadPhoto', 'logVisit']);
});

test('a queued visit and its compressed 12-megapixel photo survive a restart', async ({ page }) => {
  const { user, form } = await openShop(page);
  await page.route('**/uploadPhoto?*', (route) => route.abort());
  await form.pressButton('Log visit');
  await form.rateVealDoner();
  await form.addPhotos(await createPhotoFile('doner', 4032, 3024));
  await page.getByRole('button', { name: /retry upload/ }).waitFor();
  await form.saveVisit();
  await form.pressButton('Keep photos and send later');
  await page.getByRole('heading', { name: 'Saved on your phone' }).waitFor();

  await page.goto('/profile');
  await page.unroute('**/uploadPhoto?*');

  await expect(page.getByRole('heading', { name: 'First visit' })).toBeVisible({ timeout: 90_000 });
  expect(await readVisits(user.id)).toMatchObject([{ photos: [{ width: 1600, height: 1200 }] }]);
});

test('a guest who presses "Log visit" signs in and lands in the form', async ({ page }) => {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop()]);
  await openApp(page, { path: `/shops/${shop.id}` });

  await page.getByRole('button', { name: 'Log visit' }).click();
  await signInWithCode(page, user.email);

  await expect(page.getByRole('heading', { name: 'How was it?' })).toBeVisible();
});
