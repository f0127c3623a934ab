import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from '../support/app';
import { createTestShop, createTestUser, db, runSchedule } from '../support/backend';
import { signInWithCode, submitAccountForm } from '../support/signIn';
import { logVisitAs } from '../support/visits';

async function openSettingsWithVisit(page: Page) {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop()]);
  const visitId = await logVisitAs(user.id, shop.id);
  await openApp(page, { userId: user.id, route: { name: 'Settings' } });
  return { user, visitId };
}

async function deleteAccount(page: Page) {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type “DELETE” to confirm').fill('delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
}

test('check 12: deleting the account signs out, and signing in again starts a new empty account', async ({ page }) => {
  const { user, visitId } = await openSettingsWithVisit(page);

  await deleteAccount(page);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signInWithCode(page, user.email);
  await submitAccountForm(page, user.handle);

  await expect(page.getByText('No visits yet')).toBeVisible();
  await runSchedule('processAccountDeletions');
  await expect.poll(async () => (await db.doc(`visits/${visitId}`).get()).exists).toBe(false);
});

test('a deletion whose response is lost leaves nothing of the user in storage', async ({ page, context }) => {
  const { user } = await openSettingsWithVisit(page);
  await page.route('**/deleteAccount', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await deleteAccount(page);

  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toContain(user.id);
});

test('the export is a JSON file with the account and its visits', async ({ page }) => {
  const { user, visitId } = await openSettingsWithVisit(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export my data' }).click(),
  ]);

  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(data).toMatchObject({ account: { email: user.email }, visits: [{ id: visitId, stars: 4 }] });
});
