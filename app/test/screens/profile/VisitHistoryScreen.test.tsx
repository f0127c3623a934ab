import { AppError } from '@drehpunkt/domain';
import { screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../support/fakeBackend';
import { renderApp } from '../../support/renderApp';
import { storeQueuedVisit } from '../../support/storeQueuedVisit';
import { createPastVisit, createProfileDocuments, currentUser } from './profileFixtures';

function renderHistory(visits, options = {}) {
  return renderApp({ route: 'VisitHistory', currentUser, documents: createProfileDocuments(visits), ...options });
}

it('groups visits by their month in Berlin', async () => {
  await renderHistory([
    createPastVisit(0),
    createPastVisit(8, { visitedAtMs: Date.parse('2026-12-31T23:30Z') }),
    createPastVisit(50),
  ]);

  const headings = await screen.findAllByRole('heading', { name: /20\d\d/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['JANUARY 2027', 'NOVEMBER 2026']);
});

it('shows the reason for a hidden visit', async () => {
  await renderHistory([createPastVisit(0, { hidden: true, hiddenReason: 'Insults the staff' })]);

  expect(await screen.findByText('Insults the staff')).toBeVisible();
});

it('explains an empty history', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No visits yet')).toBeVisible();
});

it('shows queued visits while the history cannot be loaded', async () => {
  await storeQueuedVisit();
  const backend = createFakeBackend({ userId: 'alice', documents: { 'users/alice': currentUser } });
  backend.getDocuments.mockRejectedValue(new AppError('offline', 'No connection'));

  await renderHistory([], { isOnline: false, services: { backend } });

  expect(await screen.findByText('Pending sync')).toBeVisible();
});

it('shows the reason for a refused visit', async () => {
  await storeQueuedVisit({ failure: { stage: 'visit', code: 'shop-not-found' } });

  await renderHistory([]);

  expect(await screen.findByText('This shop isn’t listed any more.')).toBeVisible();
});

it('lists a visit once while it is both stored and queued', async () => {
  await storeQueuedVisit({ id: 'visit-0', mayBeCommitted: true });

  await renderHistory([createPastVisit(0)], { callables: { logVisit: () => new Promise(() => {}) } });

  expect(screen.getAllByText('Kanal Grill')).toHaveLength(1);
});

it('keeps the loaded visits under a banner when the connection is lost', async () => {
  const { setOnline } = await renderHistory([createPastVisit(0)]);

  await setOnline(false);

  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.getByText('Kanal Grill')).toBeVisible();
});
