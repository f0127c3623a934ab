import { callFunctionAs, createTestShop, createTestUser, createUniqueId } from '../support/backend';
import { createFriendship, logVisitAs } from '../support/friends';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

captureAllVariants('feed and friends', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ userId: 'demo-deniz', path: '/feed' });
  await page.getByText('(Demo)').first().waitFor();
  await saveScreenshot('friends-feed');

  await page.getByRole('button', { name: t('friends.ranking.title') }).click();
  const firstRank = page.getByRole('button', { name: t('friends.ranking.rank', { rank: 1 }) }).first();
  await firstRank.waitFor();
  await saveScreenshot('friends-ranking');

  await page.getByRole('tab', { name: t('friends.requests.title') }).click();
  await page.getByText('emre_demo').waitFor();
  await saveScreenshot('friends-requests');

  await page.getByRole('searchbox').fill('m');
  await page.getByText('moderator_demo').waitFor();
  await saveScreenshot('friends-search');

  await page.getByText('mira_demo').click();
  await page.getByText(t('friends.profile.recentVisits'), { exact: true }).waitFor();
  await saveScreenshot('friends-profile');
});

captureDefaultVariant('friends at a shop', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ userId: 'demo-deniz', path: '/shops/demo-kanal-grill' });
  const friendVisits = page.getByRole('button', { name: /schon hier/ });
  await friendVisits.waitFor();
  await saveScreenshot('friends-shop');

  await friendVisits.click();
  await saveScreenshot('friends-shop-sheet');

  await page.getByRole('dialog').getByRole('button', { name: '(Demo)' }).first().click();
  await page.getByRole('button', { name: t('achievements.titles.first-visit') }).scrollIntoViewIfNeeded();
  await saveScreenshot('friends-profile-achievements');

  await page.getByRole('button', { name: t('common.actions.more') }).click();
  await saveScreenshot('friends-profile-menu');

  await page.getByRole('button', { name: t('friends.block.action') }).click();
  await saveScreenshot('friends-block-confirmation');
});

captureDefaultVariant('first friend', async ({ page, t, launchApp, saveScreenshot }) => {
  const user = await createTestUser();
  const friend = await createTestUser({ displayName: 'Test User With A Very Long Display Name' });
  const shop = await createTestShop({ name: 'Anadolu Grillhaus am Hauptbahnhof' });
  await launchApp({ userId: user.id, path: '/feed' });
  await saveScreenshot('friends-feed-no-friends');

  await page.getByRole('button', { name: t('friends.add') }).click();
  await page.getByText(t('friends.requests.emptyTitle')).waitFor();
  await saveScreenshot('friends-requests-empty');

  await page.getByRole('searchbox').fill('unbekannt');
  await page.getByText(t('friends.search.emptyTitle')).waitFor();
  await saveScreenshot('friends-search-empty');

  await page.getByRole('searchbox').clear();
  await page.getByRole('tab', { name: t('friends.ranking.title') }).click();
  await page.getByText(t('friends.ranking.emptyTitle')).waitFor();
  await saveScreenshot('friends-ranking-empty');

  await createFriendship(user, friend);
  await page.getByText(friend.handle).waitFor();
  await saveScreenshot('friends-ranking-no-visits');

  await page.getByText(friend.handle).click();
  await page.getByText(t('friends.profile.noVisits')).waitFor();
  await saveScreenshot('friends-profile-sparse');

  await callFunctionAs(friend.id, 'removeFriend', { userId: user.id });
  await page.getByText(t('friends.profile.privateTitle')).waitFor();
  await saveScreenshot('friends-profile-private');

  await page.getByRole('button', { name: t('friends.profile.showFriends') }).click();
  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await createFriendship(user, friend);
  await page.getByText(t('feed.noVisits.title')).waitFor();
  await saveScreenshot('friends-feed-no-visits');

  await logVisitAs(friend.id, shop.id, 'Gute Kräutersoße, kurze Schlange.');
  await page.getByText('Gute Kräutersoße').waitFor();
  await logVisitAs(friend.id, shop.id);
  await page.getByText(t('feed.newVisits', { count: 1 })).waitFor();
  await saveScreenshot('friends-feed-new-visit');

  await page.getByText(t('feed.newVisits', { count: 1 })).click();
  await page.context().setOffline(true);
  await saveScreenshot('friends-feed-offline');
});

captureAllVariants('blocked users', async ({ page, t, launchApp, saveScreenshot }) => {
  const user = await createTestUser();
  const requester = await createTestUser({ handle: createUniqueId('long_handle') });
  const reviewer = await createTestUser();
  const shop = await createTestShop();
  await callFunctionAs(requester.id, 'sendFriendRequest', { handle: user.handle });
  await callFunctionAs(user.id, 'blockUser', { userId: requester.id });
  await callFunctionAs(user.id, 'blockReviewAuthor', { reviewId: await logVisitAs(reviewer.id, shop.id) });
  await launchApp({ userId: user.id, route: { name: 'BlockedUsers' } });
  await page.getByText(requester.handle).waitFor();
  await saveScreenshot('friends-blocked');

  const unblockButtons = page.getByRole('button', { name: t('friends.blocked.unblock') });
  await unblockButtons.last().click();
  await page.getByText(requester.handle).waitFor({ state: 'hidden' });
  await unblockButtons.click();
  await page.getByText(t('friends.blocked.emptyTitle')).waitFor();
  await saveScreenshot('friends-blocked-empty');
});

captureDefaultVariant('feed without a response', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ userId: 'demo-deniz', path: '/prices' });
  await page.route('**/Listen/**', () => {});
  await page.getByRole('tab', { name: t('common.tabs.feed') }).click();
  await saveScreenshot('friends-feed-loading');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('friends.ranking.title') }).click();
  await saveScreenshot('friends-ranking-error');
});

captureDefaultVariant('guest feed', async ({ launchApp, saveScreenshot }) => {
  await launchApp({ path: '/feed' });
  await saveScreenshot('friends-feed-guest');
});
