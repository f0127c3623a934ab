import { createBoundsAround } from '@drehpunkt/domain';
import type { Page } from '@playwright/test';
import { BERLIN_POSITION } from '../support/app';
import { createTestShop, createTestUser, db } from '../support/backend';
import { createCommunityPrice } from '../support/priceFixtures';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

const SHOP_ID = 'demo-kanal-grill';
/** The preview draws the state outlines on a canvas, for which no locator can wait. */
const BASE_MAP_DELAY_MS = 3000;

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

function selectRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

captureAllVariants('adding a shop', async ({ page, t, launchApp, saveScreenshot }) => {
  const shop = (await db.doc(`shops/${SHOP_ID}`).get()).data();
  const position = { lat: shop.lat, lng: createBoundsAround(shop, 26).east };
  await launchApp({ userId: (await createTestUser()).id, position, path: '/contributions' });
  await page.getByText(t('contributions.list.emptyTitle')).waitFor();
  await saveScreenshot('contributions-empty');

  await pressButton(page, t('map.addShop'));
  await page.getByRole('img', { name: 'Kanal Grill' }).waitFor();
  await saveScreenshot('addShop-position');

  await pressButton(page, t('contributions.pin.confirm'));
  await page.getByText(t('contributions.duplicate.title')).waitFor();
  await saveScreenshot('addShop-duplicate');

  await pressButton(page, t('contributions.duplicate.dismiss'));
  await page.getByRole('textbox', { name: t('contributions.address.postcode') }).fill('109');
  await pressButton(page, t('contributions.addShop.submit'));
  await saveScreenshot('addShop-invalid');

  await page.getByRole('textbox', { name: t('contributions.address.name') }).fill('Ufer Döner');
  await page.getByRole('textbox', { name: t('contributions.address.postcode') }).fill('10999');
  await page.getByText(t('contributions.addShop.reviewHint')).scrollIntoViewIfNeeded();
  await saveScreenshot('addShop-details');
});

captureAllVariants('contributions', async ({ page, launchApp, saveScreenshot }) => {
  await launchApp({ userId: 'demo-deniz', route: { name: 'Contributions' } });
  await page.getByText('Hafen Kebap').waitFor();
  await saveScreenshot('contributions-main');

  await page.context().setOffline(true);
  await page.getByText('Hafen Kebap').hover();
  await page.mouse.wheel(0, 2000);
  await saveScreenshot('contributions-offline');
});

captureDefaultVariant('guest contributions', async ({ launchApp, saveScreenshot }) => {
  await launchApp({ route: { name: 'Contributions' } });
  await saveScreenshot('contributions-guest');
});

captureDefaultVariant('adding a shop without a position', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ userId: (await createTestUser()).id, route: { name: 'AddShop' } });
  await page.getByText(t('contributions.pin.zoomIn')).waitFor();
  await page.waitForTimeout(BASE_MAP_DELAY_MS);
  await saveScreenshot('addShop-zoomed-out');
});

captureDefaultVariant('submitting a shop', async ({ page, t, launchApp, saveScreenshot }) => {
  const params = { position: { lat: 52.474, lng: 13.402 } };
  await launchApp({ userId: (await createTestUser()).id, route: { name: 'AddShop', params } });
  await pressButton(page, t('contributions.pin.confirm'));
  await page.getByRole('textbox', { name: t('contributions.address.name') }).fill('Rollfeld Döner');
  await pressButton(page, t('contributions.issues.hours'));
  await page.getByRole('button', { name: t('contributions.issues.facts') }).scrollIntoViewIfNeeded();
  await saveScreenshot('addShop-hours');

  await pressButton(page, t('contributions.addShop.submit'));
  await page.getByText(t('common.shop.pending')).waitFor();
  await saveScreenshot('addShop-pending');
});

captureAllVariants('reporting a dish and a shop issue', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ userId: (await createTestUser()).id, route: { name: 'ShopDetail', params: { shopId: SHOP_ID } } });
  await pressButton(page, t('shop.menu.reportItem'));
  await page.getByText(t('contributions.menuItem.submit')).waitFor();
  await saveScreenshot('reportMenuItem-main');

  await page.getByRole('button', { name: t('common.actions.close'), exact: true }).click();
  await page.getByRole('tab', { name: t('shop.segments.info') }).click();
  await pressButton(page, t('shop.report.shop'));
  await saveScreenshot('reportIssue-main');

  await selectRadio(page, t('contributions.issues.hours'));
  await saveScreenshot('reportIssue-hours');
});

captureDefaultVariant('shop corrections', async ({ page, t, launchApp, saveScreenshot }) => {
  const params = { target: { kind: 'shop', shopId: SHOP_ID }, reason: 'address' };
  const { id: userId } = await createTestUser();
  await launchApp({ userId, position: BERLIN_POSITION, route: { name: 'ReportIssue', params } });
  await pressButton(page, t('contributions.report.send'));
  await saveScreenshot('reportIssue-unchanged');

  for (const issue of ['facts', 'price', 'position', 'closed', 'duplicate'] as const) {
    await pressButton(page, t('contributions.report.changeIssue'));
    await selectRadio(page, t(`contributions.issues.${issue}`));
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await saveScreenshot(`reportIssue-${issue}`);
  }
});

captureDefaultVariant('reporting a review', async ({ page, t, launchApp, saveScreenshot }) => {
  const params = { target: { kind: 'review', visitId: `${SHOP_ID}-visit-0` } };
  await launchApp({ userId: (await createTestUser()).id, route: { name: 'ReportIssue', params } });
  await selectRadio(page, t('contributions.issues.spam'));
  await saveScreenshot('reportIssue-content');

  await page.context().setOffline(true);
  await pressButton(page, t('contributions.report.send'));
  await page.getByText(t('errors.offline')).waitFor();
  await saveScreenshot('reportIssue-offline');
});

captureDefaultVariant('submitting a dish', async ({ page, t, launchApp, saveScreenshot }) => {
  const shop = await createTestShop({ name: 'Spree Kebap', lat: 52.6, price: createCommunityPrice(700) });
  const { id: userId } = await createTestUser();
  await launchApp({ userId, route: { name: 'ReportMenuItem', params: { shopId: shop.id } } });
  const priceField = page.getByRole('textbox', { name: t('contributions.issues.price') });
  await page.getByRole('textbox', { name: t('contributions.menuItem.name') }).fill('Adana Dürüm');
  await selectRadio(page, t('common.categories.durum'));
  await selectRadio(page, t('common.meats.lamb'));
  await priceField.fill('45');
  await pressButton(page, t('contributions.menuItem.submit'));
  await saveScreenshot('reportMenuItem-outlier');

  await priceField.fill('9,50');
  await pressButton(page, t('contributions.menuItem.submit'));
  await page.getByText(t('contributions.menuItem.sentTitle')).waitFor();
  await saveScreenshot('reportMenuItem-sent');
});
