import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { BERLIN_POSITION } from '../support/app';
import { holdFirestoreRequests } from '../support/requests';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

const EVENING = new Date('2027-01-09T21:15:00+01:00');
const EARLY_MORNING = new Date('2027-01-12T07:00:00+01:00');
const SOEST_POSITION = { lat: 51.575, lng: 8.106 };
const FOREST_POSITION = { lat: 53.42, lng: 12.85 };

/** Matches the number and the first letter of the noun, whose plural form depends on the number. */
function openList(page: Page, t: TFunction) {
  const countPattern = new RegExp(`^${t('map.shopCount', { count: 100 }).slice(0, 5).replace('100', '[\\d.,\\s]+')}`);
  return page.getByText(countPattern).click();
}

captureAllVariants('discovery', async ({ page, t, ...app }) => {
  const decreasePriceButton = page.getByRole('button', { name: t('filters.price.decrease') });
  await page.clock.setSystemTime(EVENING);
  await app.launchApp({ position: BERLIN_POSITION });
  await app.pressButtons('recommendations.title');
  await app.saveScreenshot('recommendations-open', 'recommendations.directions');
  await app.closeSheet();

  await openList(page, t);
  await app.saveScreenshot('list-nearby', 'list.sort.distance');

  await app.pressButtons('filters.title');
  await app.toggleCheckbox('common.meats.lamb');
  await app.toggleCheckbox('common.amenities.halal');
  await decreasePriceButton.click({ clickCount: 7, delay: 60 });
  await app.saveScreenshot('filters-sheet');

  await decreasePriceButton.click({ clickCount: 7, delay: 60 });
  await app.saveScreenshot('filters-no-match', 'filters.noShops');

  await app.pressButtons('filters.noShops');
  await app.saveScreenshot('list-no-match');

  await app.pressButtons('list.showMap', 'map.search');
  await page.getByRole('searchbox').fill('bosporus');
  await page
    .getByRole('button', { name: /^Bosporus Eck/ })
    .first()
    .waitFor();
  await app.saveScreenshot('search-results');
});

captureDefaultVariant('discovery without a location', async ({ page, t, ...app }) => {
  const townResult = page.getByRole('button', { name: 'Münster Nordrhein-Westfalen' });
  await page.clock.setSystemTime(EVENING);
  await app.launchApp();
  await app.pressButtons('map.search');
  await page.getByRole('searchbox').fill('muenster');
  await townResult.waitFor();
  await app.saveScreenshot('search-towns');

  await townResult.click();
  await app.pressButtons('recommendations.title');
  await app.saveScreenshot('recommendations-no-location', 'recommendations.fromMapCenter');
  await app.closeSheet();

  await openList(page, t);
  await app.selectTab('list.sort.price');
  await app.saveScreenshot('list-other-city');

  await app.pressButtons('list.showMap', 'map.search');
  await app.saveScreenshot('search-suggestions');

  await page.getByRole('searchbox').fill('uferweg 12 berlin');
  await page.getByText('Uferweg 12, Berlin').first().waitFor();
  await app.saveScreenshot('search-address');

  await page.getByRole('searchbox').fill('kreuzbrg');
  await page.getByText('Kreuzberg').first().waitFor();
  await app.saveScreenshot('search-typo');

  await page.getByRole('searchbox').fill('Schlaraffenland');
  await app.saveScreenshot('search-empty', 'search.empty.title');
});

captureDefaultVariant('discovery from the cache', async ({ page, t, ...app }) => {
  await page.clock.setSystemTime(EVENING);
  await app.launchApp({ position: BERLIN_POSITION });
  await app.pressButtons('recommendations.title');
  await app.waitForText('recommendations.directions');
  await page.context().setOffline(true);
  await app.saveScreenshot('recommendations-offline', 'common.offline.title');
  await app.closeSheet();

  await app.pressButtons('map.search');
  await page.getByRole('searchbox').fill('antep');
  await page.getByRole('button', { name: 'Öz Antep' }).first().waitFor();
  await app.saveScreenshot('search-offline', 'search.offline');

  await app.pressButtons('common.actions.back');
  await openList(page, t);
  await app.saveScreenshot('list-offline', 'list.sort.distance');

  await page.getByText('Kanal Grill').first().click();
  await app.saveScreenshot('shop-offline', 'shop.menu.offline');
});

captureDefaultVariant('no open shop nearby', async ({ page, ...app }) => {
  await page.clock.setSystemTime(EARLY_MORNING);
  await app.launchApp({ position: SOEST_POSITION });
  await app.pressButtons('recommendations.title');
  await app.saveScreenshot('recommendations-closed', 'recommendations.closed.title');
});

captureDefaultVariant('no shop nearby', async (app) => {
  await app.launchApp({ position: FOREST_POSITION });
  await app.toggleCheckbox('common.amenities.halal');
  await app.pressButtons('recommendations.title');
  await app.saveScreenshot('recommendations-empty', 'recommendations.empty.title');

  await app.pressButtons('recommendations.empty.showList');
  await app.saveScreenshot('list-no-shops');
});

captureDefaultVariant('discovery without a response', async ({ page, ...app }) => {
  await app.launchApp({ position: FOREST_POSITION });
  await app.waitForText('map.zoomOut');
  await holdFirestoreRequests(page);

  await app.pressButtons('map.search');
  await page.getByRole('searchbox').fill('Schlaraffenland');
  await app.savePendingScreenshot('search-loading');

  await page.getByRole('searchbox').clear();
  await page.getByRole('button', { name: 'München' }).click();
  await app.pressButtons('recommendations.title', 'recommendations.empty.showList');
  await app.savePendingScreenshot('list-loading');
  await app.savePendingScreenshot('list-error', 'common.actions.retry');
});
