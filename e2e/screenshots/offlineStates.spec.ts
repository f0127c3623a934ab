// Cached content under the offline banner. `captureSubmission` covers the offline state of forms.
import { DEMO_USERS } from '../../dev/seed/demoUsers';
import { createRouteStack, type ScreenName } from '../support/screenRoutes';
import { captureDefaultVariant, waitUntilIdle, type Scenario } from '../support/screenshots';

const SCREEN_NAMES_BY_USER_ID: Record<string, ScreenName[]> = {
  [DEMO_USERS.deniz.id]: [
    'achievements',
    'contributions',
    'friends-blocked',
    'friends-profile',
    'friends-ranking',
    'friends-requests',
    'profile-history',
  ],
  [DEMO_USERS.owner.id]: ['owner-menu', 'owner-news', 'owner-offers', 'owner-reviews', 'owner-dashboard'],
  [DEMO_USERS.moderator.id]: ['admin-log', 'admin-moderate-shop', 'admin-queue'],
};

async function captureCachedScreen({ page, t, saveScreenshot }: Scenario, screenName: ScreenName) {
  await waitUntilIdle(page);
  await page.context().setOffline(true);
  const ageText = page.getByText(t('common.dataAge', { age: '' })).filter({ visible: true });
  await ageText.first().waitFor();
  await saveScreenshot(`${screenName}-offline`);
  await page.context().setOffline(false);
}

for (const [userId, screenNames] of Object.entries(SCREEN_NAMES_BY_USER_ID)) {
  captureDefaultVariant(`offline screens of ${userId}`, async (app) => {
    await app.launchApp({ userId, route: createRouteStack(screenNames) });
    for (const screenName of screenNames) {
      await captureCachedScreen(app, screenName);
      await app.closeScreen();
    }
  });
}

captureDefaultVariant('offline tabs', async (app) => {
  await app.launchApp({ userId: DEMO_USERS.deniz.id, path: '/profile' });
  await app.selectTab('common.tabs.feed');
  await captureCachedScreen(app, 'friends-feed');
  await app.selectTab('common.tabs.profile');
  await captureCachedScreen(app, 'profile');
});
