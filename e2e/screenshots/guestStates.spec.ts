import { createRouteStack, type ScreenName } from '../support/screenRoutes';
import { captureDefaultVariant } from '../support/screenshots';

const STACK_SCREEN_NAMES: ScreenName[] = [
  'account-delete',
  'achievements',
  'addShop',
  'admin-log',
  'admin-moderate-shop',
  'admin-queue',
  'claim',
  'contributions',
  'friends-blocked',
  'friends-profile',
  'friends-ranking',
  'owner-dashboard',
  'owner-facts',
  'owner-hours',
  'owner-menu',
  'owner-news',
  'owner-offers',
  'owner-reviews',
  'profile-edit',
  'profile-history',
  'reportIssue',
  'reportMenuItem',
  'settings',
  'visit-form',
];

captureDefaultVariant('screens of a guest', async (app) => {
  await app.launchApp({ route: createRouteStack(STACK_SCREEN_NAMES) });
  for (const screenName of STACK_SCREEN_NAMES) {
    await app.saveScreenshot(`${screenName}-guest`, 'common.actions.signIn');
    await app.closeScreen();
  }

  await app.saveScreenshot('profile-guest', 'profile.guest.title');
  await app.selectTab('common.tabs.feed');
  await app.saveScreenshot('friends-feed-guest', 'friends.guest.title');
  await app.selectTab('common.tabs.watchlist');
  await app.saveScreenshot('watchlist-guest', 'watchlist.guest.title');
});
