import { expect, openApp, test } from '../support/app';
import { createTestShop, createTestUser, db } from '../support/backend';
import { swipeElement } from '../support/gestures';
import { readPushMessages } from '../support/pushLog';
import { signInWithCode } from '../support/signIn';
import { logVisitAs } from '../support/visits';
import { createWatcher } from '../support/watchlist';

async function countDeviceTokens(userId: string) {
  return (await db.collection('deviceTokens').where('userId', '==', userId).get()).size;
}

test('watchlist: a guest signs in to watch a shop, which registers the device', async ({ page }) => {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop({ name: 'Watched Grill' })]);
  await openApp(page, { path: `/shops/${shop.id}` });

  await page.getByRole('button', { name: 'Add to watchlist' }).click();
  await signInWithCode(page, user.email);
  await expect(page.getByRole('button', { name: 'Remove from watchlist' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Watchlist' }).click();

  await expect(page.getByRole('button', { name: /Watched Grill.*Open/ })).toBeVisible();
  await expect.poll(() => countDeviceTokens(user.id)).toBe(1);
});

test('watchlist: a swipe removes a shop and undo restores it', async ({ page }) => {
  const shop = await createTestShop({ name: 'Watched Grill' });
  const user = await createWatcher([shop.id]);
  await openApp(page, { userId: user.id, path: '/watchlist' });
  const card = page.getByRole('button', { name: 'Watched Grill' });

  await swipeElement(card, -150);
  await expect(page.getByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('Saved to your watchlist')).toBeVisible();
  await expect(card).toBeVisible();
});

test('watchlist: in Arabic the swipe goes to the right', async ({ page }) => {
  const shop = await createTestShop({ name: 'Watched Grill' });
  const user = await createWatcher([shop.id]);
  await openApp(page, { userId: user.id, language: 'ar', path: '/watchlist' });

  await swipeElement(page.getByRole('button', { name: 'Watched Grill' }), 150);

  await expect(page.getByRole('heading', { name: 'لا محفوظات بعد' })).toBeVisible();
});

test('price alert: a visit with a first price notifies a watcher through the task queue', async () => {
  const shop = await createTestShop({ name: 'Watched Grill' });
  const [watcher, visitor] = await Promise.all([createWatcher([shop.id]), createTestUser()]);

  await logVisitAs(visitor.id, shop.id, { priceCents: 750 });

  await expect
    .poll(() => readPushMessages(watcher.id))
    .toMatchObject([{ type: 'prices', title: 'Watched Grill', body: 'The first price is in: a döner costs €7.50.' }]);
});
