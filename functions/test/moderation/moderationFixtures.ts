import { randomUUID } from 'node:crypto';
import { decodeTilePayload } from '@drehpunkt/domain';
import { getPublicPhotoUrl } from '../../src/services/media/getPublicPhotoUrl';
import { seedPhoto } from '../media/photoFixtures';
import { readCollection, seedUser } from '../support/documents';
import { createVisitBackend } from '../visits/visitFixtures';

export const SHOP = { kind: 'shop', shopId: 'shop-1' };
export const REVIEW = { kind: 'review', visitId: 'visit-1' };
export const PHOTO = { kind: 'photo', photoId: 'photo-1' };
export const ALICE = { kind: 'user', userId: 'alice' };

/** Adds the user `moderator`. Each `submit` function acts as `alice` and returns the queue item's kind and id. */
export async function createModerationBackend(createBackend = createVisitBackend) {
  const [backend] = await Promise.all([createBackend(), seedUser({ id: 'moderator', role: 'moderator' })]);

  /** Advances the clock, so that log entries have a defined order. */
  function callAsModerator(name: string, request = {}) {
    backend.advanceClock(1);
    return backend.callFunction(name, 'moderator', request);
  }

  async function submitItem(kind: string, functionName: string, request: object) {
    const id = randomUUID();
    await backend.callFunction(functionName, 'alice', { ...request, id });
    return { kind, id };
  }

  return {
    ...backend,
    callAsModerator,
    approveItem: (item, reason = '') => callAsModerator('decideQueueItem', { ...item, action: 'approve', reason }),
    rejectItem: (item, reason = 'Unclear') => callAsModerator('decideQueueItem', { ...item, action: 'reject', reason }),
    moderateContent: (action: string, target, reason = 'Spam') =>
      callAsModerator('moderateContent', { action, target, reason }),
    listNotices: (userId = 'alice') => backend.callFunction('listModerationNotices', userId),
    submitShop: () => submitItem('shop', 'submitShop', { name: 'Ufer Döner', lat: 52.5, lng: 13.42 }),
    submitMenuItem: () =>
      submitItem('menuItem', 'submitMenuItem', {
        shopId: 'shop-1',
        name: 'Adana',
        category: 'doner',
        meat: 'lamb',
        priceCents: 900,
      }),
    submitReport: (target) => submitItem('report', 'reportIssue', { target, issue: 'other', text: 'Please check' }),
    submitCorrection: (correction) =>
      submitItem('report', 'reportIssue', { target: SHOP, issue: correction.kind, correction }),
    async submitClaim(userId = 'alice') {
      await seedPhoto({ id: 'proof', userId, purpose: 'claimProof' });
      backend.mediaFiles.set('photos/proof-full.jpg', {});
      const request = { shopId: 'shop-1', role: 'owner', proofPhotoId: 'proof', phoneNote: 'After 15:00' };
      await backend.callFunction('claimShop', userId, request);
      const [{ id }] = await readCollection('claims');
      return { kind: 'claim', id };
    },
    async setAvatar(id: string) {
      await seedPhoto({ id, purpose: 'avatar' });
      await backend.callFunction('updateProfile', 'alice', { displayName: 'Alice', avatarPhotoId: id });
    },
    isPhotoServed: (id: string) =>
      getPublicPhotoUrl(backend.context, { id, size: 'full' }).then(
        () => true,
        () => false,
      ),
    async listPublishedShopIds() {
      await backend.runSchedule('publishShopTiles');
      const tiles = (await readCollection('shopTiles')).filter(({ payload }) => payload);
      return tiles.flatMap(({ payload }) => decodeTilePayload(payload)).map(({ id }) => id);
    },
  };
}
