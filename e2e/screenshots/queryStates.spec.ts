// The loading and error states of the screens whose own file captures neither.
import { DEMO_USERS } from '../../dev/seed/demoUsers';
import { getFunctionsUrl, LOOPBACK_HOST } from '../../dev/addresses';
import { moveAppToBackground } from '../support/app';
import { captureDefaultVariant } from '../support/screenshots';

const { deniz, mira, moderator, owner } = DEMO_USERS;
const SHOP_PARAMS = { shopId: 'demo-kanal-grill' };
const OWNER_ROUTES = [
  'OwnerDashboard',
  'OwnerMenu',
  'OwnerHours',
  'OwnerFacts',
  'OwnerOffers',
  'OwnerNews',
  'OwnerReviews',
];

const SCREENS = [
  ...OWNER_ROUTES.map((name) => ({ user: owner, name, params: SHOP_PARAMS })),
  { user: deniz, name: 'ShopDetail', params: { shopId: 'uncached-shop' } },
  { user: deniz, name: 'ClaimShop', params: SHOP_PARAMS },
  { user: deniz, name: 'ReportIssue', params: { target: { kind: 'shop', ...SHOP_PARAMS } } },
  { user: deniz, name: 'Contributions' },
  { user: deniz, name: 'Achievements' },
  { user: deniz, name: 'VisitHistory' },
  { user: deniz, name: 'Friends' },
  { user: deniz, name: 'FriendProfile', params: { userId: mira.id } },
  { user: deniz, name: 'BlockedUsers' },
  { user: deniz, name: 'Tabs', params: { screen: 'Prices' } },
  { user: deniz, name: 'Tabs', params: { screen: 'Feed' } },
  { user: moderator, name: 'AdminQueue' },
  { user: moderator, name: 'ModerateShop', params: SHOP_PARAMS },
  { user: moderator, name: 'ModerationLog' },
];

for (const { user, ...route } of SCREENS) {
  const screenName = route.params?.screen ?? route.name;

  captureDefaultVariant(`${screenName} without a response`, async ({ page, t, launchApp, saveScreenshot }) => {
    // Signing in needs the server, so the screen opens in a second launch.
    await launchApp({ userId: user.id, route: { name: 'Settings' } });
    await moveAppToBackground(page);
    await page.route('**/google.firestore.v1.Firestore/**', () => {});
    await page.route(`${getFunctionsUrl(LOOPBACK_HOST)}/**`, () => {});
    const launchOptions = JSON.stringify({ navigationState: { routes: [route] } });
    await page.evaluate((json) => localStorage.setItem('preview.launchOptions', json), launchOptions);
    await page.clock.install();
    await page.goto('/');

    await page.getByRole('progressbar').first().waitFor();
    await saveScreenshot(`state-${screenName}-loading`);

    await page.clock.fastForward('00:16');
    await page
      .getByRole('button', { name: t('common.actions.retry') })
      .first()
      .waitFor();
    await saveScreenshot(`state-${screenName}-error`);
  });
}
