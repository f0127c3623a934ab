import type { Locator, Page } from '@playwright/test';
import { expect, openApp, test } from '../support/app';
import { createTestShop, createTestUser, createUniqueId, db } from '../support/backend';
import { pressButtons } from '../support/buttons';
import { readPushMessages } from '../support/pushLog';
import { createPhotoFile } from '../support/visitForm';
import { logVisitAs } from '../support/visits';
import { createWatcher } from '../support/watchlist';

async function openQueueAsModerator(page: Page) {
  const moderator = await createTestUser({ role: 'moderator' });
  await openApp(page, { userId: moderator.id, path: '/admin' });
}

/** The queue is oldest first and shared with other tests, so this loads further pages as needed. */
async function expectItemCount(page: Page, items: Locator, expectedCount: number) {
  const nextPageButton = page.getByRole('button', { name: 'Show more' });
  await expect(async () => {
    if (await nextPageButton.isVisible()) await nextPageButton.click({ timeout: 2000 });
    expect(await items.count()).toBe(expectedCount);
  }).toPass({ timeout: 60_000 });
}

async function expandItem(page: Page, kindName: RegExp, shopName: string) {
  await page.getByRole('radio', { name: kindName }).click();
  await expectItemCount(page, page.getByText(shopName), 1);
  await page.getByText(shopName).click();
}

async function confirmAction(page: Page, name: string) {
  await pressButtons(page, name);
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('check 10: an approved owner verifies a price, which appears on the shop and notifies its watcher', async ({
  page,
  secondPage: moderatorPage,
}) => {
  const [claimant, shop] = await Promise.all([
    createTestUser(),
    createTestShop({ name: createUniqueId('Grill'), lat: 52.6, lng: 13.3 }),
  ]);
  const watcher = await createWatcher([shop.id]);
  await openApp(page, { userId: claimant.id, path: `/shops/${shop.id}` });

  await page.getByRole('tab', { name: 'Info' }).click();
  await pressButtons(page, /^Claim shop/);
  await pressButtons(page, /^Add proof photo/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Choose from library');
  await (await fileChooser).setFiles(await createPhotoFile('plate'));
  await page.getByRole('textbox', { name: 'Phone verification' }).fill('Call the shop after 15:00');
  await page.getByRole('button', { name: 'Business proof: remove' }).waitFor();
  await pressButtons(page, 'Send claim');
  await expect(page.getByRole('heading', { name: 'We’re checking your claim' })).toBeVisible();

  await openQueueAsModerator(moderatorPage);
  await expandItem(moderatorPage, /^Claims/, shop.name);
  const proofImage = moderatorPage.getByRole('button', { name: /proof/i }).locator('img');
  await expect(proofImage).toHaveJSProperty('naturalWidth', 800);
  await confirmAction(moderatorPage, 'Approve');

  await pressButtons(page, 'Manage shop', /^Menu and prices/, 'Add dish');
  await page.getByRole('radio', { name: 'Veal' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('8,00');
  await pressButtons(page, 'Add to menu');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButtons(page, 'Back', 'View shop page');

  await expect(page.getByRole('button', { name: /Veal Döner.*Verified.*€8.00/ })).toBeVisible();
  await expect
    .poll(() => readPushMessages(watcher.id))
    .toMatchObject([{ type: 'prices', title: shop.name, body: expect.stringContaining('€8.00') }]);
});

test('an added shop becomes public once a moderator approves it', async ({ page, secondPage: moderatorPage }) => {
  const creator = await createTestUser();
  const name = createUniqueId('Imbiss');
  // With a shop at the position from the start, every run gets the duplicate warning.
  const { lat, lng } = await createTestShop({ id: 'test_heath', name: 'Heide Grill', lat: 53.1, lng: 9.95 });
  await openApp(page, { userId: creator.id, route: { name: 'AddShop', params: { position: { lat, lng } } } });

  await pressButtons(page, 'The shop is here', 'No, add a new shop');
  await page.getByRole('textbox', { name: 'Shop name' }).fill(name);
  await pressButtons(page, 'Submit shop');
  await expect(page.getByText('Pending approval')).toBeVisible();

  await openQueueAsModerator(moderatorPage);
  await expandItem(moderatorPage, /^Shops/, name);
  await expect(moderatorPage.getByText('Possible duplicate')).toBeVisible();
  await confirmAction(moderatorPage, 'Approve');
  await expect(moderatorPage.getByRole('heading', { name })).toBeHidden();

  await expect(page.getByText('Pending approval')).toBeHidden();
  await expect(page.getByText(name)).toBeVisible();
  const [submission] = (await db.collection('submissions').where('userId', '==', creator.id).get()).docs;
  expect((await db.doc(`shops/${submission.id}`).get()).data()).toMatchObject({ status: 'active', createdBy: null });
});

test("a reported review leaves the shop's page and rating once a moderator hides it", async ({
  page,
  secondPage: moderatorPage,
}) => {
  const [author, reporter, shop] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestShop({ name: createUniqueId('Grill'), lat: 52.6, lng: 13.3 }),
  ]);
  await logVisitAs(author.id, shop.id, { stars: 1, comment: 'Buy followers' });
  await openApp(page, { userId: reporter.id, path: `/shops/${shop.id}` });

  await page.getByRole('tab', { name: 'Reviews' }).click();
  await pressButtons(page, 'More actions', 'Report review');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await pressButtons(page, 'Send');
  await expect(page.getByText('Thanks! We’ll take a look.')).toBeVisible();

  await openQueueAsModerator(moderatorPage);
  await expandItem(moderatorPage, /^Reports/, shop.name);
  await expect(moderatorPage.getByText('Buy followers')).toBeVisible();
  await confirmAction(moderatorPage, 'Hide');

  await page.reload();
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await expect(page.getByText('Not rated')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No reviews yet' })).toBeVisible();
});

test('the queue pages through items of the same time without a gap or a repetition', async ({ page }) => {
  const moderator = await createTestUser({ role: 'moderator' });
  const shop = { shopId: 'test_missing', shopName: moderator.id, city: 'Berlin' };
  const fields = { ...shop, kind: 'menuItem', status: 'pending', userId: moderator.id, createdAtMs: Date.now() };
  const dish = { name: 'Pide', handle: moderator.handle, category: 'other', meat: 'veal', priceCents: 900 };
  const references = Array.from({ length: 21 }, () => db.collection('submissions').doc());
  await Promise.all(references.map((reference) => reference.set({ ...fields, ...dish, id: reference.id })));
  await openApp(page, { userId: moderator.id, path: '/admin' });

  await page.getByRole('radio', { name: /^Dishes/ }).click();

  await expectItemCount(page, page.getByText(`${shop.shopName} · Berlin`), 21);
  await Promise.all(references.map((reference) => reference.delete()));
});
