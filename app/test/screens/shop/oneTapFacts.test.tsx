import { AppError } from '@drehpunkt/domain';
import { createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { pressButtons } from '../../support/userActions';
import { COMMUNITY_PRICE, createMenuDocuments, renderShopDetail } from './renderShopDetail';

const currentUser = createUserFixture();
const KNOWN_AMENITIES = { halal: true, wifi: true, cardPayment: true, seating: true };

function renderPricedShop(callables, shop = {}) {
  return renderShopDetail({
    currentUser,
    shop: { ...KNOWN_AMENITIES, price: COMMUNITY_PRICE, ...shop },
    documents: createMenuDocuments(),
    callables,
  });
}

async function submitPrice(user, text) {
  await user.paste(screen.getByLabelText('Price'), text);
  await pressButtons(user, 'Save price');
}

describe('prices', () => {
  it('confirms the current price with one tap', async () => {
    const reportPrice = jest.fn();
    const { user } = await renderPricedShop({ reportPrice });

    await pressButtons(user, 'Yes');

    expect(reportPrice).toHaveBeenCalledWith({ shopId: 'shop-1', menuItemId: 'doner-veal', priceCents: 750 });
  });

  it('does not ask a user who has reported the price this week', async () => {
    await renderPricedShop({ getOwnShopReports: () => ({ factAnswers: {}, recentlyPricedItemIds: ['doner-veal'] }) });

    expect(screen.getByText('Veal Döner')).toBeVisible();
    expect(screen.queryByText('Still €7.50?')).toBeNull();
  });

  it('reports a new price typed with a comma', async () => {
    const reportPrice = jest.fn();
    const { user } = await renderPricedShop({ reportPrice });

    await pressButtons(user, 'New price');
    await submitPrice(user, '8,5');

    expect(reportPrice).toHaveBeenCalledWith({ shopId: 'shop-1', menuItemId: 'doner-veal', priceCents: 850 });
  });

  it.each([
    ['', /fill this in/],
    ['7,5,0', /price such as/],
    ['25', /more than three times/],
  ])('refuses the price %j with a message', async (text, expected) => {
    const { user } = await renderPricedShop({});

    await pressButtons(user, 'New price');
    await submitPrice(user, text);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('keeps the typed price when the request fails', async () => {
    const { user } = await renderPricedShop({ reportPrice: () => Promise.reject(new AppError('offline', 'offline')) });

    await pressButtons(user, 'New price');
    await submitPrice(user, '8');

    expect(screen.getByText(/You're offline/)).toBeVisible();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('8');
  });

  it('asks before it discards a typed price', async () => {
    const { user } = await renderPricedShop({});
    await pressButtons(user, 'New price');
    await user.paste(screen.getByLabelText('Price'), '8');

    await pressButtons(user, 'Close');

    expect(screen.getByText('Discard your changes?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('adds the first price for the chosen dish', async () => {
    const reportPrice = jest.fn();
    const { user } = await renderShopDetail({ currentUser, callables: { reportPrice } });

    await pressButtons(user, 'Add the price');
    await user.press(screen.getByRole('radio', { name: 'Chicken' }));
    await submitPrice(user, '7');

    expect(reportPrice).toHaveBeenCalledWith({ shopId: 'shop-1', menuItemId: 'doner-chicken', priceCents: 700 });
  });

  it('asks before sending an unusual first price', async () => {
    const reportPrice = jest.fn();
    const { user } = await renderShopDetail({ currentUser, callables: { reportPrice } });

    await pressButtons(user, 'Add the price');
    await user.press(screen.getByRole('radio', { name: 'Chicken' }));
    await submitPrice(user, '0,75');

    // Testing Library treats two sibling modal views as hiding each other.
    expect(screen.getByText(/really pay €0\.75/, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(reportPrice).not.toHaveBeenCalled();
  });
});

describe('fact questions', () => {
  it('sends an answer as a vote', async () => {
    const submitFactVote = jest.fn();
    const { user } = await renderShopDetail({ currentUser, callables: { submitFactVote } });

    await pressButtons(user, 'No');

    expect(submitFactVote).toHaveBeenCalledWith({ shopId: 'shop-1', answers: { halal: false } });
  });

  it('sends the selected sauces', async () => {
    const submitFactVote = jest.fn();
    const { user } = await renderShopDetail({ currentUser, shop: KNOWN_AMENITIES, callables: { submitFactVote } });

    await user.press(screen.getByRole('checkbox', { name: 'Herb' }));
    await pressButtons(user, 'Send');

    expect(submitFactVote).toHaveBeenCalledWith({ shopId: 'shop-1', answers: { sauces: ['herb'] } });
  });

  it('ends after three questions, skipped ones included', async () => {
    const { user } = await renderShopDetail({ currentUser, callables: { submitFactVote: jest.fn() } });

    for (const name of ['Skip', 'Yes', 'Skip']) await pressButtons(user, name);

    expect(screen.getByText('Thanks for your help!')).toBeVisible();
  });

  it('keeps the question when the vote fails', async () => {
    const submitFactVote = () => Promise.reject(new AppError('offline', 'offline'));
    const { user } = await renderShopDetail({ currentUser, callables: { submitFactVote } });

    await pressButtons(user, 'Yes');

    expect(screen.getByText(/You're offline/)).toBeVisible();
    expect(screen.getByText('Is the meat here halal?')).toBeVisible();
  });

  it('starts after the questions that the user answered earlier', async () => {
    const getOwnShopReports = () => ({ factAnswers: { halal: true }, recentlyPricedItemIds: [] });

    await renderShopDetail({ currentUser, callables: { getOwnShopReports } });

    expect(screen.getByText('Can you pay by card?')).toBeVisible();
  });
});

it.each([
  ['olga', 2],
  ['alice', 0],
])('with the owner %s, asks alice %i questions', async (ownerId, expected) => {
  await renderPricedShop({}, { ownerId });

  expect(screen.queryAllByText(/^(Still €7\.50|Which sauces)/)).toHaveLength(expected);
});
