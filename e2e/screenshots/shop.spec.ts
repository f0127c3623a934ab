import { addDays, getBerlinDate } from '@drehpunkt/domain';
import { createHoursFixture } from '@drehpunkt/domain/test/fixtures';
import type { Locator } from '@playwright/test';
import { callFunctionAs, createTestShop, createTestUser, createUniqueId, db } from '../support/backend';
import { createTestCity } from '../support/priceFixtures';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

const TOP_BAR_CLEARANCE = '120px';

function scrollBelowTopBar(locator: Locator) {
  return locator.evaluate((element, margin) => {
    element.style.scrollMarginTop = margin;
    element.scrollIntoView({ block: 'start' });
  }, TOP_BAR_CLEARANCE);
}

/** A claimed shop with split hours, closure days, an offer, news and an answered review. */
async function createOwnedShop() {
  const [owner, author] = await Promise.all([createTestUser(), createTestUser()]);
  const today = getBerlinDate(new Date());
  const intervals = [1, 2, 3, 4, 5, 6].flatMap((weekday) => [
    { weekday, opens: '11:00', closes: '15:00' },
    { weekday, opens: '17:00', closes: '02:00' },
  ]);
  const { id: shopId } = await createTestShop(
    {
      ...createTestCity('Teststadt'),
      name: 'Anadolu Döner & Grillhaus am Alten Markt',
      street: 'Alter Markt 3',
      postcode: '66111',
      ownerId: owner.id,
      halal: true,
      cardPayment: false,
      sauces: ['garlic', 'herb', 'hot'],
      factSources: { name: 'import', halal: 'owner' },
    },
    { ...createHoursFixture(...intervals), closureDays: [addDays(today, 3), addDays(today, 10)] },
  );

  const createdAtMs = Date.now();
  const post = { id: 'post', shopId, authorId: owner.id, status: 'active', createdAtMs };
  const offer = { title: 'Döner + Ayran für 8 €', body: 'Täglich bis 15 Uhr, auch zum Mitnehmen.' };
  const visit = {
    id: createUniqueId('visit'),
    shopId,
    menuItemId: 'doner-veal',
    stars: 4,
    priceCents: 750,
    photoIds: [],
  };
  const reply = { visitId: visit.id, shopId, ownerId: owner.id, hidden: false, createdAtMs };
  await Promise.all([
    db.doc(`shops/${shopId}/offers/post`).set({ ...post, ...offer, validFrom: today, validTo: addDays(today, 2) }),
    db.doc(`shops/${shopId}/news/post`).set({ ...post, body: 'Ab sofort backen wir unser Brot jeden Morgen selbst.' }),
    db.doc(`ownerReplies/${visit.id}`).set({ ...reply, text: 'Danke dir, bis zum nächsten Mal!' }),
    callFunctionAs(author.id, 'logVisit', {
      ...visit,
      comment: 'Knuspriges Brot, viel Salat.',
      visitedAtMs: createdAtMs,
    }),
  ]);
  return { path: `/shops/${shopId}`, ownerId: owner.id };
}

captureAllVariants('shop detail', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ path: '/shops/demo-kanal-grill' });
  await page.getByRole('button', { name: t('facts.price.change') }).waitFor();
  await page.getByText(/^1 \/ (?!1$)/).waitFor();
  await saveScreenshot('shop-menu');

  await page.getByRole('tab', { name: t('shop.segments.reviews') }).click();
  await scrollBelowTopBar(page.getByRole('tablist').last());
  await saveScreenshot('shop-reviews');

  await page.getByRole('tab', { name: t('shop.segments.info') }).click();
  await saveScreenshot('shop-info');

  await page.getByRole('tab', { name: t('shop.segments.menu') }).click();
  await saveScreenshot('shop-prices');

  await page.getByRole('button', { name: t('order.title') }).click();
  await saveScreenshot('order-form');

  await page.getByRole('button', { name: t('order.show') }).click();
  await saveScreenshot('order-card');
});

captureAllVariants('sparse shop', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ path: '/shops/demo-sparse', userId: (await createTestUser()).id });
  await page.getByText(t('facts.questions.halal')).waitFor();
  await saveScreenshot('shop-sparse');

  await scrollBelowTopBar(page.getByRole('tablist').last());
  await saveScreenshot('shop-fact-question');

  await page.getByRole('button', { name: t('facts.price.add') }).click();
  await saveScreenshot('shop-add-price');
});

