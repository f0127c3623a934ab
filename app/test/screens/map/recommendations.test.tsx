import { createDailyHoursFixture } from '@drehpunkt/domain/test/fixtures';
import { createShopAtDistance, ORIGIN } from '@drehpunkt/domain/test/recommendations/shopsAtDistance';
import { screen } from '@testing-library/react-native';
import { updateShopFilter } from '../../../src/catalog/filterStore';
import { showAreaOnMap } from '../../../src/catalog/mapStore';
import { renderApp } from '../../support/renderApp';
import { createTileDocuments } from '../../support/tileDocuments';

const NEAR_SHOP = createShopAtDistance(300, { name: 'Near Grill', priceCents: 800 });
const CHEAP_SHOP = createShopAtDistance(600, { name: 'Cheap Grill', priceCents: 600, halal: true });

async function renderRecommendations(shops, position = ORIGIN) {
  const app = await renderApp({ route: 'Map', documents: createTileDocuments(shops), position });
  await app.user.press(await screen.findByRole('button', { name: 'Döner now' }));
  return app;
}

it('names the reason for each shop', async () => {
  await renderRecommendations([NEAR_SHOP, CHEAP_SHOP]);

  expect(screen.getByRole('button', { name: /NEAREST/ })).toHaveTextContent(/Near Grill/);
  expect(screen.getByRole('button', { name: /CHEAPEST/ })).toHaveTextContent(/Cheap Grill/);
});

it.each(['About 5 min on foot', '€1.00 below median', '€1.00 above median'])('shows "%s"', async (text) => {
  await renderRecommendations([NEAR_SHOP, CHEAP_SHOP]);

  expect(screen.getByText(text)).toBeVisible();
});

it.each([
  [false, 1],
  [null, 0],
  [true, 0],
])('for cardPayment %s shows %i cash warnings', async (cardPayment, warningCount) => {
  await renderRecommendations([{ ...NEAR_SHOP, cardPayment }]);

  expect(screen.queryAllByText('Cash only')).toHaveLength(warningCount);
});

it('recommends only shops that match the filter', async () => {
  updateShopFilter({ amenities: ['halal'] });

  await renderRecommendations([NEAR_SHOP, CHEAP_SHOP]);

  expect(screen.getByRole('button', { name: /NEAREST · CHEAPEST/ })).toHaveTextContent(/Cheap Grill/);
});

it('opens directions to the shop', async () => {
  const { user, services } = await renderRecommendations([NEAR_SHOP]);

  await user.press(screen.getByRole('button', { name: 'Directions' }));

  expect(services.system.openDirections).toHaveBeenCalledWith(expect.objectContaining({ id: '300m' }), 'Near Grill');
});

it('shows the shop that opens next when nothing is open', async () => {
  await renderRecommendations([{ ...NEAR_SHOP, hours: createDailyHoursFixture('17:00', '23:00') }]);

  expect(screen.getByRole('button', { name: /OPENS NEXT/ })).toHaveTextContent(/Near Grill.*opens 17:00/);
});

it('leads to the shop list when nothing is within walking distance', async () => {
  const { user } = await renderRecommendations([createShopAtDistance(2000)]);

  await user.press(screen.getByRole('button', { name: 'Show the shop list' }));

  expect(await screen.findByText('Near you')).toBeVisible();
});

it('measures from the map centre without a location', async () => {
  showAreaOnMap(CHEAP_SHOP, 500);

  await renderRecommendations([NEAR_SHOP, CHEAP_SHOP], null);

  expect(screen.getByText(/from the centre of the map/)).toBeVisible();
  expect(screen.getByRole('button', { name: /NEAREST/ })).toHaveTextContent(/Cheap Grill/);
});
