import { expect, openApp, test } from '../support/app';
import { createTestUser, createUniqueId, db } from '../support/backend';
import { requestCode, signInWithCode, submitAccountForm } from '../support/signIn';

test.beforeEach(({ page }) => openApp(page, { route: { name: 'SignInEmail' } }));

test('sign-in: a new address gets an account with the chosen handle', async ({ page }) => {
  const handle = createUniqueId('new');

  await signInWithCode(page, `${handle}@test.example`);
  await submitAccountForm(page, handle);

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  expect((await db.doc(`handles/@${handle}`).get()).exists).toBe(true);
});

test('sign-in: a taken handle is refused at the field', async ({ page }) => {
  const { handle } = await createTestUser();

  await signInWithCode(page, `${createUniqueId('new')}@test.example`);
  await submitAccountForm(page, handle);

  await expect(page.getByText('That handle is taken.')).toBeVisible();
});

test('sign-in: a wrong code is refused with a message', async ({ page }) => {
  const code = await requestCode(page, `${createUniqueId('new')}@test.example`);

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');

  await expect(page.getByText('That code isn’t right.')).toBeVisible();
});

test('sign-in: an unreachable server asks for a retry', async ({ page }) => {
  await page.route('**/requestSignInCode', (route) => route.abort());

  await page.getByLabel('E-mail address').fill('deniz@test.example');
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByText('Check your connection and try again.')).toBeVisible();
});
