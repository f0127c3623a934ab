import { AppError, createStandardMenuItem } from '@drehpunkt/domain';
import { act, screen } from '@testing-library/react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { renderOwnerScreen, SHOP } from './ownerScreenDriver';

const OWNER_ROUTES = [
  'OwnerDashboard',
  'OwnerMenu',
  'OwnerHours',
  'OwnerFacts',
  'OwnerOffers',
  'OwnerNews',
  'OwnerReviews',
];

it.each(['ClaimShop', 'OwnerDashboard'])('asks a guest on %s to sign in', async (route) => {
  await renderOwnerScreen(route, { currentUser: null });

  expect(screen.getByRole('heading', { name: 'Do you run a shop?' })).toBeOnTheScreen();
});

it.each(OWNER_ROUTES)("explains %s to another shop's owner", async (route) => {
  await renderOwnerScreen(route, { params: { shopId: 'shop-2' } });

  expect(screen.getByRole('heading', { name: 'For shop owners' })).toBeOnTheScreen();
});

describe('ClaimShopScreen', () => {
  async function renderClaim({ ownerId = null, claim = undefined, claimShop = jest.fn() } = {}) {
    const documents = { 'shops/shop-1': { ...SHOP, ownerId }, ...(claim && { 'claims/claim-1': claim }) };
    const app = await renderOwnerScreen('ClaimShop', { documents, callables: { claimShop } });

    async function submitClaim() {
      await app.pressControl('Manager', 'radio');
      await app.pressControl('Add proof photo');
      await app.pressControl(/library/i);
      await advanceTimers(1000);
      await app.enterText('Phone verification', '030 1234, after 3 pm');
      await app.pressControl('Send claim');
    }
    return { ...app, claimShop, submitClaim };
  }

  it('sends the role, the proof and the phone note', async () => {
    const { submitClaim, claimShop } = await renderClaim();

    await submitClaim();

    expect(claimShop).toHaveBeenCalledWith({
      shopId: 'shop-1',
      role: 'manager',
      proofPhotoId: 'photo-1',
      phoneNote: '030 1234, after 3 pm',
    });
  });

  it('asks for a missing proof', async () => {
    const { pressControl } = await renderClaim();

    await pressControl('Send claim');

    expect(screen.getByText('Add a photo of your proof.')).toBeOnTheScreen();
  });

  it("keeps the input when another user's claim is pending", async () => {
    const claimShop = jest.fn().mockRejectedValue(new AppError('claim-already-pending', 'Refused'));
    const { submitClaim } = await renderClaim({ claimShop });

    await submitClaim();

    expect(screen.getByText(/already being reviewed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone verification')).toHaveDisplayValue('030 1234, after 3 pm');
  });

  it.each([
    ['We’re checking your claim', { claim: { status: 'pending' } }],
    ['The photo is blurred', { claim: { status: 'rejected', reason: 'The photo is blurred' } }],
    ['Already claimed', { ownerId: 'bob' }],
  ])('shows "%s"', async (text, state) => {
    await renderClaim(state);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows an approval as it happens', async () => {
    const { backend } = await renderClaim({ claim: { status: 'pending' } });
    await advanceTimers(1000);

    await act(() => backend.setDocument('shops/shop-1', SHOP));
    await act(() => backend.setDocument('claims/claim-1', { status: 'approved' }));

    expect(await screen.findByRole('button', { name: 'Manage shop' })).toBeOnTheScreen();
  });
});

describe('OwnerDashboardScreen', () => {
  function getOwnerFigures({ shopId }) {
    return { recentVisitCount: 38, watcherCount: shopId === 'shop-1' ? 126 : 77, unansweredCount: 3 };
  }

  it("shows the shop's figures", async () => {
    await renderOwnerScreen('OwnerDashboard', { params: undefined, callables: { getOwnerFigures } });

    for (const text of ['4.6', '38', '126', '3 unanswered']) expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('keeps the sections reachable when the figures fail', async () => {
    await renderOwnerScreen('OwnerDashboard');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Opening hours/ })).toBeOnTheScreen();
  });

  it('switches to another owned shop', async () => {
    const { pressControl } = await renderOwnerScreen('OwnerDashboard', {
      documents: { 'shops/shop-2': { ...SHOP, id: 'shop-2', name: 'Ring Grill' } },
      callables: { getOwnerFigures },
    });

    await pressControl('Kanal Grill: Switch shop');
    await pressControl(/Ring Grill/, 'radio');

    expect(await screen.findByText('77')).toBeOnTheScreen();
  });

  it('confirms expiring prices with one tap', async () => {
    const price = { priceCents: 750, source: 'owner', reportCount: 1, reportDate: '2026-10-17' };
    const confirmVerifiedPrices = jest.fn();
    const { pressControl } = await renderOwnerScreen('OwnerDashboard', {
      documents: {
        'shops/shop-1/menuItems/doner-veal': { ...createStandardMenuItem('shop-1', 'doner', 'veal'), price },
      },
      callables: { getOwnerFigures, confirmVerifiedPrices },
    });
    await screen.findByText('1 price expires in 6 days');

    await pressControl('Confirm my prices');

    expect(confirmVerifiedPrices).toHaveBeenCalledWith({ shopId: 'shop-1' });
  });
});

it('offers only the retry in a section that could not be loaded', async () => {
  const { pressControl, backend } = await renderOwnerScreen('OwnerDashboard');
  backend.getDocuments.mockRejectedValue(new AppError('offline', 'offline'));

  await pressControl(/^Offers/);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New offer' })).toBeNull();
});
