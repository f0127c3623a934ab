import { UNKNOWN_HOURS } from '@drehpunkt/domain';
import { PORTS } from '../../dev/addresses';
import { BERLIN_POSITION, expect } from '../support/app';
import { createTestShop, runSchedule } from '../support/backend';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

/** Uninhabited heath, without demo shops. */
const REMOTE_POSITION = { lat: 52.8, lng: 9.76 };

captureAllVariants('map', async ({ page, t, launchApp, saveScreenshot }) => {
  await page.clock.setSystemTime(new Date('2027-01-07T21:40:00+01:00'));
  await launchApp({ position: BERLIN_POSITION });
  const pins = page.getByRole('button', { name: new RegExp(`\\d.*, ${t('common.hours.open')}$`) });
  await expect(pins.first()).toBeAttached();
  await saveScreenshot('map-nearby');

  const centralPinIndex = await pins.evaluateAll((elements) => {
    const boxes = elements.map((element) => element.getBoundingClientRect());
    const distances = boxes.map(({ x, y }) => Math.hypot(x - innerWidth / 2, y - innerHeight / 2));
    return distances.indexOf(Math.min(...distances));
  });
  await pins.nth(centralPinIndex).click();
  await saveScreenshot('map-card');
});

captureAllVariants('map without location', async ({ page, launchApp, saveScreenshot }) => {
  await launchApp();
  await expect(page.getByRole('button', { name: /^12\D\d{3}/ })).toBeVisible();
  await saveScreenshot('map-denied');
});

captureDefaultVariant('map in a sparse area', async ({ page, t, launchApp, saveScreenshot }) => {
  await createTestShop({ id: 'test_map_hall_0', name: 'Markthallen Grill', ...REMOTE_POSITION });
  await createTestShop({ id: 'test_map_hall_1', name: 'Dürüm Ecke', ...REMOTE_POSITION }, UNKNOWN_HOURS);
  await runSchedule('publishShopTiles');
  await launchApp({ position: { ...REMOTE_POSITION, lng: REMOTE_POSITION.lng + 0.003 } });

  const halalChip = page.getByRole('checkbox', { name: t('common.amenities.halal') });
  await halalChip.click();
  await expect(page.getByText(t('map.noMatch'))).toBeVisible();
  await saveScreenshot('map-no-match');
  await halalChip.click();

  await page.context().setGeolocation({ latitude: REMOTE_POSITION.lat + 0.02, longitude: REMOTE_POSITION.lng });
  await page.getByRole('button', { name: t('map.cluster', { count: 2 }) }).click();
  await saveScreenshot('map-colocated');
  await page.mouse.click(195, 300);

  await page.getByRole('button', { name: t('map.locate') }).click();
  await expect(page.getByText(t('map.zoomOut'))).toBeVisible();
  await saveScreenshot('map-empty');

  await page.getByText(t('map.zoomOut')).click();
  await page.context().setOffline(true);
  await saveScreenshot('map-offline');
});

captureDefaultVariant('map without a server', async ({ page, t, launchApp, saveScreenshot }) => {
  await page.route(
    (url) => url.port === String(PORTS.firestore),
    (route) => route.abort(),
  );
  await launchApp({ position: BERLIN_POSITION });
  await saveScreenshot('map-loading');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: t('common.actions.retry') })).toBeVisible();
  await saveScreenshot('map-error');
});
