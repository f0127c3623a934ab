import { DEMO_USERS } from '../../dev/seed/demoUsers';

const SHOP_PARAMS = { shopId: 'demo-kanal-grill' };
/** A shop in the tile cache would be shown from there in place of a loading state. */
const UNCACHED_SHOP_PARAMS = { shopId: 'uncached-shop' };

/** The routes of the screens that have a guest, loading or offline state, by the prefix of their screenshots. */
export const SCREEN_ROUTES = {
  'account-delete': { name: 'DeleteAccount' },
  achievements: { name: 'Achievements' },
  addShop: { name: 'AddShop' },
  'admin-log': { name: 'ModerationLog' },
  'admin-moderate-shop': { name: 'ModerateShop', params: SHOP_PARAMS },
  'admin-queue': { name: 'AdminQueue' },
  claim: { name: 'ClaimShop', params: SHOP_PARAMS },
  contributions: { name: 'Contributions' },
  'friends-blocked': { name: 'BlockedUsers' },
  'friends-feed': { name: 'Tabs', params: { screen: 'Feed' } },
  'friends-profile': { name: 'FriendProfile', params: { userId: DEMO_USERS.mira.id } },
  'friends-ranking': { name: 'Friends' },
  'friends-requests': { name: 'Friends', params: { section: 'requests' } },
  'owner-dashboard': { name: 'OwnerDashboard', params: SHOP_PARAMS },
  'owner-facts': { name: 'OwnerFacts', params: SHOP_PARAMS },
  'owner-hours': { name: 'OwnerHours', params: SHOP_PARAMS },
  'owner-menu': { name: 'OwnerMenu', params: SHOP_PARAMS },
  'owner-news': { name: 'OwnerNews', params: SHOP_PARAMS },
  'owner-offers': { name: 'OwnerOffers', params: SHOP_PARAMS },
  'owner-reviews': { name: 'OwnerReviews', params: SHOP_PARAMS },
  prices: { name: 'Tabs', params: { screen: 'Prices' } },
  profile: { name: 'Tabs', params: { screen: 'Profile' } },
  'profile-edit': { name: 'EditProfile' },
  'profile-history': { name: 'VisitHistory' },
  reportIssue: { name: 'ReportIssue', params: { target: { kind: 'shop', ...SHOP_PARAMS } } },
  reportMenuItem: { name: 'ReportMenuItem', params: SHOP_PARAMS },
  settings: { name: 'Settings' },
  shop: { name: 'ShopDetail', params: UNCACHED_SHOP_PARAMS },
  'visit-edit': { name: 'EditVisit', params: { visitId: 'uncached-visit' } },
  'visit-form': { name: 'LogVisit', params: UNCACHED_SHOP_PARAMS },
  watchlist: { name: 'Tabs', params: { screen: 'Watchlist' } },
};

export type ScreenName = keyof typeof SCREEN_ROUTES;

/** Returns a stack with the first screen on top, so that one launch shows all of them as each is closed. */
export function createRouteStack(screenNames: ScreenName[]) {
  return screenNames.map((screenName) => SCREEN_ROUTES[screenName]).reverse();
}
