import { createShopFixture } from '@drehpunkt/domain/test/fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderApp } from '../../support/renderApp';
import { storeQueuedVisit } from '../../support/storeQueuedVisit';
import { createPastVisit, createProfileDocuments, currentUser } from './profileFixtures';

/** A current streak of 2 weeks, a week without a visit, and an earlier streak of 3 weeks. */
const VISITS = [
  createPastVisit(0, { priceCents: 700 }),
  createPastVisit(1, { priceCents: 850 }),
  createPastVisit(7),
  createPastVisit(21),
  createPastVisit(28),
  createPastVisit(35, { shopId: 'shop-2', shopName: 'Isar Kebap', city: 'München', state: 'DE-BY' }),
];

function renderProfile(options = {}) {
  const documents = createProfileDocuments(VISITS, ['first-visit', 'visits-5']);
  return renderApp({ route: 'Profile', currentUser, ...options, documents: { ...documents, ...options.documents } });
}

describe('profile', () => {
  it.each([
    ['the total visits', '6'],
    ['the total spend', '€15.50'],
    ['the average of the priced visits', '€7.75'],
    ['the distinct states', /2 states/],
    ['the current streak', '2-week streak'],
    ['the longest streak', 'Longest streak: 3 weeks'],
  ])('shows %s', async (_figure, expected) => {
    await renderProfile();

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('labels each week of the chart for screen readers', async () => {
    await renderProfile();

    const weeks = await screen.findAllByRole('img', { name: /^Week of/ });

    expect(weeks).toHaveLength(12);
    expect(weeks.at(-1)).toHaveAccessibleName('Week of 4 Jan 2027: 2 visits');
  });

  it('lists the top shops with their visit counts', async () => {
    await renderProfile();

    expect(await screen.findByRole('button', { name: /5 visits/ })).toHaveTextContent(/Kanal Grill/);
  });

  it('shows no current streak after a full week without a visit', async () => {
    await renderProfile({ documents: createProfileDocuments([createPastVisit(14)]) });

    expect(await screen.findByText('No current streak')).toBeVisible();
  });

  it('points a new user to the map', async () => {
    await renderApp({ route: 'Profile', currentUser, documents: createProfileDocuments([]) });

    expect(await screen.findByRole('button', { name: 'Find a shop' })).toBeVisible();
  });

  it('shows a queued visit at an offline launch', async () => {
    await storeQueuedVisit();

    await renderProfile({ isOnline: false });

    expect(await screen.findByText('Pending sync')).toBeVisible();
  });

  it('opens the settings for a guest', async () => {
    const { user } = await renderApp({ route: 'Profile' });

    await user.press(screen.getByRole('button', { name: 'Settings' }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  it('offers an eater neither the owner dashboard nor the admin queue', async () => {
    await renderProfile();

    expect(screen.queryByRole('button', { name: /Owner dashboard|Admin queue/ })).toBeNull();
  });

  it('offers a newly approved owner the dashboard on return to the tab', async () => {
    const { backend, user } = await renderProfile();
    await user.press(screen.getByRole('tab', { name: 'Watchlist' }));
    await act(() => backend.setDocument('shops/shop-1', createShopFixture({ ownerId: 'alice' })));

    await user.press(screen.getByRole('tab', { name: 'Profile' }));

    expect(await screen.findByRole('button', { name: /Owner dashboard/ })).toBeVisible();
  });

  it('offers a newly approved owner the dashboard after a pull to refresh', async () => {
    const { backend } = await renderProfile();
    await act(() => backend.setDocument('shops/shop-1', createShopFixture({ ownerId: 'alice' })));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByRole('button', { name: /Owner dashboard/ })).toBeVisible();
  });

  it('offers a moderator the admin queue', async () => {
    await renderProfile({ currentUser: { ...currentUser, role: 'moderator' } });

    expect(screen.getByRole('button', { name: 'Admin queue' })).toBeVisible();
  });
});

describe('achievements', () => {
  it.each([
    [2, /, Earned$/],
    [38, /, Not earned yet$/],
  ])('shows %i badges named %s', async (expectedCount, name) => {
    await renderProfile({ route: 'Achievements' });

    expect(await screen.findAllByLabelText(name)).toHaveLength(expectedCount);
  });

  it('shows the progress of a locked achievement', async () => {
    const { user } = await renderProfile({ route: 'Achievements' });

    await user.press(await screen.findByLabelText('Connoisseur, Not earned yet'));

    expect(await screen.findByText('6/25')).toBeVisible();
  });

  it('shows the date of an earned achievement', async () => {
    const documents = { 'profiles/alice/achievements/first-visit': { earnedAtMs: Date.parse('2026-12-05T12:00Z') } };
    const { user } = await renderProfile({ route: 'Achievements', documents });

    await user.press(await screen.findByLabelText('First visit, Earned'));

    expect(await screen.findByText('Earned on 5 Dec 2026')).toBeVisible();
  });
});
