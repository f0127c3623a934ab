import { captureAllVariants } from '../support/screenshots';

captureAllVariants('onboarding', async (app) => {
  await app.launchApp({ isFreshInstall: true });
  await app.saveScreenshot('onboarding-language');
  await app.pressButtons('common.actions.continue');
  await app.saveScreenshot('onboarding-location');
  await app.pressButtons('common.actions.continue');
  await app.saveScreenshot('onboarding-permission');
});
