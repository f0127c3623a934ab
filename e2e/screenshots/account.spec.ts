import { createTestUser } from '../support/backend';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

captureAllVariants('delete account', async ({ page, t, language, launchApp, saveScreenshot }) => {
  const user = await createTestUser({ language });
  await launchApp({ userId: user.id, route: { name: 'DeleteAccount' } });
  await page.getByRole('heading', { name: t('settings.deletion.title') }).waitFor();
  await saveScreenshot('account-delete');
});

captureDefaultVariant('export and deletion states', async ({ page, t, launchApp, saveScreenshot }) => {
  const user = await createTestUser();
  const submitButton = page.getByRole('button', { name: t('settings.deletion.submit') });
  await launchApp({ userId: user.id, route: { name: 'Settings' } });
  await page.route('**/exportAccountData', () => {});
  await page.getByRole('button', { name: t('settings.export.title') }).click();
  await saveScreenshot('account-exporting');

  await page.getByRole('button', { name: t('settings.deleteAccount') }).click();
  await submitButton.click();
  await page.getByText(t('settings.deletion.exportHint')).scrollIntoViewIfNeeded();
  await saveScreenshot('account-delete-invalid');

  await page.getByRole('textbox').fill(t('settings.deletion.word'));
  await page.route('**/deleteAccount', (route) => route.abort(), { times: 1 });
  await submitButton.click();
  await saveScreenshot('account-delete-offline');

  await submitButton.click();
  await page.getByText(t('settings.deletion.done')).waitFor();
  await saveScreenshot('account-deleted');
});
