import { UNKNOWN_HOURS } from '@drehpunkt/domain';
import { DEMO_USERS } from '../../dev/seed/demoUsers';
import { callFunctionAs, createTestUser, db } from '../support/backend';
import { createOwnedShop } from '../support/ownedShop';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { logVisitAs } from '../support/visits';

const DEMO_DASHBOARD_OPTIONS = { userId: DEMO_USERS.owner.id, path: '/owner' };

captureAllVariants('owner screens', async (app) => {
  await app.launchApp(DEMO_DASHBOARD_OPTIONS);
  await app.saveScreenshot('owner-dashboard', 'owner.dashboard.watchers');

  for (const [section, expectedKey] of [
    ['menu', 'owner.menu.instruction'],
    ['hours', 'owner.hours.week'],
    ['offers', 'common.actions.delete'],
    ['news', 'common.actions.delete'],
    ['reviews', 'owner.reviews.reply'],
    ['facts', 'owner.facts.hint'],
  ]) {
    await app.pressButtons(`owner.${section}.title`);
    await app.saveScreenshot(`owner-${section}`, expectedKey);
    await app.pressButtons('common.actions.back');
  }
});

captureDefaultVariant('owner forms for the listing', async ({ page, t, ...app }) => {
  const saveForm = () => app.pressButtons('common.actions.save');
  await app.launchApp(DEMO_DASHBOARD_OPTIONS);
  await app.pressButtons('owner.dashboard.switchShop');
  await app.saveScreenshot('owner-switcher', 'owner.dashboard.switchShop');
  await app.closeSheet();
  await app.captureSubmission('owner-renewal', 'confirmVerifiedPrices', () => app.pressButtons('owner.menu.confirm'));

  await app.pressButtons('owner.menu.title', 'common.shop.verified');
  await app.saveScreenshot('owner-price-form', 'owner.menu.savePrice');
  await app.captureSubmission('owner-price-form', 'setVerifiedPrice', () => app.pressButtons('owner.menu.savePrice'));
  await app.closeSheet();

  await app.pressButtons('owner.menu.add', 'owner.menu.addConfirm');
  await app.saveScreenshot('owner-dish-form-invalid', 'errors.required');
  await app.selectRadio('common.meats.lamb');
  await app.fillField('owner.menu.price', '8,50');
  await app.captureSubmission('owner-dish-form', 'addMenuItem', () => app.pressButtons('owner.menu.addConfirm'));
  await app.discardChangedSheet();

  await app.pressButtons('common.actions.back', 'owner.hours.title', 'owner.closures.add');
  await app.saveScreenshot('owner-hours-closure', 'owner.closures.confirm');
  await app.closeSheet();
  await page.getByRole('button', { name: t('owner.hours.copy', { day: 'Montag' }) }).click();
  await app.saveScreenshot('owner-hours-copy', 'owner.hours.copyHint');
  await app.closeSheet();
  await app.captureSubmission('owner-hours', 'setOpeningHours', saveForm);

  await app.pressButtons('common.actions.back', 'owner.facts.title');
  await app.captureSubmission('owner-facts', 'setShopFacts', saveForm);
});

captureDefaultVariant('owner forms for posts and replies', async (app) => {
  const publishPost = () => app.pressButtons('owner.publish');
  await app.launchApp(DEMO_DASHBOARD_OPTIONS);
  await app.pressButtons('owner.offers.title', 'owner.offers.create');
  await app.saveScreenshot('owner-offer-form', 'owner.publish');
  await app.fillField('owner.offers.titleField', 'Çay gratis zu jedem Teller');
  await app.captureSubmission('owner-offer-form', 'createOffer', publishPost);
  await app.discardChangedSheet();

  await app.pressButtons('common.actions.back', 'owner.news.title', 'owner.news.create');
  await app.saveScreenshot('owner-news-form', 'owner.publish');
  await app.fillField('owner.news.body', 'Ab Montag gibt es wieder Linsensuppe.');
  await app.captureSubmission('owner-news-form', 'createNewsPost', publishPost);
  await app.discardChangedSheet();

  await app.pressButtons('common.actions.delete');
  await app.saveScreenshot('owner-news-delete', 'owner.deleteMessage');
  await app.closeSheet();
  const deletePost = () => app.pressAndConfirmDeletion('common.actions.delete');
  await app.captureSubmission('owner-news-delete', 'deleteNewsPost', deletePost);

  await app.pressButtons('common.actions.back', 'owner.reviews.title', 'owner.reviews.reply');
  await app.saveScreenshot('owner-reply-form', 'owner.publish');
  await app.fillField('owner.reviews.text', 'Danke dir, bis zum nächsten Mal!');
  await app.captureSubmission('owner-reply-form', 'saveReply', publishPost);
});

captureDefaultVariant('owner without content', async ({ page, t, ...app }) => {
  const { owner } = await createOwnedShop(UNKNOWN_HOURS);
  await app.launchApp({ userId: owner.id, path: '/owner' });
  await app.saveScreenshot('owner-dashboard-sparse', 'owner.dashboard.watchers');

  for (const [section, expectedKey] of [
    ['menu', 'owner.menu.emptyTitle'],
    ['offers', 'owner.offers.hint'],
    ['news', 'owner.news.hint'],
    ['reviews', 'shop.reviews.emptyTitle'],
    ['hours', 'owner.hours.emptyHint'],
  ]) {
    await app.pressButtons(`owner.${section}.title`);
    await app.saveScreenshot(`owner-${section}-empty`, expectedKey);
    await app.pressButtons('common.actions.back');
  }

  await app.pressButtons('owner.hours.title');
  const addButton = page.getByRole('button', { name: t('owner.hours.add', { day: 'Montag' }) });
  for (let index = 0; index < 3; index++) await addButton.click();
  await app.saveScreenshot('owner-hours-overlap', 'errors.hours-overlap');

  await app.pressButtons('common.actions.back');
  await app.saveScreenshot('owner-hours-discard', 'common.discard.confirm');
});

captureDefaultVariant('owner with hidden content', async (app) => {
  const [{ owner, shop }, reviewer] = await Promise.all([createOwnedShop(), createTestUser()]);
  const shopId = shop.id;
  const hiddenReason = 'Werbung für ein anderes Geschäft.';
  const visitIds = [await logVisitAs(reviewer.id, shopId), await logVisitAs(reviewer.id, shopId)];
  for (const visitId of visitIds) {
    await callFunctionAs(owner.id, 'saveReply', { shopId, visitId, text: 'Danke, bis bald!' });
  }
  await db.doc(`ownerReplies/${visitIds[0]}`).update({ hidden: true, hiddenReason });
  const offer = { postId: 'upcoming-offer', title: 'Çay gratis', validFrom: '2099-03-02', validTo: '2099-03-08' };
  await callFunctionAs(owner.id, 'createOffer', { ...offer, shopId });
  const [offerReference] = await db.collection(`shops/${shopId}/offers`).listDocuments();
  await offerReference.update({ status: 'hidden', hiddenReason });

  await app.launchApp({ userId: owner.id, path: '/owner' });
  await app.pressButtons('owner.offers.title');
  await app.saveScreenshot('owner-offers-hidden', 'owner.hidden');
  await app.pressButtons('common.actions.back', 'owner.reviews.title');
  await app.saveScreenshot('owner-reviews-hidden', 'owner.reviews.hidden');
});
