import { createTestUser } from '../support/backend';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

captureAllVariants('settings', async ({ page, t, language, launchApp, saveScreenshot }) => {
  const user = await createTestUser({ language });
  await page.addInitScript(() =>
    addEventListener('load', () => localStorage.setItem('preview.pushPermission', 'blocked')),
  );
  await launchApp({ userId: user.id, route: { name: 'Settings' } });
  await page.getByText(t('settings.notifications.denied')).waitFor();
  await saveScreenshot('settings-top');

  await page.getByRole('button', { name: t('legal.titles.credits') }).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-bottom');

  await page.getByRole('button', { name: t('legal.titles.privacy') }).click();
  await saveScreenshot('settings-privacy');
});

captureDefaultVariant('settings of a guest', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ route: { name: 'Settings' } });
  await saveScreenshot('settings-guest');

  for (const name of ['imprint', 'communityRules', 'credits']) {
    await page.getByRole('button', { name: t(`legal.titles.${name}`) }).click();
    await saveScreenshot(`settings-${name}`);
    await page.getByRole('button', { name: t('common.actions.back') }).click();
  }

  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await saveScreenshot('profile-guest');
});
