import { AppError } from '@drehpunkt/domain';
import { createVisitFixture, NOW } from '@drehpunkt/domain/test/fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { where } from 'firebase/firestore';
import { advanceTimers } from '../../support/advanceTimers';
import { pressButtons } from '../../support/userActions';
import { createProfileDocument, createRequestDocument, currentUser } from '../friends/friendFixtures';

// Hermes lacks both, so this file loads the app without them.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
const { renderApp } = jest.requireActual('../../support/renderApp');

const VISIT = createVisitFixture({
  userId: 'bob',
  priceCents: 750,
  comment: '<b>Crisp</b> {{count}}',
  visitedAtMs: NOW.getTime() - 2 * 60_000,
});
const NEW_VISIT = createVisitFixture({ id: 'visit-2', userId: 'bob', comment: 'Second helping' });

function renderFeed({ documents = { 'visits/visit-1': VISIT }, ...options } = {}) {
  return renderApp({
    route: 'Feed',
    currentUser,
    documents: { ...createProfileDocument('Bob'), ...documents },
    ...options,
  });
}

async function writeDocument(backend, path, data) {
  await act(() => backend.setDocument(path, data));
  await advanceTimers(10);
}

it.each(['Bob at Kanal Grill', '2 min ago · Berlin', 'Veal Döner · €7.50', '<b>Crisp</b> {{count}}'])(
  "shows %j on a friend's visit",
  async (text) => {
    await renderFeed();

    expect(await screen.findByText(text)).toBeVisible();
  },
);

it('renders the Arabic dual without Intl.PluralRules and Intl.RelativeTimeFormat', async () => {
  await renderFeed({ currentUser: { ...currentUser, language: 'ar' } });

  expect(await screen.findByText(/قبل دقيقتين/)).toBeVisible();
});

it('asks a guest to sign in', async () => {
  await renderFeed({ currentUser: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

it.each([
  ['without friends', []],
  ['whose friends have no visits', ['bob']],
])('leads a user %s to the handle search', async (_condition, friendIds) => {
  const { user } = await renderFeed({ currentUser: { ...currentUser, friendIds }, documents: {} });

  await pressButtons(user, 'Add friends');

  expect(await screen.findByRole('searchbox', { name: 'Search by handle' })).toBeVisible();
});

it('counts only incoming requests in the badge', async () => {
  await renderFeed({
    documents: { ...createRequestDocument('carol', 'alice'), ...createRequestDocument('alice', 'dana') },
  });

  expect(await screen.findByRole('button', { name: '1 new request' })).toBeVisible();
});

it('shows the first visit of an empty feed at once', async () => {
  const { backend } = await renderFeed({ documents: {} });

  await writeDocument(backend, 'visits/visit-2', NEW_VISIT);

  expect(await screen.findByText('Second helping')).toBeVisible();
});

it('shows a new visit at once while the list rests at the top', async () => {
  const { backend } = await renderFeed();
  await screen.findByText(VISIT.comment);

  await writeDocument(backend, 'visits/visit-2', NEW_VISIT);

  expect(await screen.findByText('Second helping')).toBeVisible();
});

it.each([
  ['scroll', { nativeEvent: { contentOffset: { x: 0, y: 40 } } }],
  ['touchStart', {}],
])('withholds a new visit after a %s event until its button is pressed', async (eventName, event) => {
  const { backend, user } = await renderFeed();
  fireEvent(await screen.findByText(VISIT.comment), eventName, event);

  await writeDocument(backend, 'visits/visit-2', NEW_VISIT);
  expect(screen.queryByText('Second helping')).toBeNull();
  await pressButtons(user, '1 new visit');

  expect(await screen.findByText('Second helping')).toBeVisible();
});

it('applies an edit in place', async () => {
  const { backend } = await renderFeed();
  await screen.findByText(VISIT.comment);

  await writeDocument(backend, 'visits/visit-1', { ...VISIT, comment: 'Edited' });

  expect(await screen.findByText('Edited')).toBeVisible();
});

it("drops a removed friend's visits and subscribes to the new friendIds", async () => {
  const { backend } = await renderFeed();
  await screen.findByText(VISIT.comment);

  await writeDocument(backend, 'users/alice', { ...currentUser, friendIds: ['carol'] });

  expect(screen.queryByText(VISIT.comment)).toBeNull();
  expect(backend.watchDocuments).toHaveBeenCalledWith(
    'visits',
    expect.arrayContaining([where('userId', 'in', ['carol'])]),
    expect.anything(),
  );
});

it('keeps the visits under a banner while offline', async () => {
  const { setOnline } = await renderFeed();
  await screen.findByText(VISIT.comment);

  await setOnline(false);

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByText(VISIT.comment)).toBeVisible();
});

it('offers a retry after a listener fails', async () => {
  const { backend } = await renderFeed();
  const [, , observer] = backend.watchDocuments.mock.calls.find(([path]) => path === 'visits');

  await act(async () => observer.onError(new AppError('internal', 'The listener failed')));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

it("blocks the author from a card's menu", async () => {
  const blockUser = jest.fn();
  const { user } = await renderFeed({ callables: { blockUser } });

  await pressButtons(user, 'More actions', 'Block person', 'Block');

  expect(blockUser).toHaveBeenCalledWith({ userId: 'bob' });
});

it("opens the report form from a card's menu", async () => {
  const { user } = await renderFeed();

  await pressButtons(user, 'More actions', 'Report review');

  expect(await screen.findByRole('radio', { name: 'Spam or advertising' })).toBeVisible();
});
