import { AppError } from '@drehpunkt/domain';
import { createVisitFixture, NOW } from '@drehpunkt/domain/test/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { storeQueuedVisit } from '../../support/storeQueuedVisit';
import { renderVisitScreen } from './visitScreenDriver';

describe('a stored visit', () => {
  function renderStoredVisit(overrides = {}, callables = {}) {
    const documents = { 'visits/visit-1': createVisitFixture({ priceCents: 750, ...overrides }) };
    return renderVisitScreen({ route: 'EditVisit', documents, callables });
  }

  it('sends the changed stars with the other values unchanged', async () => {
    const app = await renderStoredVisit();

    await app.selectOption('2 of 5 stars');
    await app.pressButton('Save visit');

    expect(app.listRequests('updateVisit')).toEqual([
      {
        id: 'visit-1',
        stars: 2,
        menuItemId: 'doner-veal',
        priceCents: 750,
        comment: '',
        photoIds: [],
        visitedAtMs: NOW.getTime(),
      },
    ]);
  });

  it('replaces a photo', async () => {
    const app = await renderStoredVisit({ photos: [{ id: 'old-1' }, { id: 'old-2' }] });

    await app.pressButton('Photo 1 of 2: remove');
    await app.addPhoto();
    await app.pressButton('Save visit');

    expect(app.listRequests('updateVisit')).toMatchObject([{ photoIds: ['old-2', 'photo-1'] }]);
  });

  it.each([
    [new AppError('price-outlier', 'price-outlier', { referenceCents: 200 }), /The current price is €2.00/],
    [new AppError('offline', 'offline'), /You're offline/],
  ])('explains the failure %s', async (error, expected) => {
    const app = await renderStoredVisit({}, { updateVisit: () => Promise.reject(error) });

    await app.pressButton('Save visit');

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('celebrates an achievement that the edit earned', async () => {
    const app = await renderStoredVisit({}, { updateVisit: () => ({ earnedAchievementCodes: ['night-owl'] }) });

    await app.pressButton('Save visit');

    expect(await screen.findByRole('heading', { name: 'Night owl' })).toBeVisible();
  });

  it.each([
    ['Delete', [{ id: 'visit-1' }]],
    ['Cancel', []],
  ])('follows the answer "%s" about deleting', async (answer, expectedRequests) => {
    const app = await renderStoredVisit();

    await app.pressButton('Delete visit');
    await app.pressButton(answer);

    expect(app.listRequests('deleteVisit')).toEqual(expectedRequests);
  });

  it("shows a hidden visit's reason instead of the form", async () => {
    await renderStoredVisit({ hidden: true, hiddenReason: 'Advertising' });

    expect(await screen.findByText('Advertising')).toBeVisible();
    expect(screen.queryByText('Save visit')).toBeNull();
  });
});

describe('a queued visit', () => {
  it('is sent once, with its changes, although the connection returns during the edit', async () => {
    await storeQueuedVisit();
    const app = await renderVisitScreen({ route: 'EditVisit', isOnline: false });

    await app.setOnline(true);
    await app.selectOption('Lamb');
    await app.pressButton('Save visit');
    await advanceTimers();

    expect(app.listRequests('logVisit')).toMatchObject([{ id: 'visit-1', menuItemId: 'doner-lamb' }]);
  });

  it('is discarded after a confirmation', async () => {
    await storeQueuedVisit();
    const app = await renderVisitScreen({ route: 'EditVisit', isOnline: false });

    await app.pressButton('Delete visit');
    await app.pressButton('Discard visit');

    expect(await AsyncStorage.getItem('visitQueue/alice/visit-1')).toBeNull();
  });

  it('cannot be edited while the server may already have it', async () => {
    await storeQueuedVisit({ mayBeCommitted: true });

    await renderVisitScreen({ route: 'EditVisit', isOnline: false });

    expect(screen.getByText('You can edit this visit as soon as it has synced.')).toBeVisible();
  });
});
