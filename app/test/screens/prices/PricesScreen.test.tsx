import { summarizeShop, UNKNOWN_HOURS } from '@drehpunkt/domain';
import { createShopFixture } from '@drehpunkt/domain/test/fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { renderApp } from '../../support/renderApp';
import { createTileDocuments } from '../../support/tileDocuments';
import { createPriceDocuments, createPricedShop } from './priceDocuments';

const LEIPZIG = { municipalityKey: '14713000', city: 'Leipzig', state: 'DE-SN', lat: 51.34, lng: 12.37 } as const;
const PIRNA = { municipalityKey: '14628270', city: 'Pirna', state: 'DE-SN', lat: 50.96, lng: 13.94 } as const;

const SHOPS = [
  createPricedShop('a', 800, LEIPZIG),
  createPricedShop('b', 700, LEIPZIG),
  createPricedShop('c', 750, LEIPZIG),
  createPricedShop('d', 600, PIRNA),
  createPricedShop('e', 650, PIRNA),
  createShopFixture({ id: 'f', name: 'Unpriced Grill', ...PIRNA }),
];

const DOCUMENTS = {
  ...createPriceDocuments(SHOPS),
  ...createTileDocuments(SHOPS.map((shop) => summarizeShop(shop, UNKNOWN_HOURS))),
};

function renderArea(areaId: string, options = {}) {
  return renderApp({ route: 'Prices', params: { areaId }, documents: DOCUMENTS, ...options });
}

describe('an area', () => {
  it.each([
    ['the numbers of shops and reports', 'Median of 3 shops · 6 reports'],
    ['the change since the first priced month', '+€0.50 since Nov'],
    ['the time of the last update', 'Last updated: 2 h ago'],
  ])('shows %s', async (_description, expectedText) => {
    await renderArea('14713000');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('ranks its shops from cheapest to dearest', async () => {
    await renderArea('14713000');

    const names = (await screen.findAllByText(/^Grill/)).map((element) => element.props.children);

    expect(names).toEqual(['Grill b', 'Grill c', 'Grill a']);
  });

  it('says how many prices are missing when it has two', async () => {
    await renderArea('14628270');

    expect(await screen.findByText('We need the price of 1 more shop to show a median.')).toBeVisible();
  });

  it('names a city that has no shops', async () => {
    await renderArea('09162000');

    expect(await screen.findByRole('button', { name: 'Add a shop' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'München' })).toBeVisible();
  });

  it('shares its median and its link', async () => {
    const { user, services } = await renderArea('14713000');

    await user.press(await screen.findByRole('button', { name: 'Share' }));

    expect(services.system.shareText).toHaveBeenCalledWith(
      'Döner price, Leipzig: €7.50. See the price index on Drehpunkt: drehpunkt://prices?areaId=14713000',
    );
  });

  it('reports a shop that is gone', async () => {
    await renderArea('shop-missing');

    expect(await screen.findByText('This shop isn’t listed any more.')).toBeVisible();
  });
});

describe('the chart', () => {
  it('shows the value of a pressed month', async () => {
    const { user } = await renderArea('shop-a');

    await user.press(await screen.findByRole('button', { name: 'November 2026: €7.50' }));

    expect(screen.getByText('€7.50')).toBeVisible();
  });

  it('draws separate lines on both sides of a month without data', async () => {
    await renderArea('shop-a');
    const emptyMonth = await screen.findByRole('button', { name: 'December 2026: no data' });

    fireEvent(emptyMonth, 'layout', { nativeEvent: { layout: { width: 264 } } });
    await advanceTimers(1000);

    expect(screen.getAllByTestId('chart-line', { includeHiddenElements: true })).toHaveLength(2);
  });
});

describe('navigation', () => {
  it.each([
    ['a state from its label on the map', 'DE', 'Saxony: €7.00', 'Saxony'],
    ['a city from the ranking', 'DE-SN', /Leipzig/, 'Leipzig'],
    ['the explanation', 'DE-SN', 'How we calculate', 'How we calculate'],
  ])('opens %s', async (_description, areaId, buttonName, expectedHeading) => {
    const { user } = await renderArea(areaId);

    await user.press(await screen.findByRole('button', { name: buttonName }));

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  it('opens the detail screen of a shop without a price', async () => {
    const { user } = await renderArea('14628270');

    await user.press(await screen.findByRole('button', { name: /Unpriced Grill/ }));

    expect(await screen.findByRole('button', { name: 'Log visit' })).toBeVisible();
  });

  it('opens the city of the shop nearest to the user', async () => {
    const { user } = await renderArea('DE', { position: { lat: 50.97, lng: 13.93 } });

    await user.press(await screen.findByRole('button', { name: /Prices near you/ }));

    expect(await screen.findByRole('heading', { name: 'Pirna' })).toBeVisible();
  });

  it('opens a city found by the search', async () => {
    const geoSearch = { searchTowns: async (text) => (text === 'pirn' ? [{ name: 'Pirna', location: PIRNA }] : []) };
    const { user } = await renderArea('shop-a', { services: { geoSearch } });

    await user.press(screen.getByRole('button', { name: 'Find a city' }));
    await user.type(await screen.findByLabelText('City name'), 'pirn');
    await user.press(await screen.findByRole('button', { name: /Pirna/ }));

    expect(await screen.findByRole('heading', { name: 'Pirna' })).toBeVisible();
  });

  it('jumps to a level of the breadcrumb', async () => {
    const { user } = await renderArea('shop-a');

    await user.press(await screen.findByRole('radio', { name: 'Saxony' }));

    expect(await screen.findByRole('heading', { name: 'Cities' })).toBeVisible();
  });

  it('goes up one level on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { user } = await renderArea('DE');
    await user.press(await screen.findByRole('button', { name: 'Saxony: €7.00' }));
    await user.press(await screen.findByRole('button', { name: /Leipzig/ }));

    await act(async () => addListener.mock.lastCall[1]());

    expect(await screen.findByRole('heading', { name: 'Saxony' })).toBeVisible();
  });
});
