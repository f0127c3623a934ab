import { DEMO_USERS } from '../../dev/seed/demoUsers';
import { moveAppToBackground } from '../support/app';
import { expireHeldRequests, holdFirestoreRequests, holdFunctionCalls } from '../support/requests';
import { SCREEN_ROUTES, type ScreenName } from '../support/screenRoutes';
import { captureDefaultVariant } from '../support/screenshots';

const { deniz, moderator, owner } = DEMO_USERS;

const SCREEN_GROUPS: { title: string; userId: string; screenNames: ScreenName[] }[] = [
  { title: 'tabs', userId: deniz.id, screenNames: ['prices', 'friends-feed', 'watchlist', 'profile'] },
  { title: 'shop screens', userId: deniz.id, screenNames: ['shop', 'claim', 'reportIssue', 'reportMenuItem'] },
  { title: 'visit forms', userId: deniz.id, screenNames: ['visit-form', 'visit-edit'] },
  { title: 'profile screens', userId: deniz.id, screenNames: ['profile-history', 'achievements', 'contributions'] },
  {
    title: 'friend screens',
    userId: deniz.id,
    screenNames: ['friends-ranking', 'friends-requests', 'friends-profile', 'friends-blocked'],
  },
  {
    title: 'owner listing',
    userId: owner.id,
    screenNames: ['owner-dashboard', 'owner-menu', 'owner-hours', 'owner-facts'],
  },
  { title: 'owner posts', userId: owner.id, screenNames: ['owner-offers', 'owner-news', 'owner-reviews'] },
  { title: 'admin screens', userId: moderator.id, screenNames: ['admin-queue', 'admin-moderate-shop', 'admin-log'] },
];

for (const { title, userId, screenNames } of SCREEN_GROUPS) {
  captureDefaultVariant(`${title} without a response`, async ({ page, ...app }) => {
    // Signing in needs the server, so each screen opens in a further launch.
    await app.launchApp({ userId, route: SCREEN_ROUTES.settings });
    await moveAppToBackground(page);
    await holdFirestoreRequests(page);
    await holdFunctionCalls(page);
    await page.clock.install();
    await page.evaluate(() => localStorage.removeItem('watchlist'));

    for (const screenName of screenNames) {
      const launchOptions = JSON.stringify({ navigationState: { routes: [SCREEN_ROUTES[screenName]] } });
      await page.evaluate((json) => localStorage.setItem('preview.launchOptions', json), launchOptions);
      await page.goto('/');
      await app.savePendingScreenshot(`${screenName}-loading`);

      await expireHeldRequests(page);
      await app.savePendingScreenshot(`${screenName}-error`, 'common.actions.retry');
    }
  });
}
