import { createTestUser } from '../support/backend';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

captureAllVariants('settings', async ({ page, t, language, ...app }) => {
  await app.launchApp({ userId: (await createTestUser({ language })).id, route: { name: 'Settings' } });
  await app.saveScreenshot('settings-top', 'settings.notifications.undetermined');

  await page.evaluate(() => localStorage.setItem('preview.pushPermission', 'blocked'));
  await app.pressButtons('settings.notifications.allow');
  await app.saveScreenshot('settings-notifications-denied', 'settings.notifications.denied');

  await page.getByRole('button', { name: t('legal.titles.credits') }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-bottom');

  for (const pageName of ['imprint', 'privacy', 'communityRules', 'credits']) {
    await app.pressButtons(`legal.titles.${pageName}`);
    await app.saveScreenshot(`settings-${pageName}`);
    await app.closeScreen();
  }

  await app.pressButtons('settings.deleteAccount');
  await app.saveScreenshot('account-delete', 'settings.deletion.title');
});

captureDefaultVariant('offline settings', async ({ page, ...app }) => {
  await app.launchApp({ userId: (await createTestUser()).id, path: '/profile' });
  await app.waitForText('profile.empty.title');
  await app.pressButtons('settings.title');
  await page.context().setOffline(true);
  await page.getByRole('switch').first().click();
  await app.saveScreenshot('settings-offline', 'errors.offline');
});
