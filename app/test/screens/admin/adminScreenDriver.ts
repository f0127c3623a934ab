import { createUserFixture, NOW } from '@drehpunkt/domain/test/fixtures';
import { advanceTimers } from '../../support/advanceTimers';
import { renderOwnerScreen } from '../owner/ownerScreenDriver';

export const MODERATOR = createUserFixture({ id: 'moderator', role: 'moderator' });
export const SHOP_REFERENCE = { shopId: 'shop-1', shopName: 'Kanal Grill', city: 'Berlin' };
export const ITEM = { ...SHOP_REFERENCE, id: 'item-1', userId: 'bob', handle: 'bob', createdAtMs: NOW.getTime() };
export const REVIEW = { kind: 'review', visitId: 'visit-1' };
export const CONTENT = {
  author: { id: 'alice', handle: 'alice', isSuspended: false },
  isHidden: false,
  title: '',
  text: 'Buy followers',
  stars: 1,
  photos: [{ id: 'proof', width: 800, height: 600, url: 'https://media.example/proof' }],
};

export function createPage(...items) {
  return { items, nextCursor: null };
}

/** `writeCallable` receives the request of whichever callable the screen uses to write. */
export async function renderAdminScreen(route: string, { callables = {}, ...options } = {}) {
  const writeCallable = jest.fn();
  const app = await renderOwnerScreen(route, {
    currentUser: MODERATOR,
    callables: {
      getModeratedContent: () => CONTENT,
      listPriceReports: () => createPage(),
      listModerationLog: () => createPage(),
      decideQueueItem: writeCallable,
      moderateContent: writeCallable,
      revokeOwnership: writeCallable,
      voidPriceReport: writeCallable,
      ...callables,
    },
    ...options,
  });
  await advanceTimers(300);

  async function confirmAction(name: string | RegExp, reason?: string) {
    await app.pressControl(name);
    if (reason) await app.enterText('Reason', reason);
    await app.pressControl(name);
  }

  return { ...app, writeCallable, confirmAction };
}
