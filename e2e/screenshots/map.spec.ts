import { UNKNOWN_HOURS } from '@drehpunkt/domain';
import { BERLIN_POSITION, expect } from '../support/app';
import { createTestShop, runSchedule } from '../support/backend';
import { expireHeldRequests, holdFirestoreRequests } from '../support/requests';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

/** Uninhabited heath, without demo shops. */
const REMOTE_POSITION = { lat: 52.8, lng: 9.76 };

captureAllVariants('map', async ({ page, t, ...app }) => {
  await page.clock.setSystemTime(new Date('2027-01-07T21:40:00+01:00'));
  await app.launchApp({ position: BERLIN_POSITION });
  const pins = page.getByRole('button', { name: new RegExp(`\\d.*, ${t('common.hours.open')}$`) });
  await expect(pins.first()).toBeAttached();
  await app.saveScreenshot('map-nearby');

  const centralPinIndex = await pins.evaluateAll((elements) => {
    const boxes = elements.map((element) => element.getBoundingClientRect());
    const distances = boxes.map(({ x, y }) => Math.hypot(x - innerWidth / 2, y - innerHeight / 2));
    return distances.indexOf(Math.min(...distances));
  });
  await pins.nth(centralPinIndex).click();
  await app.saveScreenshot('map-card');
});

captureAllVariants('map without a location', async ({ page, ...app }) => {
  await app.launchApp();
  await page.getByRole('button', { name: /^12\D\d{3}/ }).waitFor();
  await app.saveScreenshot('map-denied');
});

captureDefaultVariant('map in a sparse area', async ({ page, t, ...app }) => {
  await createTestShop({ id: 'test_map_hall_0', name: 'Markthallen Grill', ...REMOTE_POSITION });
  await createTestShop({ id: 'test_map_hall_1', name: 'Dürüm Ecke', ...REMOTE_POSITION }, UNKNOWN_HOURS);
  await runSchedule('publishShopTiles');
  await app.launchApp({ position: { ...REMOTE_POSITION, lng: REMOTE_POSITION.lng + 0.003 } });

  await app.toggleCheckbox('common.amenities.halal');
  await app.saveScreenshot('map-no-match', 'map.noMatch');
  await app.toggleCheckbox('common.amenities.halal');

  await page.context().setGeolocation({ latitude: REMOTE_POSITION.lat + 0.02, longitude: REMOTE_POSITION.lng });
  await page.getByRole('button', { name: t('map.cluster', { count: 2 }) }).click();
  await app.saveScreenshot('map-colocated');
  await app.closeSheet();

  await app.pressButtons('map.locate');
  await app.saveScreenshot('map-empty', 'map.zoomOut');

  await app.pressButtons('map.zoomOut');
  await page.context().setOffline(true);
  await app.saveScreenshot('map-offline', 'common.offline.title');
});

captureDefaultVariant('map without a response', async ({ page, ...app }) => {
  await holdFirestoreRequests(page);
  await page.clock.install();
  await app.launchApp({ position: BERLIN_POSITION });
  await app.savePendingScreenshot('map-loading', 'map.loading');

  await app.pressButtons('recommendations.title');
  await app.savePendingScreenshot('recommendations-loading');

  await expireHeldRequests(page);
  await app.savePendingScreenshot('recommendations-error', 'common.offline.message');

  await app.closeSheet();
  await app.savePendingScreenshot('map-error', 'common.actions.retry');

  await app.pressButtons('map.search');
  await page.getByRole('searchbox').fill('Kanal Grill');
  await app.savePendingScreenshot('search-error', 'common.actions.retry');
});
