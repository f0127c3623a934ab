import { createDailyHoursFixture, createShopSummaryFixture } from '@drehpunkt/domain/test/fixtures';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { updateShopFilter } from '../../../src/catalog/filterStore';
import { renderApp } from '../../support/renderApp';
import { createTileDocuments } from '../../support/tileDocuments';

const SHOPS = [
  { id: 'lamb', meats: ['lamb'], halal: true, priceCents: 700, hours: createDailyHoursFixture('11:00', '22:00') },
  { id: 'veggie', meats: ['veggie'], sauces: ['mango'], priceCents: 750 },
  { id: 'sparse' },
].map((shop) => createShopSummaryFixture(shop));

function renderMap() {
  return renderApp({ route: 'Map', documents: createTileDocuments(SHOPS), position: SHOPS[0] });
}

async function renderFilterSheet(filter = {}) {
  updateShopFilter(filter);
  const { user } = await renderMap();
  await user.press(screen.getByRole('button', { name: /^Filters/ }));
  return { user, sheet: within(screen.UNSAFE_getByProps({ role: 'dialog' })) };
}

describe('quick filters', () => {
  it.each(['Open now', 'Halal', 'Veggie', 'Up to €7'])('%s narrows the shops on the map', async (name) => {
    const { user } = await renderMap();

    await user.press(screen.getByRole('checkbox', { name }));

    expect(await screen.findByRole('button', { name: '1 shop' })).toBeVisible();
  });

  it('removes a price limit that was set in the sheet', async () => {
    updateShopFilter({ maxPriceCents: 750 });
    const { user } = await renderMap();

    await user.press(screen.getByRole('checkbox', { name: 'Up to €7.50', checked: true }));

    expect(await screen.findByRole('button', { name: '3 shops' })).toBeVisible();
  });
});

it('counts the selections on the filter button', async () => {
  updateShopFilter({ meats: ['lamb', 'veal'], isOpenNow: true });

  await renderMap();

  expect(screen.getByRole('button', { name: 'Filters, 3 active' })).toBeVisible();
});

describe('filter sheet', () => {
  it.each([
    ['switch', 'Open now'],
    ['checkbox', 'Lamb'],
    ['checkbox', 'Mango'],
    ['checkbox', 'Halal'],
  ])('updates the count for the %s %s', async (role, name) => {
    const { user, sheet } = await renderFilterSheet();

    await user.press(sheet.getByRole(role, { name }));

    expect(sheet.getByRole('button', { name: 'Show 1 shop' })).toBeVisible();
  });

  it('says when no shop matches', async () => {
    const { sheet } = await renderFilterSheet({ amenities: ['wifi'] });

    expect(sheet.getByRole('button', { name: 'No matching shop here' })).toBeVisible();
  });

  it('resets every selection', async () => {
    const { user, sheet } = await renderFilterSheet({ meats: ['lamb'], maxPriceCents: 500, isOpenNow: true });

    await user.press(sheet.getByRole('button', { name: 'Reset' }));

    expect(sheet.getByRole('button', { name: 'Show 3 shops' })).toBeVisible();
  });

  it.each([
    [750, 'Show 2 shops'],
    [1150, 'Show 3 shops'],
  ])('at the slider position %i offers "%s"', async (sliderCents, name) => {
    const { sheet } = await renderFilterSheet({ maxPriceCents: 500 });

    fireEvent(sheet.getByLabelText('Döner at most'), 'valueChange', sliderCents);

    expect(sheet.getByRole('button', { name })).toBeVisible();
  });

  it.each([
    [700, 'Raise', '€7.50'],
    [1100, 'Raise', 'Any price'],
    [null, 'Raise', 'Any price'],
    [null, 'Lower', '€11.00'],
    [400, 'Lower', '€4.00'],
  ])('steps the limit %s with "%s" to %s', async (maxPriceCents, direction, expected) => {
    const { user, sheet } = await renderFilterSheet({ maxPriceCents });

    await user.press(sheet.getByRole('button', { name: `${direction} the price limit` }));

    expect(sheet.getByText(expected)).toBeVisible();
  });
});
