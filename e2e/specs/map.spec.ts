import type { Coordinates, OpeningHours, Shop } from '@drehpunkt/domain';
import { createHoursFixture } from '@drehpunkt/domain/test/fixtures';
import type { Locator, Page } from '@playwright/test';
import { PORTS } from '../../dev/addresses';
import { BERLIN_POSITION, expect, openApp, test } from '../support/app';
import { createTestShop, runSchedule } from '../support/backend';

const LOHHEIDE = { municipalityKey: '03351501', city: 'Lohheide', state: 'DE-NI' } as const;
/** About 400 m, which keeps pins from clustering. */
const SHOP_SPACING_DEGREES = 0.006;

/** Areas are 3 km apart on uninhabited heath. Their shop ids are fixed, so a repeated run replaces its own shops. */
async function publishArea(areaIndex: number, shops: (Partial<Shop> & { hours?: OpeningHours })[]) {
  const center: Coordinates = { lat: 52.78 + areaIndex * 0.03, lng: 9.8 };
  for (const [index, { hours, ...fields }] of shops.entries()) {
    const lng = center.lng + (index - 1) * SHOP_SPACING_DEGREES;
    await createTestShop({ id: `test_map_${areaIndex}_${index}`, ...LOHHEIDE, lat: center.lat, lng, ...fields }, hours);
  }
  await runSchedule('publishShopTiles');
  return center;
}

function getMap(page: Page) {
  return page.getByRole('group', { name: 'Map of döner shops' });
}

function getPinLabels(page: Page) {
  return getMap(page)
    .getByRole('button')
    .evaluateAll((pins) => pins.map((pin) => pin.ariaLabel));
}

/** Returns the offset of the marker's centre from the map's centre, as fractions of the map's width. */
async function getOffsetFromCenter(page: Page, marker: Locator) {
  const [mapBox, markerBox] = [await getMap(page).boundingBox(), await marker.boundingBox()];
  return {
    x: (markerBox.x + markerBox.width / 2 - mapBox.x - mapBox.width / 2) / mapBox.width,
    y: (markerBox.y + markerBox.height / 2 - mapBox.y - mapBox.height / 2) / mapBox.width,
  };
}

test('check 1: a fresh install with location allowed centres the map on a live location dot', async ({ page }) => {
  await openApp(page, { isFreshInstall: true, language: 'en' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: BERLIN_POSITION.lat, longitude: BERLIN_POSITION.lng });
  await page.getByRole('button', { name: 'Use my location' }).click();
  // Chromium delivers an emulated position once, and the permission request has consumed it.
  await expect(getMap(page)).toBeVisible();
  await page.context().setGeolocation({ latitude: BERLIN_POSITION.lat, longitude: BERLIN_POSITION.lng });

  const dot = page.getByRole('img', { name: 'Your location' });
  await expect.poll(() => getOffsetFromCenter(page, dot)).toEqual({ x: expect.closeTo(0), y: expect.closeTo(0) });

  // 300 m to the east, on a map that is 1,200 m wide.
  await page.context().setGeolocation({ latitude: BERLIN_POSITION.lat, longitude: BERLIN_POSITION.lng + 0.00442 });
  await expect.poll(() => getOffsetFromCenter(page, dot)).toEqual({ x: expect.closeTo(0.25), y: expect.closeTo(0) });
});

test('check 2: with location denied the map shows Germany and the enable-location banner', async ({ page }) => {
  await openApp(page);

  await expect(page.getByText('Share your location to see shops near you.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  // The count covers the visible area, so it reaches the 12,000 demo shops only with the whole country in view.
  await expect(page.getByRole('button', { name: /^12,\d{3} shops$/ })).toBeVisible();
});

test('check 3: a shop open Friday 11:00-02:00 is open on Saturday 01:30 and passes the filter', async ({ page }) => {
  const position = await publishArea(0, [
    { name: 'Nacht Grill', hours: createHoursFixture({ weekday: 4, opens: '11:00', closes: '02:00' }) },
    { name: 'Mittag Grill', hours: createHoursFixture({ weekday: 4, opens: '11:00', closes: '22:00' }) },
  ]);
  await page.clock.setSystemTime(new Date('2027-01-09T01:30:00+01:00'));
  await openApp(page, { position });
  await expect(getMap(page).getByRole('button', { name: 'Mittag Grill, No price yet, Closed' })).toBeVisible();

  await page.getByRole('checkbox', { name: 'Open now' }).click();

  await expect.poll(() => getPinLabels(page)).toEqual(['Nacht Grill, No price yet, Open']);
});

test('check 4: halal and lamb shows only the shops with both', async ({ page }) => {
  const position = await publishArea(1, [
    { name: 'Halal Lamm', halal: true, meats: ['lamb', 'veal'] },
    { name: 'Halal Kalb', halal: true, meats: ['veal'] },
    { name: 'Nur Lamm', halal: null, meats: ['lamb'] },
  ]);
  await openApp(page, { position });
  await expect(page.getByRole('button', { name: '3 shops' })).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Halal' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Lamb' }).click();
  await page.getByRole('button', { name: 'Show 1 shop' }).click();

  await expect.poll(() => getPinLabels(page)).toEqual(['Halal Lamm, No price yet, Open']);
});

test('after a restart without a server, the map shows its cached shops and says so', async ({ page }) => {
  await openApp(page, { position: await publishArea(2, [{ name: 'Heide Grill' }]) });
  const pin = getMap(page).getByRole('button', { name: /^Heide Grill/ });
  await expect(pin).toBeVisible();

  // The preview's bundle comes from the network too, so the browser goes offline only once the app has started.
  await page.route(
    (url) => url.port === String(PORTS.firestore),
    (route) => route.abort(),
  );
  await page.reload();
  await pin.click();
  await page.context().setOffline(true);

  await expect(page.getByText('Heide Grill')).toBeVisible();
  await expect(page.getByText("You're offline")).toBeVisible();
});
