import type { Page } from '@playwright/test';

/** Presses the buttons in order. A string must equal the whole accessible name. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}
