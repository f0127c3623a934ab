import { AppError } from '@drehpunkt/domain';
import { createShopFixture, createShopSummaryFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { act, screen } from '@testing-library/react-native';
import { updateCachedShop } from '../../../src/catalog/cachedShops';
import { advanceTimers } from '../../support/advanceTimers';
import { createFakeBackend } from '../../support/fakeBackend';
import { renderApp } from '../../support/renderApp';
import { renderShopDetail } from './renderShopDetail';

const owner = createUserFixture();

function renderOfflineShopDetail(currentUser = null) {
  const rejectRequest = () => Promise.reject(new AppError('offline', 'The device has no network connection'));
  const documents = { [`users/${owner.id}`]: owner };
  const backend = {
    ...createFakeBackend({ userId: currentUser?.id, documents }),
    getDocument: rejectRequest,
    getDocuments: rejectRequest,
  };
  return renderShopDetail({ currentUser, isOnline: false, services: { backend } });
}

it('shows the cached summary offline', async () => {
  await renderOfflineShopDetail();

  await act(async () => updateCachedShop(createShopSummaryFixture({ priceCents: 700 })));

  expect(await screen.findByText(/full menu loads once you’re back online/)).toBeVisible();
  expect(screen.getByText('€7.00')).toBeVisible();
});

it('offers a retry offline without a cached summary', async () => {
  await renderOfflineShopDetail();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

describe('ownership', () => {
  it('is remembered from the loaded shop', async () => {
    await renderShopDetail({ currentUser: owner, shop: { ownerId: owner.id } });
    screen.unmount();

    await renderOfflineShopDetail(owner);

    expect(screen.getByRole('button', { name: 'Manage shop' })).toBeVisible();
  });

  it("is remembered from the profile's list of owned shops", async () => {
    const documents = { 'shops/shop-1': createShopFixture({ ownerId: owner.id }) };
    await renderApp({ route: 'Profile', currentUser: owner, documents });
    await advanceTimers(10);
    screen.unmount();
    updateCachedShop(createShopSummaryFixture());

    await renderOfflineShopDetail(owner);

    expect(screen.getByRole('button', { name: 'Manage shop' })).toBeVisible();
  });

  it('is forgotten once the shop has loaded without its owner', async () => {
    await renderShopDetail({ currentUser: owner, shop: { ownerId: owner.id } });
    screen.unmount();
    await renderShopDetail({ currentUser: owner });
    screen.unmount();

    await renderOfflineShopDetail(owner);

    expect(screen.getByRole('button', { name: 'Log visit' })).toBeVisible();
  });

  it('is forgotten when the session ends', async () => {
    const documents = { 'shops/shop-1': createShopFixture({ ownerId: owner.id }) };
    const { backend } = await renderApp({ route: 'Profile', currentUser: owner, documents });
    await advanceTimers(10);
    await act(() => backend.signOut());
    screen.unmount();
    updateCachedShop(createShopSummaryFixture());

    await renderOfflineShopDetail();

    expect(screen.getByRole('button', { name: 'Log visit' })).toBeVisible();
  });
});
