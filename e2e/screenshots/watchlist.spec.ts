import { BERLIN_POSITION } from '../support/app';
import { createTestShop } from '../support/backend';
import { startSwipe } from '../support/gestures';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { createWatcher } from '../support/watchlist';

const DEMO_SHOP_IDS = ['demo-kanal-grill', 'demo-oez-antep', 'demo-gemuese-kebap'];

captureAllVariants('watchlist', async ({ page, t, language, launchApp, saveScreenshot }) => {
  const user = await createWatcher(DEMO_SHOP_IDS);
  await launchApp({ userId: user.id, path: '/watchlist', position: BERLIN_POSITION });
  await page.getByText('Döner + Ayran').waitFor();
  await saveScreenshot('watchlist-main');

  const endSwipe = await startSwipe(page.getByRole('button', { name: 'Antep' }), language === 'ar' ? 150 : -150);
  await saveScreenshot('watchlist-swipe');

  await endSwipe();
  await page.getByRole('button', { name: t('watchlist.undo') }).waitFor();
  await saveScreenshot('watchlist-undo');
});

captureDefaultVariant('watchlist with an unlisted shop', async ({ page, t, launchApp, saveScreenshot }) => {
  const hiddenShop = await createTestShop({ status: 'hidden' });
  const user = await createWatcher([...DEMO_SHOP_IDS, hiddenShop.id]);
  await launchApp({ userId: user.id, path: '/watchlist' });
  await page.getByText(t('watchlist.unlisted.message')).waitFor();
  await saveScreenshot('watchlist-unlisted');

  await page.context().setOffline(true);
  await saveScreenshot('watchlist-offline');
});

captureDefaultVariant('empty watchlist', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ userId: (await createWatcher([])).id, path: '/watchlist' });
  await page.getByText(t('watchlist.empty.title')).waitFor();
  await saveScreenshot('watchlist-empty');
});

captureDefaultVariant('guest watchlist', async ({ launchApp, saveScreenshot }) => {
  await launchApp({ path: '/watchlist' });
  await saveScreenshot('watchlist-guest');
});
