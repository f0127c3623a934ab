import { addDays, getBerlinDate, getWeekday } from '@drehpunkt/domain';
import { createHoursFixture } from '@drehpunkt/domain/test/fixtures';
import type { Locator } from '@playwright/test';
import { callFunctionAs, createTestShop, createTestUser, db } from '../support/backend';
import { createTestCity } from '../support/priceFixtures';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';
import { logVisitAs } from '../support/visits';

const TOP_BAR_CLEARANCE = '120px';

function scrollBelowTopBar(locator: Locator) {
  return locator.evaluate((element, margin) => {
    element.style.scrollMarginTop = margin;
    element.scrollIntoView({ block: 'start' });
  }, TOP_BAR_CLEARANCE);
}

/** A claimed shop with split hours, closure days, an offer, news and an answered review. */
async function createShopWithOwnerContent() {
  const [owner, author] = await Promise.all([createTestUser(), createTestUser()]);
  const today = getBerlinDate(new Date());
  const openWeekdays = [0, 1, 2, 3, 4, 6].map((dayOffset) => getWeekday(addDays(today, dayOffset)));
  const intervals = openWeekdays.flatMap((weekday) => [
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
  const visitId = await logVisitAs(author.id, shopId, { priceCents: 750, comment: 'Knuspriges Brot, viel Salat.' });
  const reply = { visitId, shopId, ownerId: owner.id, hidden: false, createdAtMs };
  await Promise.all([
    db.doc(`shops/${shopId}/offers/post`).set({ ...post, ...offer, validFrom: today, validTo: addDays(today, 2) }),
    db.doc(`shops/${shopId}/news/post`).set({ ...post, body: 'Ab sofort backen wir unser Brot jeden Morgen selbst.' }),
    db.doc(`ownerReplies/${visitId}`).set({ ...reply, text: 'Danke dir, bis zum nächsten Mal!' }),
  ]);
  return { path: `/shops/${shopId}`, ownerId: owner.id };
}

captureAllVariants('shop detail', async ({ page, ...app }) => {
  await app.launchApp({ path: '/shops/demo-kanal-grill' });
  await app.saveScreenshot('shop-menu', 'shop.segments.menu');

  await app.selectTab('shop.segments.reviews');
  await scrollBelowTopBar(page.getByRole('tablist').last());
  await app.saveScreenshot('shop-reviews');

  await app.selectTab('shop.segments.info');
  await app.saveScreenshot('shop-info');

  await app.selectTab('shop.segments.menu');
  await app.saveScreenshot('shop-prices');

  await app.pressButtons('order.title');
  await app.saveScreenshot('order-form', 'order.show');

  await app.pressButtons('order.show');
  await app.saveScreenshot('order-card', 'order.edit');
});

captureAllVariants('sparse shop', async ({ page, ...app }) => {
  await app.launchApp({ path: '/shops/demo-sparse', userId: (await createTestUser()).id });
  await app.saveScreenshot('shop-sparse', 'facts.questions.halal');

  await scrollBelowTopBar(page.getByRole('tablist').last());
  await app.saveScreenshot('shop-fact-question');

  await app.pressButtons('facts.price.add');
  await app.saveScreenshot('shop-add-price');
});

captureDefaultVariant('owned shop', async ({ page, t, ...app }) => {
  const { path, ownerId } = await createShopWithOwnerContent();
  await app.launchApp({ path, userId: ownerId });
  await app.saveScreenshot('shop-owner', 'shop.notice.owner');

  await page.getByRole('button', { name: '11:00–15:00' }).click();
  await app.saveScreenshot('shop-week');

  await app.selectTab('shop.segments.reviews');
  await scrollBelowTopBar(page.getByText(t('shop.reviews.ownerReply')));
  await app.saveScreenshot('shop-reply');

  await app.selectTab('shop.segments.info');
  await scrollBelowTopBar(page.getByRole('tablist').last());
  await app.saveScreenshot('shop-news');

  await app.pressButtons('shop.offer.details');
  await app.saveScreenshot('shop-offer');
});

captureDefaultVariant('shop contributions', async ({ page, ...app }) => {
  const amenities = { halal: true, wifi: false, cardPayment: true, seating: true };
  const { id: shopId } = await createTestShop({ ...createTestCity('Teststadt'), ...amenities });
  const [user, reporter] = await Promise.all([createTestUser(), createTestUser()]);
  await callFunctionAs(reporter.id, 'reportPrice', { shopId, menuItemId: 'doner-veal', priceCents: 700 });
  await app.launchApp({ path: `/shops/${shopId}`, userId: user.id });
  await app.toggleCheckbox('common.sauces.garlic');
  await scrollBelowTopBar(page.getByRole('tablist').last());
  await app.saveScreenshot('shop-sauce-question');
  await app.captureSubmission('shop-fact', 'submitFactVote', () => app.pressButtons('facts.send'));

  await app.pressButtons('facts.send');
  await app.saveScreenshot('shop-fact-thanks', 'facts.thanks.title');

  await app.pressButtons('facts.price.change');
  await app.fillField('facts.price.label', '25');
  await app.pressButtons('facts.price.submit');
  await app.saveScreenshot('shop-price-outlier', 'facts.price.reportWrong');

  await app.fillField('facts.price.label', '7,50');
  await app.captureSubmission('shop-price', 'reportPrice', () => app.pressButtons('facts.price.submit'));
});

captureDefaultVariant('empty shop segments', async ({ page, t, ...app }) => {
  await app.launchApp({ path: '/shops/demo-sparse' });
  await app.selectTab('shop.segments.reviews');
  await app.saveScreenshot('shop-no-reviews', 'shop.reviews.emptyMessage');

  await app.selectTab('shop.segments.info');
  await scrollBelowTopBar(page.getByText(t('shop.report.shop')));
  await app.saveScreenshot('shop-sparse-info');
});

captureDefaultVariant('unlisted shops', async (app) => {
  const { id: userId } = await createTestUser({ role: 'moderator' });
  const pendingShop = await createTestShop({ status: 'pending', createdBy: userId });
  const hiddenShop = await createTestShop({ status: 'hidden' });
  const shopIds = ['no-such-shop', hiddenShop.id, pendingShop.id];
  await app.launchApp({ userId, route: shopIds.map((shopId) => ({ name: 'ShopDetail', params: { shopId } })) });
  await app.saveScreenshot('shop-pending', 'shop.notice.pending');

  await app.closeScreen();
  await app.saveScreenshot('shop-hidden', 'shop.notice.hidden');

  await app.closeScreen();
  await app.saveScreenshot('shop-missing', 'shop.missing.title');
});
