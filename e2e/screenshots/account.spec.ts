import { createTestUser } from '../support/backend';
import { captureDefaultVariant } from '../support/screenshots';

captureDefaultVariant('export and deletion', async ({ page, t, ...app }) => {
  await app.launchApp({ userId: (await createTestUser()).id, route: { name: 'Settings' } });
  await app.captureSubmission('account-export', 'exportAccountData', () => app.pressButtons('settings.export.title'));
  await page.getByText(t('errors.offline')).waitFor({ state: 'hidden' });

  await app.pressButtons('settings.deleteAccount', 'settings.deletion.submit');
  await app.saveScreenshot('account-delete-invalid');

  await page.getByRole('textbox').fill(t('settings.deletion.word'));
  await app.captureSubmission('account-delete', 'deleteAccount', () => app.pressButtons('settings.deletion.submit'));

  await app.pressButtons('settings.deletion.submit');
  await app.saveScreenshot('account-deleted', 'settings.deletion.done');
});
