import { captureAllVariants } from '../support/screenshots';

captureAllVariants('onboarding', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ isFreshInstall: true });
  await saveScreenshot('onboarding-language');
  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await saveScreenshot('onboarding-location');
  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await saveScreenshot('onboarding-permission');
});
