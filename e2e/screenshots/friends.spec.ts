import { DEMO_USERS } from '../../dev/seed/demoUsers';
import { test } from '../support/app';
import { callFunctionAs, createTestUser, createUniqueId } from '../support/backend';
import { createFriendship } from '../support/friends';
import { createOutlyingShop } from '../support/outlyingShop';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { logVisitAs } from '../support/visits';

// In the emulator, concurrent friend requests of unrelated users fail with a transaction lock timeout.
test.describe.configure({ mode: 'default' });

captureAllVariants('feed and friends', async ({ page, t, ...app }) => {
  await app.launchApp({ userId: DEMO_USERS.deniz.id, path: '/feed' });
  await page.getByText('(Demo)').first().waitFor();
  await app.saveScreenshot('friends-feed');

  await app.pressButtons('friends.ranking.title');
  await page
    .getByRole('button', { name: t('friends.ranking.rank', { rank: 1 }) })
    .first()
    .waitFor();
  await app.saveScreenshot('friends-ranking');

  await app.selectTab('friends.requests.title');
  await app.saveScreenshot('friends-requests', 'friends.requests.accept');

  await page.getByRole('searchbox').fill('m');
  await page.getByText(DEMO_USERS.moderator.handle).waitFor();
  await app.saveScreenshot('friends-search');

  await page.getByText(DEMO_USERS.mira.handle).click();
  await app.saveScreenshot('friends-profile', 'friends.profile.recentVisits');
});

captureDefaultVariant('friends at a shop', async ({ page, t, ...app }) => {
  await app.launchApp({ userId: DEMO_USERS.deniz.id, path: '/shops/demo-kanal-grill' });
  const friendVisitsButton = page.getByRole('button', { name: /schon hier/ });
  await friendVisitsButton.waitFor();
  await app.saveScreenshot('friends-shop');

  await friendVisitsButton.click();
  await app.saveScreenshot('friends-shop-sheet');

  await page.getByRole('dialog').getByRole('button', { name: '(Demo)' }).first().click();
  await page.getByRole('button', { name: t('achievements.titles.first-visit') }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('friends-profile-achievements');

  await app.pressButtons('common.actions.more');
  await app.saveScreenshot('friends-profile-menu');

  await app.pressButtons('friends.block.action');
  await app.saveScreenshot('friends-block-confirmation');
});

captureDefaultVariant('first friend', async ({ page, ...app }) => {
  const user = await createTestUser();
  const friend = await createTestUser({ displayName: 'Test User With A Very Long Display Name' });
  await app.launchApp({ userId: user.id, route: { name: 'Friends' } });
  await app.saveScreenshot('friends-ranking-empty', 'friends.ranking.emptyTitle');

  await page.getByRole('searchbox').fill('unbekannt');
  await app.saveScreenshot('friends-search-empty', 'friends.search.emptyTitle');

  await page.getByRole('searchbox').clear();
  await app.selectTab('friends.requests.title');
  await app.saveScreenshot('friends-requests-empty', 'friends.requests.emptyTitle');

  await callFunctionAs(friend.id, 'sendFriendRequest', { handle: user.handle });
  const acceptRequest = () => app.pressButtons('friends.requests.accept');
  await app.captureSubmission('friends-accept', 'acceptFriendRequest', acceptRequest);

  await acceptRequest();
  await app.waitForText('friends.requests.emptyTitle');
  await app.selectTab('friends.ranking.title');
  const friendRow = page.getByRole('button', { name: friend.displayName });
  await friendRow.waitFor();
  await app.saveScreenshot('friends-ranking-no-visits');

  await friendRow.click();
  await app.saveScreenshot('friends-profile-sparse', 'friends.profile.noVisits');

  await callFunctionAs(friend.id, 'removeFriend', { userId: user.id });
  await app.saveScreenshot('friends-profile-private', 'friends.profile.privateTitle');
});

captureDefaultVariant('first visits in the feed', async ({ page, t, ...app }) => {
  const user = await createTestUser();
  const friend = await createTestUser({ displayName: 'Test User With A Very Long Display Name' });
  const shop = await createOutlyingShop({ name: 'Anadolu Grillhaus am Hauptbahnhof' });
  await app.launchApp({ userId: user.id, path: '/feed' });
  await app.saveScreenshot('friends-feed-no-friends');

  await createFriendship(user, friend);
  await app.saveScreenshot('friends-feed-no-visits', 'feed.noVisits.title');

  for (const stars of [3, 4, 5, 4]) {
    await logVisitAs(friend.id, shop.id, { stars, comment: 'Gute Kräutersoße, kurze Schlange.' });
  }
  await page.getByText('Gute Kräutersoße').nth(3).waitFor();
  await page.getByText(t('feed.end')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('friends-feed-end', 'feed.end');

  await logVisitAs(friend.id, shop.id);
  await page.getByText(t('feed.newVisits', { count: 1 })).waitFor();
  await app.saveScreenshot('friends-feed-new-visit');
});

captureAllVariants('longest handles', async ({ page, ...app }) => {
  const user = await createTestUser();
  const handlePrefix = createUniqueId('mu');
  const [requester, addressee] = await Promise.all(
    ['_hunger_1', '_hunger_2', '_hunger_3'].map((suffix) => createTestUser({ handle: handlePrefix + suffix })),
  );
  await callFunctionAs(requester.id, 'sendFriendRequest', { handle: user.handle });
  await callFunctionAs(user.id, 'sendFriendRequest', { handle: addressee.handle });
  await app.launchApp({ userId: user.id, route: { name: 'Friends', params: { section: 'requests' } } });
  await app.saveScreenshot('friends-requests-long-handles', 'friends.requests.accept');

  await page.getByRole('searchbox').fill(handlePrefix);
  await page.getByText('_hunger_3').waitFor();
  await app.saveScreenshot('friends-search-long-handles');
});

/** Returns a user who has blocked the sender of a friend request. */
async function createBlockingUser() {
  const user = await createTestUser();
  const requester = await createTestUser({ handle: createUniqueId('long_handle') });
  await callFunctionAs(requester.id, 'sendFriendRequest', { handle: user.handle });
  await callFunctionAs(user.id, 'blockUser', { userId: requester.id });
  return user;
}

captureAllVariants('blocked users', async (app) => {
  const [user, reviewer, shop] = await Promise.all([createBlockingUser(), createTestUser(), createOutlyingShop()]);
  await callFunctionAs(user.id, 'blockReviewAuthor', { reviewId: await logVisitAs(reviewer.id, shop.id) });
  await app.launchApp({ userId: user.id, route: { name: 'BlockedUsers' } });
  await app.saveScreenshot('friends-blocked', 'friends.blocked.unblock');
});

captureDefaultVariant('unblocking a user', async (app) => {
  const unblockUser = () => app.pressButtons('friends.blocked.unblock');
  await app.launchApp({ userId: (await createBlockingUser()).id, route: { name: 'BlockedUsers' } });
  await app.captureSubmission('friends-unblock', 'unblockUser', unblockUser);

  await unblockUser();
  await app.saveScreenshot('friends-blocked-empty', 'friends.blocked.emptyTitle');
});
