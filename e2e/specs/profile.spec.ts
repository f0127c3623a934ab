import { createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from '../support/app';
import { createTestShop, createTestUser, db } from '../support/backend';
import { logVisitAs } from '../support/visits';

async function openProfileWithVisits(page: Page, pricesCents: number[]) {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop()]);
  for (const priceCents of pricesCents) await logVisitAs(user.id, shop.id, { priceCents });
  await openApp(page, { userId: user.id, path: '/profile' });
}

function getStat(page: Page, label: string) {
  return page.getByText(label, { exact: true }).locator('xpath=preceding-sibling::*');
}

test('the stats follow an edited visit', async ({ page }) => {
  await openProfileWithVisits(page, [700, 800]);

  await page.getByRole('button', { name: /Kanal Grill.*€8\.00/ }).click();
  await page.getByLabel('Paid').fill('9,50');
  await page.getByRole('button', { name: /^Save/ }).click();

  await expect(getStat(page, 'Spent')).toHaveText('€16.50');
  await expect(getStat(page, 'Average')).toHaveText('€8.25');
});

test('the history and the stats follow a deleted visit', async ({ page }) => {
  await openProfileWithVisits(page, [700, 800]);
  await page.getByRole('button', { name: 'All visits' }).click();

  await page.getByRole('button', { name: /Kanal Grill.*€8\.00/ }).click();
  await page.getByRole('button', { name: 'Delete visit' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: /Kanal Grill/ })).toHaveText([/€7\.00/]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getStat(page, 'Visits')).toHaveText('1');
});

test('the history pages through visits with equal times', async ({ page }) => {
  const user = await createTestUser();
  const batch = db.batch();
  for (let index = 10; index < 35; index++) {
    const visit = createVisitFixture({ id: `${user.id}_${index}`, userId: user.id, shopName: `Shop ${index}` });
    batch.set(db.doc(`visits/${visit.id}`), visit);
  }
  await batch.commit();
  await openApp(page, { userId: user.id, route: { name: 'VisitHistory' } });

  await page.getByRole('button', { name: /Shop 34/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: /Shop 10/ })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the profile shows an edited display name', async ({ page }) => {
  const user = await createTestUser();
  await openApp(page, { userId: user.id, route: { name: 'EditProfile' } });

  await page.getByLabel('Display name').fill('Ayşe <b>');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Ayşe <b>' })).toBeVisible();
});
