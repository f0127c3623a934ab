import { BERLIN_POSITION } from '../support/app';
import { createTestShop, createTestUser } from '../support/backend';
import { startSwipe } from '../support/gestures';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { createWatcher } from '../support/watchlist';

const DEMO_SHOP_IDS = ['demo-kanal-grill', 'demo-oez-antep', 'demo-gemuese-kebap'];

captureAllVariants('watchlist', async ({ page, language, ...app }) => {
  const user = await createWatcher(DEMO_SHOP_IDS);
  await app.launchApp({ userId: user.id, path: '/watchlist', position: BERLIN_POSITION });
  await app.saveScreenshot('watchlist-main', 'watchlist.swipeHint');

  const endSwipe = await startSwipe(page.getByRole('button', { name: 'Antep' }), language === 'ar' ? 150 : -150);
  await app.saveScreenshot('watchlist-swipe');

  await endSwipe();
  await app.saveScreenshot('watchlist-undo', 'watchlist.undo');
});

captureDefaultVariant('watchlist with an unlisted shop', async ({ page, ...app }) => {
  const hiddenShop = await createTestShop({ status: 'hidden' });
  const user = await createWatcher([...DEMO_SHOP_IDS, hiddenShop.id]);
  await app.launchApp({ userId: user.id, path: '/watchlist' });
  await app.saveScreenshot('watchlist-unlisted', 'watchlist.unlisted.message');

  await page.context().setOffline(true);
  await app.saveScreenshot('watchlist-offline', 'common.offline.title');
});

captureDefaultVariant('empty watchlist', async (app) => {
  await app.launchApp({ userId: (await createTestUser()).id, path: '/watchlist' });
  await app.saveScreenshot('watchlist-empty', 'watchlist.empty.title');
});
