import type { Page } from '@playwright/test';
import { expect, openApp, test } from '../support/app';
import { createTestUser, db } from '../support/backend';

async function openSettings(page: Page) {
  const user = await createTestUser();
  await openApp(page, { userId: user.id, path: '/settings' });
  return user;
}

async function readUser(userId: string) {
  return (await db.doc(`users/${userId}`).get()).data();
}

test('a user can still write their settings after a restart', async ({ page }) => {
  const user = await openSettings(page);

  await page.reload();
  await page.getByRole('switch', { name: /Offers/ }).click();

  await expect.poll(() => readUser(user.id)).toMatchObject({ notifyOffers: false });
});

test('signing out offline leaves nothing of the user in storage', async ({ page, context }) => {
  const user = await openSettings(page);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('You’re signed out.')).toBeVisible();
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toContain(user.id);
});

test('language and theme follow the account to a second device', async ({ page, secondPage }) => {
  const user = await openSettings(page);
  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('heading', { name: 'Einstellungen' }).waitFor();

  await openApp(secondPage, { userId: user.id, path: '/settings' });

  await expect(secondPage.getByRole('tab', { name: 'Dunkel', selected: true })).toBeVisible();
});

test('choosing Arabic stores the language and reloads into a right-to-left layout', async ({ page }) => {
  const user = await openSettings(page);

  await Promise.all([page.waitForEvent('load'), page.getByRole('radio', { name: 'العربية' }).click()]);

  const mapTab = await page.getByRole('tab', { name: 'الخريطة' }).boundingBox();
  const profileTab = await page.getByRole('tab', { name: 'حسابي' }).boundingBox();
  expect(mapTab.x).toBeGreaterThan(profileTab.x);
  expect(await readUser(user.id)).toMatchObject({ language: 'ar' });
});
