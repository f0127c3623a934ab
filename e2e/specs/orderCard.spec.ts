import type { Page } from '@playwright/test';
import { expect, openApp, test } from '../support/app';
import { createTestShop } from '../support/backend';
import { pressButtons } from '../support/buttons';

async function openShop(page: Page) {
  const shop = await createTestShop();
  await openApp(page, { path: `/shops/${shop.id}` });
  await page.getByRole('heading', { name: shop.name }).waitFor();
  return shop;
}

async function showChickenDurumOrder(page: Page) {
  await pressButtons(page, /^Order card/);
  await page.getByRole('radio', { name: 'Dürüm' }).click();
  await page.getByRole('radio', { name: 'Chicken' }).click();
  await page.getByRole('checkbox', { name: 'Hot' }).click();
  await pressButtons(page, 'Show at the counter');
}

test('order card: an offline guest shows an order in German and Turkish', async ({ page }) => {
  await openShop(page);
  await page.context().setOffline(true);

  await showChickenDurumOrder(page);

  await expect(page.getByText('Mit Knoblauchsoße und scharfer Soße.')).toBeVisible();
  await page.getByRole('tab', { name: 'Türkçe' }).click();
  await expect(page.getByText('Bir tavuk döner dürüm, lütfen.')).toBeVisible();
});

test('order card: the order survives a restart', async ({ page }) => {
  const shop = await openShop(page);
  await showChickenDurumOrder(page);

  await page.goto(`/shops/${shop.id}`);
  await pressButtons(page, /^Order card/, 'Show at the counter');

  await expect(page.getByText('Einen Dürüm mit Hähnchen, bitte.')).toBeVisible();
});
