import { createTestUser, db } from '../support/backend';
import { captureAllVariants } from '../support/screenshots';

captureAllVariants('crash screen', async ({ page, ...app }) => {
  const { id: userId } = await createTestUser();
  // Logging the expected error would fail the test and open the development overlay.
  await page.addInitScript(() => {
    const logError = console.error;
    console.error = (...values) => {
      if (!values.some((value) => value instanceof TypeError)) logError(...values);
    };
  });
  await app.launchApp({ userId, path: '/profile' });

  // The profile screen throws a TypeError on this malformed document.
  await db.doc(`profiles/${userId}`).update({ states: null });
  await app.saveScreenshot('crash-main', 'common.crash.title');
});
