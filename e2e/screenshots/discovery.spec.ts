import { PORTS } from '../../dev/addresses';
import { BERLIN_POSITION } from '../support/app';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

const EVENING = new Date('2027-01-09T21:15:00+01:00');
const EARLY_MORNING = new Date('2027-01-12T07:00:00+01:00');
const SOEST_POSITION = { lat: 51.575, lng: 8.106 };
const FOREST_POSITION = { lat: 53.42, lng: 12.85 };

/** Matches the number and the first letter of the noun, whose plural form depends on the number. */
function openList({ page, t }) {
  const countPattern = new RegExp(`^${t('map.shopCount', { count: 100 }).slice(0, 5).replace('100', '[\\d.,\\s]+')}`);
  return page.getByText(countPattern).click();
}

captureAllVariants('discovery', async ({ page, t, launchApp, saveScreenshot }) => {
  await page.clock.setSystemTime(EVENING);
  await launchApp({ position: BERLIN_POSITION });
  await page.getByRole('button', { name: t('recommendations.title') }).click();
  await page
    .getByRole('button', { name: t('recommendations.directions') })
    .first()
    .waitFor();
  await saveScreenshot('recommendations-open');
  await page.mouse.click(10, 10);

  await openList({ page, t });
  await page.getByRole('tab', { name: t('list.sort.distance') }).waitFor();
  await saveScreenshot('list-nearby');

  await page.getByRole('button', { name: t('filters.title') }).click();
  await page.getByRole('checkbox', { name: t('common.meats.lamb') }).click();
  await page.getByRole('checkbox', { name: t('common.amenities.halal') }).click();
  await page.getByRole('button', { name: t('filters.price.decrease') }).click({ clickCount: 7, delay: 60 });
  await saveScreenshot('filters-sheet');

  await page.getByRole('button', { name: t('filters.price.decrease') }).click({ clickCount: 7, delay: 60 });
  await page.getByRole('button', { name: t('filters.noShops') }).click();
  await saveScreenshot('list-no-match');

  await page.getByRole('button', { name: t('list.showMap') }).click();
  await page.getByRole('button', { name: t('map.search') }).click();
  await page.getByRole('searchbox').fill('bosporus');
  await page
    .getByRole('button', { name: /^Bosporus Eck/ })
    .first()
    .waitFor();
  await saveScreenshot('search-results');
});

captureDefaultVariant('search states', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp();
  await page.getByRole('button', { name: t('map.search') }).click();
  await page.getByRole('searchbox').fill('muenster');
  await page.getByRole('button', { name: 'Münster Nordrhein-Westfalen' }).waitFor();
  await saveScreenshot('search-towns');

  await page.getByRole('button', { name: 'Münster Nordrhein-Westfalen' }).click();
  await openList({ page, t });
  await page.getByRole('tab', { name: t('list.sort.price'), exact: true }).click();
  await saveScreenshot('list-other-city');

  await page.getByRole('button', { name: t('list.showMap') }).click();
  await page.getByRole('button', { name: t('map.search') }).click();
  await saveScreenshot('search-suggestions');

  await page.getByRole('searchbox').fill('uferweg 12 berlin');
  await page.getByText('Uferweg 12, Berlin').first().waitFor();
  await saveScreenshot('search-address');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('Entenhausen');
  await page.getByText(t('search.empty.title')).waitFor();
  await saveScreenshot('search-empty-offline');

  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await openList({ page, t });
  await saveScreenshot('list-offline');
});

captureDefaultVariant('nothing open', async ({ page, t, launchApp, saveScreenshot }) => {
  await page.clock.setSystemTime(EARLY_MORNING);
  await launchApp({ position: SOEST_POSITION });
  await page.getByRole('button', { name: t('recommendations.title') }).click();
  await page.getByText(t('recommendations.closed.title')).waitFor();
  await saveScreenshot('recommendations-closed');
});

captureDefaultVariant('no shops nearby', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ position: FOREST_POSITION });
  await page.getByRole('checkbox', { name: t('common.amenities.halal') }).click();
  await page.getByRole('button', { name: t('recommendations.title') }).click();
  await page.getByText(t('recommendations.empty.title')).waitFor();
  await saveScreenshot('recommendations-empty');

  await page.getByRole('button', { name: t('recommendations.empty.showList') }).click();
  await saveScreenshot('list-no-shops');
});

captureDefaultVariant('discovery without a server', async ({ page, t, launchApp, saveScreenshot }) => {
  await launchApp({ position: FOREST_POSITION });
  await page.getByText(t('map.zoomOut')).waitFor();
  await page.route(
    (url) => url.port === String(PORTS.firestore),
    () => {},
  );

  await page.getByRole('button', { name: t('map.search') }).click();
  await page.getByRole('searchbox').fill('Entenhausen');
  await saveScreenshot('search-loading');

  await page.getByRole('searchbox').fill('');
  await page.getByRole('button', { name: 'München' }).click();
  await page.getByRole('button', { name: t('recommendations.title') }).click();
  await page.getByRole('button', { name: t('recommendations.empty.showList') }).click();
  await saveScreenshot('list-loading');

  await page.getByRole('button', { name: t('common.actions.retry') }).waitFor();
  await saveScreenshot('list-error');
});
