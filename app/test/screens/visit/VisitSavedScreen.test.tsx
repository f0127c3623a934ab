import { AppError, MINUTE_MS } from '@drehpunkt/domain';
import { focusManager } from '@tanstack/react-query';
import { act, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { storeQueuedVisit } from '../../support/storeQueuedVisit';
import { PLAIN_RESPONSE, renderVisitScreen } from './visitScreenDriver';

const FIRST_VISIT_RESPONSE = { ...PLAIN_RESPONSE, earnedAchievementCodes: ['first-visit'] };

async function renderQueuedVisit(logVisit, options = {}) {
  await storeQueuedVisit();
  return renderVisitScreen({ route: 'VisitSaved', callables: { logVisit }, ...options });
}

function createFailingOnceCallable(code) {
  return jest.fn(async () => PLAIN_RESPONSE).mockRejectedValueOnce(new AppError(code, code));
}

describe('results', () => {
  it('offers to report menu items after a visit without achievements', async () => {
    await renderQueuedVisit(() => PLAIN_RESPONSE);

    expect(screen.getByRole('heading', { name: 'Visit saved' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Report more menu items' })).toBeVisible();
  });

  it('shows achievements one after another and then the offer', async () => {
    const app = await renderQueuedVisit(() => ({
      ...PLAIN_RESPONSE,
      earnedAchievementCodes: ['first-visit', 'night-owl'],
    }));

    await app.pressButton('Next achievement');

    expect(screen.getByRole('heading', { name: 'Night owl' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Report more menu items' })).toBeVisible();
  });

  it('says that the server dropped the price', async () => {
    await renderQueuedVisit(() => ({ ...PLAIN_RESPONSE, isPriceRefused: true }));

    expect(screen.getByText('Saved without the price')).toBeVisible();
  });

  it.each([PLAIN_RESPONSE, FIRST_VISIT_RESPONSE])(
    'scrolls the price notice with the offers after the achievements $earnedAchievementCodes',
    async (response) => {
      await renderQueuedVisit(() => ({ ...response, isPriceRefused: true }));

      const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);

      expect(within(scrollView).getByText('Saved without the price')).toBeVisible();
    },
  );

  it.each([
    ['visit-daily-limit', /10 visits a day/],
    ['menu-item-not-found', /no longer on the menu/],
  ])('shows the reason %s', async (code, expected) => {
    await renderQueuedVisit(() => Promise.reject(new AppError(code, code)));

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('sends a refused visit again on request', async () => {
    const app = await renderQueuedVisit(createFailingOnceCallable('shop-not-found'));

    await app.pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Visit saved' })).toBeVisible();
  });

  it('sends a visit without its missing photo after a confirmation', async () => {
    await storeQueuedVisit({ photos: [{ fileName: 'missing.jpg', uploadId: 'missing', photoId: null }] });
    const app = await renderVisitScreen({ route: 'VisitSaved' });

    await app.pressButton('Send without failed photos');
    await app.pressButton('Save without this photo');

    expect(app.listRequests('logVisit')).toMatchObject([{ photoIds: [] }]);
  });
});

describe('sync triggers', () => {
  it('retries after the backoff delay', async () => {
    await renderQueuedVisit(createFailingOnceCallable('offline'));

    await advanceTimers(2000);

    expect(screen.getByRole('heading', { name: 'Visit saved' })).toBeVisible();
  });

  it('retries on return to the foreground', async () => {
    const app = await renderQueuedVisit(createFailingOnceCallable('offline'));

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));

    expect(app.listRequests('logVisit')).toHaveLength(2);
  });

  it('sends a visit over the daily limit at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-09T23:59:00+01:00'));
    const midnightMs = Date.now() + MINUTE_MS;
    await renderQueuedVisit(() =>
      Date.now() < midnightMs ? Promise.reject(new AppError('visit-daily-limit', '')) : PLAIN_RESPONSE,
    );

    await advanceTimers(MINUTE_MS);

    expect(await screen.findByRole('heading', { name: 'Visit saved' })).toBeVisible();
  });
});

describe('a late sync', () => {
  it('opens the celebration above a tab', async () => {
    const app = await renderQueuedVisit(() => FIRST_VISIT_RESPONSE, { route: 'Watchlist', isOnline: false });

    await app.setOnline(true);

    expect(await screen.findByRole('heading', { name: 'First visit' })).toBeVisible();
  });

  it('shows only a toast when nothing was earned', async () => {
    await renderQueuedVisit(() => PLAIN_RESPONSE, { route: 'Watchlist' });

    expect(screen.getByText('Your visit to Kanal Grill has been sent.')).toBeOnTheScreen();
  });

  it('postpones the celebration until a form is closed', async () => {
    const app = await renderQueuedVisit(() => FIRST_VISIT_RESPONSE, { route: 'LogVisit' });
    expect(screen.queryByRole('heading', { name: 'First visit' })).toBeNull();

    await app.pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'First visit' })).toBeVisible();
  });
});
