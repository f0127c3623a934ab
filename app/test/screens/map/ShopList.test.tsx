import { createBoundsAround, TILE_MANIFEST_ID } from '@drehpunkt/domain';
import { createShopSummaryFixture } from '@drehpunkt/domain/test/fixtures';
import { createShopAtDistance, ORIGIN } from '@drehpunkt/domain/test/recommendations/shopsAtDistance';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { updateShopFilter } from '../../../src/catalog/filterStore';
import { moveCamera, setMapMode } from '../../../src/catalog/mapStore';
import { advanceTimers } from '../../support/advanceTimers';
import { renderApp } from '../../support/renderApp';
import { createTileDocuments } from '../../support/tileDocuments';

const HAMBURG = { lat: 53.55, lng: 10, municipalityKey: '02000000', city: 'Hamburg', state: 'DE-HH' } as const;
const SHOPS = [
  createShopAtDistance(100, { name: 'Near Grill', priceCents: 750, meats: ['lamb'] }),
  createShopAtDistance(300, { name: 'Cheap Grill', priceCents: 600, ratingAvg: 5, ratingCount: 1 }),
  createShopAtDistance(500, { name: 'Best Grill', priceCents: 900, ratingAvg: 4.8, ratingCount: 200 }),
  createShopAtDistance(3000, { name: 'Offscreen Grill', priceCents: 750, wifi: true }),
  createShopSummaryFixture({ id: 'hamburg', name: 'Elbe Grill', ...HAMBURG }),
];

async function renderList({ center = ORIGIN, filter = {}, ...options } = {}) {
  updateShopFilter(filter);
  moveCamera(createBoundsAround(center, 1000));
  setMapMode('list');
  const app = await renderApp({ route: 'Map', documents: createTileDocuments(SHOPS), position: ORIGIN, ...options });
  await advanceTimers(100);
  return app;
}

/** FlashList recycles its rows, so their order on screen is that of their offsets and not of the tree. */
function getRowOffset(element) {
  return element.props.style?.top ?? getRowOffset(element.parent);
}

function listShopNames() {
  return screen
    .queryAllByText(/ Grill$/)
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map((element) => element.props.children);
}

it.each([
  ['Distance', ['Near Grill', 'Cheap Grill', 'Best Grill']],
  ['Rating', ['Best Grill', 'Cheap Grill', 'Near Grill']],
  ['Price', ['Cheap Grill', 'Near Grill', 'Best Grill']],
])('sorts the shops of the visible area by %s', async (name, expected) => {
  const { user } = await renderList();

  await user.press(screen.getByRole('tab', { name }));

  expect(listShopNames()).toEqual(expected);
});

it('lists as many shops as the button on the map names', async () => {
  const { user } = await renderList({ filter: { maxPriceCents: 800 } });
  await user.press(screen.getByRole('button', { name: 'Show map' }));

  await user.press(screen.getByRole('button', { name: '2 shops' }));

  expect(screen.getByText('2 shops on the map')).toBeVisible();
});

it('takes the median from all shops within 5 km, whatever the filter', async () => {
  await renderList({ filter: { maxPriceCents: 600 } });

  expect(screen.getByText('€7.50')).toBeVisible();
  expect(screen.getByText('from 4 shops with a price')).toBeVisible();
});

it.each(['−€1.50', '+€1.50'])('tags a price with its difference %s from the median', async (label) => {
  await renderList();

  expect(screen.getByText(label)).toBeVisible();
});

it('asks for the first price where no shop has one', async () => {
  await renderList({ center: HAMBURG });

  expect(screen.getByText(/No prices here yet/)).toBeVisible();
});

it.each([
  ['without a location', null],
  ['when the user is in another city', ORIGIN],
])('measures from the map centre %s', async (_, position) => {
  await renderList({ center: HAMBURG, position });

  expect(screen.getByText('HAMBURG')).toBeVisible();
  expect(screen.getByRole('button', { name: /Elbe Grill/ })).toHaveTextContent(/· 0\sm/);
});

it('removes a filter through its chip', async () => {
  const { user } = await renderList({ filter: { meats: ['lamb'], maxPriceCents: 800 } });

  await user.press(screen.getByRole('button', { name: 'Remove filter: Lamb' }));

  expect(listShopNames()).toEqual(['Near Grill', 'Cheap Grill']);
});

it('offers the filters to drop when no shop matches', async () => {
  const { user } = await renderList({ filter: { meats: ['lamb'], maxPriceCents: 600 } });

  await user.press(screen.getByRole('button', { name: /^Any meat: 1\sshop$/ }));

  expect(listShopNames()).toEqual(['Cheap Grill']);
});

it('widens the area and keeps the filter', async () => {
  const { user } = await renderList({ filter: { amenities: ['wifi'] } });

  await user.press(screen.getByRole('button', { name: 'Search a wider area' }));

  expect(listShopNames()).toEqual(['Offscreen Grill']);
});

it('names the nearest town of an area without shops', async () => {
  await renderList({ center: { lat: 51.57, lng: 8.11 } });

  expect(screen.getByText('SOEST')).toBeVisible();
  expect(screen.getByText('No shop in this area')).toBeVisible();
});

it('keeps the shops when the connection is lost', async () => {
  const { setOnline } = await renderList();

  await setOnline(false);

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(listShopNames()).toHaveLength(3);
});

describe('pull to refresh', () => {
  const manifest = createTileDocuments(SHOPS)[`shopTiles/${TILE_MANIFEST_ID}`];
  const changedDocuments = createTileDocuments(SHOPS.slice(1));

  function isRefreshing() {
    return screen.UNSAFE_getByType(RefreshControl).props.refreshing;
  }

  /** Returns a function that sends the restarted listener its first snapshot. */
  async function pullList(backend) {
    backend.watchDocument.mockImplementationOnce(() => () => {});
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTimers(1000);
    return async (snapshot) => {
      await act(async () => backend.watchDocument.mock.lastCall[1].onData(snapshot));
      await advanceTimers(10);
    };
  }

  it('spins until the server confirms the manifest', async () => {
    const { backend } = await renderList();
    const sendManifest = await pullList(backend);
    expect(isRefreshing()).toBe(true);

    await sendManifest(manifest);

    expect(isRefreshing()).toBe(false);
  });

  it('spins until a changed tile has arrived', async () => {
    const { backend } = await renderList();
    const sendManifest = await pullList(backend);
    backend.getDocument.mockImplementation(
      (path) => new Promise((resolve) => setTimeout(resolve, 500, changedDocuments[path])),
    );
    await sendManifest(changedDocuments[`shopTiles/${TILE_MANIFEST_ID}`]);
    expect(isRefreshing()).toBe(true);

    await advanceTimers(500);

    expect(isRefreshing()).toBe(false);
  });

  it('ends when the server does not respond', async () => {
    const { backend } = await renderList();
    await pullList(backend);

    await advanceTimers(15_000);

    expect(isRefreshing()).toBe(false);
  });

  it('ends at once offline', async () => {
    const { backend, setOnline } = await renderList();
    await setOnline(false);

    await pullList(backend);

    expect(isRefreshing()).toBe(false);
  });
});
