import type { Page } from '@playwright/test';
import { readSignInCode } from './backend';

/** Starts on the e-mail screen and returns the mailed code. */
export async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  return readSignInCode(email);
}

export async function signInWithCode(page: Page, email: string) {
  const code = await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(code);
}

export async function submitAccountForm(page: Page, handle: string, displayName = 'Test User') {
  await page.getByLabel('Handle').fill(handle);
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('button', { name: 'Accept and create account' }).click();
}