captureDefaultVariant('owned shop', async ({ page, t, launchApp, saveScreenshot }) => {
  const { path, ownerId } = await createOwnedShop();
  await launchApp({ path, userId: ownerId });
  await page.getByRole('button', { name: t('shop.offer.details') }).waitFor();
  await page.getByText(t('shop.notice.owner')).waitFor();
  await saveScreenshot('shop-owner');

  await page.getByRole('button', { name: '11:00–15:00' }).click();
  await saveScreenshot('shop-week');

  await page.getByRole('tab', { name: t('shop.segments.reviews') }).click();
  await scrollBelowTopBar(page.getByText(t('shop.reviews.ownerReply')));
  await saveScreenshot('shop-reply');

  await page.getByRole('tab', { name: t('shop.segments.info') }).click();
  await scrollBelowTopBar(page.getByRole('tablist').last());
  await saveScreenshot('shop-news');

  await page.getByRole('button', { name: t('shop.offer.details') }).click();
  await saveScreenshot('shop-offer');
});

captureDefaultVariant('shop contributions', async ({ page, t, launchApp, saveScreenshot }) => {
  const shop = await createTestShop({
    ...createTestCity('Teststadt'),
    halal: true,
    wifi: false,
    cardPayment: true,
    seating: true,
  });
  await callFunctionAs((await createTestUser()).id, 'reportPrice', {
    shopId: shop.id,
    menuItemId: 'doner-veal',
    priceCents: 700,
  });
  await launchApp({ path: `/shops/${shop.id}`, userId: (await createTestUser()).id });
  await page.getByRole('checkbox', { name: t('common.sauces.garlic') }).click();
  await scrollBelowTopBar(page.getByRole('tablist').last());
  await saveScreenshot('shop-sauce-question');

  await page.getByRole('button', { name: t('facts.send') }).click();
  await page.getByText(t('facts.thanks.title')).waitFor();
  await saveScreenshot('shop-fact-thanks');

  await page.getByRole('button', { name: t('facts.price.change') }).click();
  await page.getByRole('textbox').fill('25');
  await page.getByRole('button', { name: t('facts.price.submit') }).click();
  await saveScreenshot('shop-price-outlier');
});

captureDefaultVariant('empty shop segments', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ path: '/shops/demo-sparse' });
  await page.getByRole('tab', { name: t('shop.segments.reviews') }).click();
  await page.getByText(t('shop.reviews.emptyMessage')).waitFor();
  await saveScreenshot('shop-no-reviews');

  await page.getByRole('tab', { name: t('shop.segments.info') }).click();
  await scrollBelowTopBar(page.getByText(t('shop.report.shop')));
  await saveScreenshot('shop-sparse-info');
});

captureDefaultVariant('offline shop', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ position: (await db.doc('shops/demo-kanal-grill').get()).data() });
  await page.getByRole('button', { name: /^[\d.]+ Läden$/ }).click();
  await page.getByText('Kanal Grill').first().waitFor();
  await page.context().setOffline(true);
  await page.getByText('Kanal Grill').first().click();
  await page.getByText(t('shop.menu.offline')).waitFor();
  await saveScreenshot('shop-offline');
});

captureDefaultVariant('pending shop', async ({ page, t, launchApp, saveScreenshot }) => {
  const user = await createTestUser();
  const shop = await createTestShop({ status: 'pending', createdBy: user.id });
  await launchApp({ path: `/shops/${shop.id}`, userId: user.id });
  await page.getByText(t('shop.notice.pending')).waitFor();
  await saveScreenshot('shop-pending');
});

captureDefaultVariant('missing shop', async ({ page, t, launchApp, saveScreenshot }) => {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(/google\.firestore/, (route) => release.then(() => route.continue()));
  await launchApp({ path: '/shops/no-such-shop' });
  await saveScreenshot('shop-loading');

  releaseRequests();
  await page.getByText(t('shop.missing.title')).waitFor();
  await saveScreenshot('shop-missing');
});
