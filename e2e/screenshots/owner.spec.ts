import { UNKNOWN_HOURS } from '@drehpunkt/domain';
import { callFunctionAs, createTestShop, createTestUser, createUniqueId, db } from '../support/backend';
import { createOwnedShop } from '../support/ownedShop';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { createPhotoFile } from '../support/visitForm';

/** Each action takes translation keys. */
function createDriver({ page, t, saveScreenshot }) {
  return {
    async pressButtons(...keys: string[]) {
      for (const key of keys)
        await page
          .getByRole('button', { name: t(key) })
          .first()
          .click();
    },
    async captureState(name: string, expectedKey: string) {
      await page.getByText(t(expectedKey)).filter({ visible: true }).first().waitFor();
      await saveScreenshot(`owner-${name}`);
    },
    async closeSheet() {
      await page.getByRole('dialog').click({ position: { x: 8, y: 8 } });
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  };
}

captureAllVariants('owner screens', async (scenario) => {
  const { pressButtons, captureState } = createDriver(scenario);
  await scenario.launchApp({ userId: 'demo-owner', path: '/owner' });
  await captureState('dashboard', 'owner.dashboard.watchers');

  for (const [section, expectedKey] of [
    ['menu', 'owner.menu.instruction'],
    ['hours', 'owner.hours.week'],
    ['offers', 'common.actions.delete'],
    ['news', 'common.actions.delete'],
    ['reviews', 'owner.reviews.reply'],
    ['facts', 'owner.facts.hint'],
  ]) {
    await pressButtons(`owner.${section}.title`);
    await captureState(section, expectedKey);
    await pressButtons('common.actions.back');
  }
});

captureDefaultVariant('owner sheets', async (scenario) => {
  const { page, t } = scenario;
  const { pressButtons, captureState, closeSheet } = createDriver(scenario);
  await scenario.launchApp({ userId: 'demo-owner', path: '/owner' });

  async function captureSheet(name: string, expectedKey: string) {
    await captureState(`sheet-${name}`, expectedKey);
    await closeSheet();
  }

  await pressButtons('owner.dashboard.switchShop');
  await captureSheet('switcher', 'owner.dashboard.switchShop');
  await pressButtons('owner.menu.title', 'common.shop.verified');
  await captureSheet('price', 'owner.menu.savePrice');
  await pressButtons('owner.menu.add', 'owner.menu.addConfirm');
  await captureSheet('dish', 'errors.required');
  await pressButtons('common.actions.back', 'owner.hours.title', 'owner.closures.add');
  await captureSheet('closure', 'owner.closures.confirm');
  await page.getByRole('button', { name: t('owner.hours.copy', { day: 'Montag' }) }).click();
  await captureSheet('copy', 'owner.hours.copyHint');
  await pressButtons('common.actions.back', 'owner.offers.title', 'owner.offers.create');
  await captureSheet('offer', 'owner.publish');
  await pressButtons('common.actions.back', 'owner.news.title', 'owner.news.create');
  await captureSheet('news', 'owner.publish');
  await pressButtons('common.actions.delete');
  await captureSheet('delete', 'owner.deleteMessage');
  await pressButtons('common.actions.back', 'owner.reviews.title', 'owner.reviews.reply');
  await captureSheet('reply', 'owner.publish');
});

captureDefaultVariant('owner without content', async (scenario) => {
  const { page, t } = scenario;
  const { pressButtons, captureState } = createDriver(scenario);
  const { owner, shop } = await createOwnedShop(UNKNOWN_HOURS);
  await scenario.launchApp({ userId: owner.id, path: '/owner' });
  await captureState('empty-dashboard', 'owner.dashboard.watchers');

  for (const [section, expectedKey] of [
    ['menu', 'owner.menu.emptyTitle'],
    ['offers', 'owner.offers.hint'],
    ['news', 'owner.news.hint'],
    ['reviews', 'shop.reviews.emptyTitle'],
    ['hours', 'owner.hours.emptyHint'],
  ]) {
    await pressButtons(`owner.${section}.title`);
    await captureState(`empty-${section}`, expectedKey);
    await pressButtons('common.actions.back');
  }

  await pressButtons('owner.hours.title');
  const addButton = page.getByRole('button', { name: t('owner.hours.add', { day: 'Montag' }) });
  for (let index = 0; index < 3; index++) await addButton.click();
  await captureState('state-overlap', 'errors.hours-overlap');
  await pressButtons('common.actions.back', 'common.discard.confirm');

  await page.context().setOffline(true);
  await captureState('state-offline', 'common.offline.title');
  await db.doc(`shops/${shop.id}`).update({ ownerId: null });
  await page.context().setOffline(false);
  await captureState('state-non-owner', 'owner.nonOwner.title');
});

captureDefaultVariant('owner with hidden content', async (scenario) => {
  const { pressButtons, captureState } = createDriver(scenario);
  const [{ owner, shop }, eater] = await Promise.all([createOwnedShop(), createTestUser()]);
  const shopId = shop.id;
  const visitIds = [createUniqueId('visit'), createUniqueId('visit')];
  for (const id of visitIds) {
    await callFunctionAs(eater.id, 'logVisit', {
      id,
      shopId,
      menuItemId: 'doner-veal',
      stars: 4,
      visitedAtMs: Date.now(),
    });
    await callFunctionAs(owner.id, 'saveReply', { shopId, visitId: id, text: 'Danke, bis bald!' });
    await callFunctionAs(owner.id, 'createOffer', {
      shopId,
      postId: 'upcoming-offer',
      title: 'Çay gratis',
      validFrom: '2099-03-02',
      validTo: '2099-03-08',
    });
  }
  const hiddenReason = 'Werbung für ein anderes Geschäft.';
  const [offer] = await db.collection(`shops/${shopId}/offers`).listDocuments();
  await offer.update({ status: 'hidden', hiddenReason });
  await db.doc(`ownerReplies/${visitIds[0]}`).update({ hidden: true, hiddenReason });

  await scenario.launchApp({ userId: owner.id, path: '/owner' });
  await pressButtons('owner.offers.title');
  await captureState('hidden-offer', 'owner.hidden');
  await pressButtons('common.actions.back', 'owner.reviews.title');
  await captureState('hidden-reply', 'owner.reviews.hidden');
});

captureDefaultVariant('owner dashboard for a guest', async (scenario) => {
  await scenario.launchApp({ path: '/owner' });
  await createDriver(scenario).captureState('state-guest', 'owner.guest.title');
});

captureAllVariants('claim', async (scenario) => {
  const { page, t, language } = scenario;
  const { pressButtons, captureState } = createDriver(scenario);
  const user = await createTestUser();
  const shop = await createTestShop({ name: 'Hafen Kebap', street: 'Kaistraße 4', lat: 52.6, lng: 13.3 });
  await scenario.launchApp({ userId: user.id, route: { name: 'ClaimShop', params: { shopId: shop.id } } });
  await captureState('claim', 'owner.claim.intro');
  if (language !== 'de') return;

  await pressButtons('owner.claim.addProof');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons('photos.library');
  await (await fileChooser).setFiles(await createPhotoFile('plate'));
  await page.getByRole('textbox', { name: t('owner.claim.phoneNote') }).fill('030 23125 000, täglich ab 15 Uhr');
  await page.getByRole('button', { name: t('photos.removeLabel', { photo: t('owner.claim.proof') }) }).waitFor();
  await captureState('claim-filled', 'owner.claim.submit');
  await pressButtons('owner.claim.submit');
  await captureState('claim-pending', 'owner.claim.pending.title');

  const [claim] = (await db.collection('claims').where('shopId', '==', shop.id).get()).docs;
  await claim.ref.update({ status: 'rejected', reason: 'Auf dem Foto ist kein Nachweis zu erkennen.' });
  await captureState('claim-rejected', 'owner.claim.rejected');
  await db.doc(`shops/${shop.id}`).update({ ownerId: user.id });
  await claim.ref.update({ status: 'approved' });
  await captureState('claim-approved', 'owner.claim.approved.title');
});

captureDefaultVariant('claim of an owned shop', async (scenario) => {
  await scenario.launchApp({
    userId: 'demo-deniz',
    route: { name: 'ClaimShop', params: { shopId: 'demo-kanal-grill' } },
  });
  await createDriver(scenario).captureState('claim-taken', 'owner.claim.alreadyClaimed.title');
});
