import { DEMO_USERS } from '../../dev/seed/demoUsers';
import { createTestUser } from '../support/backend';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

captureAllVariants('contributions', async ({ page, ...app }) => {
  await app.launchApp({ userId: DEMO_USERS.deniz.id, route: { name: 'Contributions' } });
  await page.getByText('Hafen Kebap').hover();
  await app.saveScreenshot('contributions-main');

  await page.mouse.wheel(0, 2000);
  await app.saveScreenshot('contributions-bottom');
});

captureDefaultVariant('no contributions', async (app) => {
  await app.launchApp({ userId: (await createTestUser()).id, route: { name: 'Contributions' } });
  await app.saveScreenshot('contributions-empty', 'contributions.list.emptyTitle');
});
