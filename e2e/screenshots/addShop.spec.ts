import { createBoundsAround } from '@drehpunkt/domain';
import { createTestUser, db } from '../support/backend';
import { holdFirestoreRequests } from '../support/requests';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

/** On Tempelhofer Feld, where no active shop is near enough to be a duplicate. */
const ROUTE_WITH_POSITION = { name: 'AddShop', params: { position: { lat: 52.474, lng: 13.402 } } };

captureAllVariants('adding a shop', async ({ page, t, ...app }) => {
  const shop = (await db.doc('shops/demo-kanal-grill').get()).data();
  const position = { lat: shop.lat, lng: createBoundsAround(shop, 26).east };
  const { id: userId } = await createTestUser();
  await app.launchApp({ userId, position, route: { name: 'AddShop', params: { position } } });
  await page.getByRole('img', { name: 'Kanal Grill' }).first().waitFor();
  await app.saveScreenshot('addShop-position');

  await app.pressButtons('contributions.pin.confirm');
  await app.saveScreenshot('addShop-duplicate', 'contributions.duplicate.title');

  await app.pressButtons('contributions.duplicate.dismiss');
  await app.fillField('contributions.address.postcode', '109');
  await app.pressButtons('contributions.addShop.submit');
  await app.saveScreenshot('addShop-invalid');

  await app.fillField('contributions.address.name', 'Ufer Döner');
  await app.fillField('contributions.address.postcode', '10999');
  await page.getByText(t('contributions.addShop.reviewHint')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('addShop-details');
});

captureDefaultVariant('adding a shop without a position', async (app) => {
  await app.launchApp({ userId: (await createTestUser()).id, route: { name: 'AddShop' } });
  await app.saveScreenshot('addShop-zoomed-out', 'contributions.pin.zoomIn');
});

captureDefaultVariant('duplicate check without a response', async ({ page, ...app }) => {
  await app.launchApp({ userId: (await createTestUser()).id, route: ROUTE_WITH_POSITION });
  await holdFirestoreRequests(page);
  await app.pressButtons('contributions.pin.confirm');
  await app.savePendingScreenshot('addShop-loading');

  await page.context().setOffline(true);
  await app.savePendingScreenshot('addShop-error', 'common.actions.retry');
});

captureDefaultVariant('submitting a shop', async ({ page, t, ...app }) => {
  await app.launchApp({ userId: (await createTestUser()).id, route: ROUTE_WITH_POSITION });
  await app.pressButtons('contributions.pin.confirm');
  await app.fillField('contributions.address.name', 'Rollfeld Döner');
  await app.captureSubmission('addShop', 'submitShop', () => app.pressButtons('contributions.addShop.submit'));

  await app.pressButtons('contributions.issues.hours');
  await page.getByRole('button', { name: t('contributions.issues.facts') }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('addShop-hours');

  await app.pressButtons('contributions.addShop.submit');
  await app.saveScreenshot('addShop-pending', 'common.shop.pending');
});
