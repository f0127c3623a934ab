import { DAY_MS, getBerlinDate, type Shop } from '@drehpunkt/domain';
import { expect } from '../support/app';
import { callFunctionAs, createTestShop, createTestUser, createUniqueId, db } from '../support/backend';
import { swipeElement } from '../support/gestures';
import { createCommunityPrice } from '../support/priceFixtures';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { createPhotoFile, createVisitFormDriver } from '../support/visitForm';

async function createUserAndShop(shopOverrides: Partial<Shop> = {}) {
  const [user, shop] = await Promise.all([createTestUser(), createTestShop(shopOverrides)]);
  return { userId: user.id, shopId: shop.id };
}

async function logEarlierVisit(userId: string, shopId: string) {
  const id = createUniqueId('visit');
  const details = { menuItemId: 'doner-veal', stars: 5, priceCents: 700, visitedAtMs: Date.now() - DAY_MS };
  await callFunctionAs(userId, 'logVisit', { ...details, id, shopId });
  return id;
}

captureAllVariants('log visit', async ({ page, t, launchApp, saveScreenshot }) => {
  const { userId, shopId } = await createUserAndShop({ price: createCommunityPrice(700) });
  const form = createVisitFormDriver(page, t);
  await launchApp({ userId, route: { name: 'LogVisit', params: { shopId } } });
  await page.route('**/uploadPhoto?*', (route) => route.abort(), { times: 1 });
  await form.rateVealDoner();
  await form.enterPrice('7,50');
  await saveScreenshot('visit-form');

  await form.addPhotos(await createPhotoFile('plate'), await createPhotoFile('doner'));
  await page.getByText(t('photos.retry'), { exact: true }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await saveScreenshot('visit-form-photos');

  await page.context().setOffline(true);
  await form.saveVisit();
  await page.getByRole('heading', { name: t('visit.saved.queued.title') }).waitFor();
  await saveScreenshot('visit-saved-pending');
});

captureDefaultVariant('visit form states', async ({ page, t, launchApp, saveScreenshot }) => {
  const { userId, shopId } = await createUserAndShop({ price: createCommunityPrice(700) });
  for (const [id, name] of Object.entries({ a: 'Lahmacun mit Fleisch', b: 'Halloumi im Brot', c: 'İskender' })) {
    const item = { id, shopId, name, category: 'other', meat: 'veal', status: 'active', price: null };
    await db.doc(`shops/${shopId}/menuItems/${id}`).set(item);
  }
  const form = createVisitFormDriver(page, t);
  await launchApp({ userId, route: { name: 'ShopDetail', params: { shopId } } });
  await form.pressButton(t('shop.actions.logVisit'));
  await page.getByText(t('visit.form.menu')).waitFor();
  await saveScreenshot('visit-form-empty');

  await form.saveVisit();
  await saveScreenshot('visit-form-invalid');

  await form.rateVealDoner();
  await form.enterPrice('25');
  await form.saveVisit();
  await saveScreenshot('visit-form-outlier');

  await form.pressButton(t('visit.price.correct'));
  await page.route('**/uploadPhoto?*', (route) => route.abort(), { times: 1 });
  await form.addPhotos(await createPhotoFile('doner'), await createPhotoFile('box'), await createPhotoFile('durum'));
  await page.getByText(t('photos.retry'), { exact: true }).waitFor();
  await form.saveVisit();
  await saveScreenshot('visit-form-failed-photos');

  await form.pressButton(t('common.actions.cancel'));
  await page.context().setOffline(true);
  await saveScreenshot('visit-form-offline');

  await page.context().setOffline(false);
  await form.saveVisit();
  await page.getByRole('heading', { name: t('achievements.titles.first-visit') }).waitFor();
  await saveScreenshot('visit-saved-achievement');

  await form.pressButton(t('visit.saved.nextAchievement'));
  await saveScreenshot('visit-saved-next-achievement');

  await form.pressButton(t('common.actions.done'));
  await page.getByRole('tab').nth(1).click();
  await page
    .getByRole('button', { name: t('photos.position', { position: 1, total: 3 }) })
    .last()
    .click();
  await swipeElement(page.getByRole('dialog'), -190);
  await page
    .getByRole('dialog')
    .getByText(t('photos.position', { position: 2, total: 3 }))
    .waitFor();
  await saveScreenshot('visit-photo-viewer');
});

captureDefaultVariant('visit results', async ({ page, t, launchApp, saveScreenshot }) => {
  const { userId, shopId } = await createUserAndShop();
  const form = createVisitFormDriver(page, t);
  async function openForm() {
    await form.pressButton(t('shop.actions.logVisit'));
    await form.rateVealDoner();
  }
  async function captureResult(text: string, name: string) {
    await page.getByText(text).filter({ visible: true }).waitFor();
    await saveScreenshot(name);
    await form.pressButton(t('common.actions.done'));
  }
  await launchApp({ userId, route: { name: 'ShopDetail', params: { shopId } } });

  await openForm();
  await form.enterPrice('25');
  await form.saveVisit();
  await saveScreenshot('visit-form-unusual-price');
  await logEarlierVisit(userId, shopId);
  await form.pressButton(t('visit.price.unusualConfirm'));
  await captureResult(t('visit.saved.priceRefusedTitle'), 'visit-saved-price-refused');

  await openForm();
  await form.enterPrice('7,50');
  await form.saveVisit();
  await captureResult(t('visit.saved.reportMenuItems'), 'visit-saved');

  await db
    .doc(`rateLimits/visit-daily-limit_${userId}`)
    .set({ periodKey: getBerlinDate(new Date()), count: 10 }, { merge: true });
  await openForm();
  await form.saveVisit();
  await captureResult(t('visit.queue.deferred'), 'visit-saved-daily-limit');

  await openForm();
  await db.doc(`users/${userId}`).update({ isSuspended: true });
  await form.saveVisit();
  await captureResult(t('visit.saved.refused.title'), 'visit-saved-refused');
});

captureAllVariants('first visit', async ({ page, t, launchApp, saveScreenshot }) => {
  const { userId, shopId } = await createUserAndShop();
  const form = createVisitFormDriver(page, t);
  await launchApp({ userId, route: { name: 'LogVisit', params: { shopId } } });
  await form.rateVealDoner();
  await form.saveVisit();
  await page.getByRole('heading', { name: t('achievements.titles.first-visit') }).waitFor();
  await saveScreenshot('visit-saved-first');
});

captureAllVariants('edit visit', async ({ page, t, launchApp, saveScreenshot }) => {
  const { userId, shopId } = await createUserAndShop();
  const visitId = await logEarlierVisit(userId, shopId);
  const form = createVisitFormDriver(page, t);
  await launchApp({ userId, route: { name: 'EditVisit', params: { visitId } } });
  await page.route('**/uploadPhoto?*', () => {});
  await form.addPhotos(await createPhotoFile('doner'));
  await page.getByRole('progressbar').waitFor();
  await page.getByRole('button', { name: t('visit.edit.delete') }).scrollIntoViewIfNeeded();
  await saveScreenshot('visit-edit-uploading');

  await form.pressButton(t('visit.edit.delete'));
  await saveScreenshot('visit-edit-delete');
});

captureDefaultVariant('edit visit without a response', async ({ page, t, launchApp, saveScreenshot }) => {
  const { userId, shopId } = await createUserAndShop();
  await logEarlierVisit(userId, shopId);
  await launchApp({ userId, route: { name: 'VisitHistory' } });
  const visitCard = page.getByRole('button', { name: /Kanal Grill/ });
  await visitCard.waitFor();
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await visitCard.click();
  await saveScreenshot('visit-edit-loading');

  await page.getByRole('heading', { name: t('common.offline.title') }).waitFor();
  await saveScreenshot('visit-edit-offline');
});

captureDefaultVariant('hidden visit', async ({ page, t, launchApp, saveScreenshot }) => {
  const { userId, shopId } = await createUserAndShop();
  const visitId = await logEarlierVisit(userId, shopId);
  await db.doc(`visits/${visitId}`).update({ hidden: true, hiddenReason: 'Der Kommentar enthält Werbung.' });
  await launchApp({ userId, route: { name: 'EditVisit', params: { visitId } } });
  await page.getByText(t('visit.edit.hiddenTitle')).waitFor();
  await saveScreenshot('visit-edit-hidden');
});

captureDefaultVariant('log visit as the owner', async ({ page, t, launchApp, saveScreenshot }) => {
  const user = await createTestUser();
  const shop = await createTestShop({ ownerId: user.id });
  await launchApp({ userId: user.id, route: { name: 'LogVisit', params: { shopId: shop.id } } });
  await page.getByText(t('visit.owner.title')).waitFor();
  await saveScreenshot('visit-owner');
});

captureDefaultVariant('log visit as a guest', async ({ launchApp, saveScreenshot }) => {
  const shop = await createTestShop();
  await launchApp({ route: { name: 'LogVisit', params: { shopId: shop.id } } });
  await saveScreenshot('visit-guest');
});
