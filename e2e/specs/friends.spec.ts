import { expect, moveAppToBackground, openApp, test } from '../support/app';
import { createTestShop, createTestUser } from '../support/backend';
import { createFriendship } from '../support/friends';
import { readPushMessages } from '../support/pushLog';
import { createVisitFormDriver } from '../support/visitForm';
import { logVisitAs } from '../support/visits';

test("check 9: after B accepts A's request, A's visit appears in B's feed", async ({
  page: pageB,
  secondPage: pageA,
}) => {
  const userA = await createTestUser({ displayName: 'User A' });
  const userB = await createTestUser({ displayName: 'User B' });
  const shop = await createTestShop({ name: 'Feed Grill' });
  await Promise.all([
    openApp(pageA, { userId: userA.id, path: '/friends' }),
    openApp(pageB, { userId: userB.id, path: '/feed' }),
  ]);

  await pageA.getByRole('searchbox', { name: 'Search by handle' }).fill(userB.handle);
  await pageA.getByRole('button', { name: 'Add', exact: true }).click();
  await pageB.getByRole('button', { name: '1 new request' }).click();
  await pageB.getByRole('button', { name: 'Accept' }).click();
  await expect(pageA.getByText('You’re friends')).toBeVisible();
  await pageB.getByRole('button', { name: 'Back' }).click();
  await expect(pageB.getByRole('heading', { name: 'Nobody’s hungry yet' })).toBeVisible();

  await moveAppToBackground(pageA);
  await pageA.goto(`/shops/${shop.id}`);
  const visitForm = createVisitFormDriver(pageA);
  await visitForm.pressButton('Log visit');
  await visitForm.rateVealDoner();
  await visitForm.saveVisit();

  await expect(pageB.getByText('User A at Feed Grill')).toBeVisible();
  await expect.poll(() => readPushMessages(userA.id)).toMatchObject([{ type: 'friends', title: 'User B' }]);
  await expect
    .poll(() => readPushMessages(userB.id))
    .toMatchObject([
      { type: 'friends', title: `@${userA.handle}` },
      { type: 'friends', title: 'User A' },
    ]);
});

test("feed: after one friend is blocked, the other friend's visits keep arriving", async ({ page }) => {
  const reader = await createTestUser();
  const friend = await createTestUser();
  const blockedFriend = await createTestUser();
  const shop = await createTestShop();
  await createFriendship(reader, friend);
  await createFriendship(reader, blockedFriend);
  await logVisitAs(friend.id, shop.id, { comment: 'First comment' });
  await logVisitAs(blockedFriend.id, shop.id, { comment: 'Rude comment' });
  await openApp(page, { userId: reader.id, path: '/feed' });

  await page.getByRole('button', { name: 'More actions' }).first().click();
  await page.getByRole('button', { name: 'Block person' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('Rude comment')).toBeHidden();
  await logVisitAs(friend.id, shop.id, { comment: 'Second comment' });

  await expect(page.getByText('Second comment')).toBeVisible();
});

test('feed: scrolling loads every page', async ({ page }) => {
  await openApp(page, { userId: 'demo-mira', language: 'en', path: '/feed' });
  await page.getByRole('button', { name: 'More actions' }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('No older visits.')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});
