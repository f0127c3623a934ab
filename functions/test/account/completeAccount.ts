import { randomUUID } from 'node:crypto';
import { getBerlinDate } from '@drehpunkt/domain';
import { PRICE_EVENT, runDeliveryTask } from '../notifications/deliverySupport';
import { readCollection, seedDocument, seedShop, seedUser } from '../support/documents';
import { db } from '../support/testProject';
import { createVisitRequest } from '../visits/visitFixtures';
import { IDENTITY } from './accountBackend';

const OTHER_HANDLES = ['friend', 'requester', 'addressee', 'reviewer', 'blocker', 'moderator'];
export const OTHER_USER_IDS = OTHER_HANDLES.map((handle) => `${handle}-id`);

/**
 * Signs up a user, gives them every kind of data through the functions, and returns their id.
 * They visit `shop-1`, own `owned-shop` and have a pending claim on `claimed-shop`.
 */
export async function seedCompleteAccount(backend) {
  await Promise.all([
    ...OTHER_HANDLES.map((handle) =>
      seedUser({ id: `${handle}-id`, handle, displayName: 'Other', role: handle === 'moderator' ? handle : 'user' }),
    ),
    ...['shop-1', 'owned-shop', 'claimed-shop'].map((id) => seedShop({ id, name: 'Kanal Grill' })),
  ]);
  const userId = await backend.signUp();

  await addProfileData(backend, userId);
  await addVisits(backend, userId);
  await addOwnership(backend, userId);
  await addRelationships(backend, userId);
  await addContributions(backend, userId);
  await addModerationEntries(backend, userId);
  await addNotificationRecords(backend, userId);
  return userId;
}

function logVisit(backend, userId, overrides) {
  return backend.callFunction('logVisit', userId, createVisitRequest({ stars: 5, ...overrides }));
}

function approveItem(backend, kind, id) {
  return backend.callFunction('decideQueueItem', 'moderator-id', { kind, id, action: 'approve' });
}

async function addProfileData(backend, userId) {
  const avatarPhotoId = await backend.uploadPhoto(userId, 'avatar');
  await backend.callFunction('updateProfile', userId, { displayName: IDENTITY.displayName, avatarPhotoId });
  // The app writes watch items itself.
  await seedDocument(`users/${userId}/watchItems/shop-1`, { userId, shopId: 'shop-1', createdAtMs: 0 });
}

async function addVisits(backend, userId) {
  const photoIds = [await backend.uploadPhoto(userId, 'visit')];
  await logVisit(backend, userId, { id: 'own-visit', priceCents: 750, comment: 'Crispy bread', photoIds });
  await logVisit(backend, userId, { id: 'deleted-visit' });
  await backend.callFunction('deleteVisit', userId, { id: 'deleted-visit' });
  await logVisit(backend, 'friend-id', { id: 'friend-visit', stars: 2 });
  // This upload is never attached.
  await backend.uploadPhoto(userId, 'visit');
}

async function addOwnership(backend, userId) {
  const shopId = 'owned-shop';
  const today = getBerlinDate(backend.context.now);
  await logVisit(backend, userId, { id: 'visit-before-claim', shopId });
  await logVisit(backend, 'reviewer-id', { id: 'answered-visit', shopId, stars: 3 });

  for (const claimedShopId of [shopId, 'claimed-shop']) {
    const proofPhotoId = await backend.uploadPhoto(userId, 'claimProof');
    const request = { shopId: claimedShopId, role: 'owner', proofPhotoId, phoneNote: 'Call at noon' };
    await backend.callFunction('claimShop', userId, request);
  }
  await approveItem(backend, 'claim', (await readCollection('claims')).find((claim) => claim.shopId === shopId).id);

  await backend.callFunction('setVerifiedPrice', userId, { shopId, menuItemId: 'doner-veal', priceCents: 800 });
  await backend.callFunction('createOffer', userId, {
    shopId,
    postId: 'offer-1',
    title: 'Free ayran',
    validFrom: today,
    validTo: today,
  });
  await backend.callFunction('createNewsPost', userId, { shopId, postId: 'news-1', body: 'New oven' });
  await backend.callFunction('saveReply', userId, { shopId, visitId: 'answered-visit', text: 'Thanks' });
}

async function addRelationships(backend, userId) {
  await backend.callFunction('sendFriendRequest', userId, { handle: 'friend' });
  await backend.callFunction('acceptFriendRequest', 'friend-id', { userId });
  await backend.callFunction('sendFriendRequest', userId, { handle: 'addressee' });
  await backend.callFunction('sendFriendRequest', 'requester-id', { handle: IDENTITY.handle });
  await backend.callFunction('blockReviewAuthor', userId, { reviewId: 'answered-visit' });
  await backend.callFunction('blockReviewAuthor', 'blocker-id', { reviewId: 'own-visit' });
}

async function addContributions(backend, userId) {
  const shopId = 'shop-1';
  for (const status of ['Pending', 'Approved']) {
    const shop = { id: randomUUID(), name: `${status} shop`, lat: 52.5, lng: 13.4 };
    const item = { id: randomUUID(), shopId, name: `${status} dish`, category: 'other', meat: 'lamb', priceCents: 600 };
    await backend.callFunction('submitShop', userId, shop);
    await backend.callFunction('submitMenuItem', userId, item);
    if (status === 'Approved') {
      await approveItem(backend, 'shop', shop.id);
      await approveItem(backend, 'menuItem', item.id);
    }
  }
  await backend.callFunction('reportPrice', userId, { shopId, menuItemId: 'durum-veal', priceCents: 850 });
  await backend.callFunction('submitFactVote', userId, { shopId, answers: { halal: true } });
  await backend.callFunction('submitFactVote', 'friend-id', { shopId, answers: { halal: true } });
}

async function addModerationEntries(backend, userId) {
  function reportUser(reporterId, reportedId) {
    const target = { kind: 'user', userId: reportedId };
    return backend.callFunction('reportIssue', reporterId, { id: randomUUID(), target, issue: 'spam' });
  }
  function hideVisit(moderatorId, visitId, reason) {
    const target = { kind: 'review', visitId };
    return backend.callFunction('moderateContent', moderatorId, { target, action: 'hide', reason });
  }
  await reportUser(userId, 'requester-id');
  await reportUser('friend-id', userId);

  await logVisit(backend, userId, { id: 'hidden-visit', photoIds: [await backend.uploadPhoto(userId, 'visit')] });
  await hideVisit('moderator-id', 'hidden-visit', `Spam by ${IDENTITY.handle}`);

  await db.doc(`users/${userId}`).update({ role: 'moderator' });
  await logVisit(backend, 'blocker-id', { id: 'other-hidden-visit' });
  await hideVisit(userId, 'other-hidden-visit', 'Spam by blocker');
}

/** A failed delivery stores the recipient's id both as its cursor and in its retry list. */
async function addNotificationRecords(backend, userId) {
  await backend.callFunction('registerDeviceToken', userId, { token: 'device-token', platform: 'ios' });
  jest.spyOn(backend.context.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'));
  await expect(runDeliveryTask(backend, PRICE_EVENT, 'task-1')).rejects.toThrow('failed for 1 recipients');
}
