import { createUniqueId, readSignInCode } from '../support/backend';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

captureAllVariants('sign-in', async ({ page, t, launchApp, saveScreenshot }) => {
  const email = `${createUniqueId('demo')}@test.example`;
  await launchApp({ route: { name: 'SignInEmail' } });
  await saveScreenshot('auth-email');

  await page.getByLabel(t('auth.email.label')).fill(email);
  await page.getByRole('button', { name: t('auth.email.submit') }).click();
  await page.getByLabel(t('auth.code.label')).fill('4819');
  await saveScreenshot('auth-code');

  await page.getByLabel(t('auth.code.label')).fill(await readSignInCode(email));
  await page.getByLabel(t('auth.account.handle')).waitFor();
  await saveScreenshot('auth-account');
});

captureDefaultVariant('sign-in errors', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ route: { name: 'SignInEmail' } });
  await page.getByLabel(t('auth.email.label')).fill(`${createUniqueId('demo')}@test.example`);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('auth.email.submit') }).click();
  await page.getByText(t('errors.offline')).waitFor();
  await saveScreenshot('auth-email-offline');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: t('auth.email.submit') }).click();
  await page.getByLabel(t('auth.code.label')).fill('000000');
  await page.getByText(t('errors.code-incorrect')).waitFor();
  await saveScreenshot('auth-code-incorrect');
});
