import { UNKNOWN_HOURS } from '@drehpunkt/domain';
import { expect, openApp, test } from '../support/app';
import { createTestUser } from '../support/backend';
import { pressButtons } from '../support/buttons';
import { createOwnedShop } from '../support/ownedShop';
import { readPushMessages } from '../support/pushLog';
import { logVisitAs } from '../support/visits';
import { createWatcher } from '../support/watchlist';

test("owner: hours past midnight, copied to every day, appear on the shop's page", async ({ page }) => {
  const { owner } = await createOwnedShop(UNKNOWN_HOURS);
  await openApp(page, { userId: owner.id, path: '/owner' });

  await pressButtons(page, /^Opening hours/, 'Add hours on Monday', 'Monday closes: 22:00');
  await page.getByLabel('Time', { exact: true }).fill('02:00');
  await pressButtons(page, 'Done', 'Copy Monday to other days', 'Copy hours', 'Save', 'View shop page');
  await pressButtons(page, /Today/);

  await expect(page.getByText('11:00–02:00')).toHaveCount(8);
});

test("owner: a new offer notifies the shop's watcher", async ({ page }) => {
  const { owner, shop } = await createOwnedShop();
  const watcher = await createWatcher([shop.id]);
  await openApp(page, { userId: owner.id, path: '/owner' });

  await pressButtons(page, /^Offers/, 'New offer');
  await page.getByRole('textbox', { name: 'Title' }).fill('Free tea');
  await pressButtons(page, 'Publish');

  await expect(page.getByText('Offer · 7 days left')).toBeVisible();
  await expect
    .poll(() => readPushMessages(watcher.id))
    .toMatchObject([{ type: 'offers', title: shop.name, body: 'New offer: Free tea' }]);
});

test("owner: a reply appears below the review on the shop's page", async ({ page }) => {
  const [{ owner, shop }, eater] = await Promise.all([createOwnedShop(), createTestUser()]);
  await logVisitAs(eater.id, shop.id);
  await openApp(page, { userId: owner.id, path: '/owner' });

  await pressButtons(page, /^Reviews.*1 unanswered/, 'Reply');
  await page.getByRole('textbox', { name: 'Your reply' }).fill('See you soon');
  await pressButtons(page, 'Publish');
  await expect(page.getByText('Reply published')).toBeVisible();
  await pressButtons(page, 'Back', 'View shop page');
  await page.getByRole('tab', { name: 'Reviews' }).click();

  await expect(page.getByText('See you soon')).toBeVisible();
});
