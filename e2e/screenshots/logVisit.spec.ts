import { getBerlinDate, SECOND_MS, type Shop } from '@drehpunkt/domain';
import { createTestUser, db } from '../support/backend';
import { swipeElement } from '../support/gestures';
import { createOutlyingShop } from '../support/outlyingShop';
import { createOwnedShop } from '../support/ownedShop';
import { createCommunityPrice } from '../support/priceFixtures';
import { abortNextUpload, holdFunctionCalls } from '../support/requests';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { createPhotoFile, createVisitFormDriver } from '../support/visitForm';
import { logVisitAs } from '../support/visits';

async function createUserAndShop(shopOverrides: Partial<Shop> = {}) {
  const [user, shop] = await Promise.all([createTestUser(), createOutlyingShop(shopOverrides)]);
  return { userId: user.id, shopId: shop.id };
}

captureAllVariants('log visit', async ({ page, t, ...app }) => {
  const { userId, shopId } = await createUserAndShop({ price: createCommunityPrice(700) });
  const form = createVisitFormDriver(page, t);
  await app.launchApp({ userId, route: { name: 'LogVisit', params: { shopId } } });
  await form.rateVealDoner();
  await form.enterPrice('7,50');
  await app.saveScreenshot('visit-form');

  await abortNextUpload(page);
  await form.addPhotos(await createPhotoFile('plate'), await createPhotoFile('doner'));
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await app.saveScreenshot('visit-form-photos', 'photos.retry');

  await page.context().setOffline(true);
  await form.saveVisit();
  await app.saveScreenshot('visit-saved-pending', 'visit.saved.queued.title');
});

captureDefaultVariant('visit form states', async ({ page, t, ...app }) => {
  const { userId, shopId } = await createUserAndShop({ price: createCommunityPrice(700) });
  for (const [id, name] of Object.entries({ a: 'Lahmacun mit Fleisch', b: 'Halloumi im Brot', c: 'İskender' })) {
    const item = { id, shopId, name, category: 'other', meat: 'veal', status: 'active', price: null };
    await db.doc(`shops/${shopId}/menuItems/${id}`).set(item);
  }
  const form = createVisitFormDriver(page, t);
  await app.launchApp({ userId, route: { name: 'ShopDetail', params: { shopId } } });
  await app.pressButtons('shop.actions.logVisit');
  await app.saveScreenshot('visit-form-empty', 'visit.form.menu');

  await form.saveVisit();
  await app.saveScreenshot('visit-form-invalid');

  await form.rateVealDoner();
  await form.enterPrice('25');
  await form.saveVisit();
  await app.saveScreenshot('visit-form-outlier', 'visit.price.correct');

  await app.pressButtons('visit.price.correct');
  await abortNextUpload(page);
  await form.addPhotos(await createPhotoFile('doner'), await createPhotoFile('box'), await createPhotoFile('durum'));
  await app.waitForText('photos.retry');
  await form.saveVisit();
  await app.saveScreenshot('visit-form-failed-photos', 'common.actions.cancel');

  await app.pressButtons('common.actions.cancel');
  await page.context().setOffline(true);
  await app.saveScreenshot('visit-form-offline', 'visit.form.offline');

  await page.context().setOffline(false);
  await form.saveVisit();
  await app.saveScreenshot('visit-saved-achievement', 'achievements.titles.first-visit');

  await app.pressButtons('visit.saved.nextAchievement');
  await app.saveScreenshot('visit-saved-next-achievement');

  await app.pressButtons('common.actions.done');
  await app.selectTab('shop.segments.reviews');
  const formatPosition = (position: number) => t('photos.position', { position, total: 3 });
  const firstPhoto = page.getByRole('button', { name: formatPosition(1) }).last();
  await firstPhoto.click();
  await swipeElement(page.getByRole('dialog'), -190);
  await page.getByRole('dialog').getByText(formatPosition(2)).waitFor();
  await app.saveScreenshot('visit-photo-viewer');

  await page.getByRole('dialog').dblclick();
  await app.saveScreenshot('visit-photo-zoomed');
});

captureDefaultVariant('visit results', async ({ page, t, ...app }) => {
  const { userId, shopId } = await createUserAndShop();
  const form = createVisitFormDriver(page, t);
  async function openForm() {
    await app.pressButtons('shop.actions.logVisit');
    await form.rateVealDoner();
  }
  async function captureResult(name: string, expectedKey: string) {
    await app.saveScreenshot(name, expectedKey);
    await app.pressButtons('common.actions.done');
  }
  await app.launchApp({ userId, route: { name: 'ShopDetail', params: { shopId } } });

  await openForm();
  await form.enterPrice('25');
  await form.saveVisit();
  await app.saveScreenshot('visit-form-unusual-price', 'visit.price.unusualConfirm');
  await logVisitAs(userId, shopId, { priceCents: 700 });
  await app.pressButtons('visit.price.unusualConfirm');
  await captureResult('visit-saved-price-refused', 'visit.saved.priceRefusedTitle');

  await openForm();
  await form.enterPrice('7,50');
  await form.saveVisit();
  await captureResult('visit-saved', 'visit.saved.reportMenuItems');

  await db
    .doc(`rateLimits/visit-daily-limit_${userId}`)
    .set({ periodKey: getBerlinDate(new Date()), count: 10 }, { merge: true });
  await openForm();
  await form.saveVisit();
  await captureResult('visit-saved-daily-limit', 'visit.queue.deferred');

  await openForm();
  await db.doc(`users/${userId}`).update({ isSuspended: true });
  await form.saveVisit();
  await captureResult('visit-saved-refused', 'visit.saved.refused.title');
});

captureAllVariants('first visit', async ({ page, t, ...app }) => {
  const { userId, shopId } = await createUserAndShop();
  const form = createVisitFormDriver(page, t);
  await app.launchApp({ userId, route: { name: 'LogVisit', params: { shopId } } });
  await form.rateVealDoner();
  await form.saveVisit();
  await app.saveScreenshot('visit-saved-first', 'achievements.titles.first-visit');
});

captureDefaultVariant('log visit without a response', async ({ page, t, ...app }) => {
  const { userId, shopId } = await createUserAndShop();
  const form = createVisitFormDriver(page, t);
  await page.clock.install();
  await holdFunctionCalls(page, 'logVisit');
  await app.launchApp({ userId, route: { name: 'LogVisit', params: { shopId } }, isCameraBlocked: true });
  await form.rateVealDoner();
  await app.pressButtons('photos.add', 'photos.camera');
  await app.saveScreenshot('visit-form-camera-denied', 'photos.cameraDenied');

  // The form shows its progress for 2 s at most. Skipping ahead also ends the toast.
  await page.clock.pauseAt(Date.now() + 30 * SECOND_MS);
  await form.saveVisit();
  await page.clock.runFor(SECOND_MS);
  await app.savePendingScreenshot('visit-form-submitting');

  await page.clock.resume();
  await app.pressButtons('common.actions.done');
  await page.getByRole('button', { name: 'Hafen Kebap' }).click();
  await app.savePendingScreenshot('visit-edit-syncing', 'visit.edit.syncingTitle');
});

captureDefaultVariant('log visit as the owner', async (app) => {
  const { owner, shop } = await createOwnedShop();
  await app.launchApp({ userId: owner.id, route: { name: 'LogVisit', params: { shopId: shop.id } } });
  await app.saveScreenshot('visit-form-owner', 'visit.owner.title');
});
