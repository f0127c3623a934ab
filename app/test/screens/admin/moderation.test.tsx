import { AppError, createBoundsAround, createStandardMenuItem } from '@drehpunkt/domain';
import { createDailyHoursFixture, createShopFixture, createUserFixture, NOW } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { advanceTimers } from '../../support/renderApp';
import { renderOwnerScreen } from '../owner/ownerScreenDriver';

const MODERATOR = createUserFixture({ id: 'moderator', role: 'moderator' });
const SHOP_REFERENCE = { shopId: 'shop-1', shopName: 'Kanal Grill', city: 'Berlin' };
const ITEM = { ...SHOP_REFERENCE, id: 'item-1', userId: 'bob', handle: 'bob', createdAtMs: NOW.getTime() };
const CLAIM = { ...ITEM, street: '', role: 'manager', phoneNote: 'After 15:00', proofPhotoId: 'proof' };
const REVIEW = { kind: 'review', visitId: 'visit-1' };
const REPORT = { ...ITEM, target: REVIEW, issue: 'spam', text: '', correction: null, shop: SHOP_REFERENCE };
const CONTENT = {
  author: { id: 'alice', handle: 'alice', isSuspended: false },
  isHidden: false,
  title: '',
  text: 'Buy followers',
  stars: 1,
  photos: [{ id: 'proof', width: 800, height: 600, url: 'https://media.example/proof' }],
};

function createPage(...items) {
  return { items, nextCursor: null };
}

/** `writeCallable` receives the request of whichever callable the screen uses to write. */
async function renderAdminScreen(route: string, { callables = {}, ...options } = {}) {
  const writeCallable = jest.fn();
  const app = await renderOwnerScreen(route, {
    currentUser: MODERATOR,
    callables: {
      getModeratedContent: () => CONTENT,
      listPriceReports: () => createPage(),
      listModerationLog: () => createPage(),
      decideQueueItem: writeCallable,
      moderateContent: writeCallable,
      revokeOwnership: writeCallable,
      voidPriceReport: writeCallable,
      ...callables,
    },
    ...options,
  });
  await advanceTimers(300);

  async function confirmAction(name: string | RegExp, reason?: string) {
    await app.pressControl(name);
    if (reason) await app.enterText('Reason', reason);
    await app.pressControl(name);
  }

  return { ...app, writeCallable, confirmAction };
}

async function renderQueue(kindName: RegExp, documents: object, callables = {}) {
  const app = await renderAdminScreen('AdminQueue', { documents, callables });
  await app.pressControl(kindName, 'radio');
  await advanceTimers(300);
  return app;
}

it.each([
  ['AdminQueue', 'a guest', null, /^Sign in with your moderator account/],
  ['ModerateShop', 'a user', createUserFixture(), /^Your account has no access here/],
  ['ModerationLog', 'a suspended moderator', { ...MODERATOR, isSuspended: true }, /^Your account is suspended/],
])('%s explains its refusal to %s', async (route, _caller, currentUser, message) => {
  await renderAdminScreen(route, { currentUser });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

describe('AdminQueueScreen', () => {
  function renderClaim(fields = {}) {
    return renderAdminScreen('AdminQueue', { documents: { 'claims/item-1': { ...CLAIM, ...fields } } });
  }

  it("shows the count, and a claim's proof and phone note", async () => {
    await renderClaim();

    expect(screen.getByRole('radio', { name: 'Claims · 1' })).toBeChecked();
    expect(screen.getByRole('button', { name: /proof/i })).toBeOnTheScreen();
    expect(screen.getByText('After 15:00')).toBeOnTheScreen();
  });

  it('offers no decision on the own claim', async () => {
    await renderClaim({ userId: 'moderator' });

    expect(screen.getByText(/^This is your own claim/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('approves the item that was chosen from the list', async () => {
    const documents = { 'claims/item-1': CLAIM, 'claims/item-2': { ...CLAIM, id: 'item-2', shopName: 'Hafen Kebap' } };
    const { pressControl, confirmAction, writeCallable } = await renderAdminScreen('AdminQueue', { documents });

    await pressControl(/Hafen Kebap/);
    await confirmAction('Approve');

    expect(writeCallable).toHaveBeenCalledWith({ kind: 'claim', id: 'item-2', action: 'approve', reason: '' });
  });

  it('sends no rejection without a reason', async () => {
    const { confirmAction, writeCallable } = await renderClaim();

    await confirmAction('Reject');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(writeCallable).not.toHaveBeenCalled();
  });

  it('keeps the reason when the decision fails offline', async () => {
    const { confirmAction, writeCallable } = await renderClaim();
    writeCallable.mockRejectedValue(new AppError('offline', 'Timeout'));

    await confirmAction('Reject', 'Unreadable');

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Unreadable');
  });

  it('says that another moderator decided first, and drops the item', async () => {
    const { backend, confirmAction, writeCallable } = await renderClaim();
    writeCallable.mockRejectedValue(new AppError('already-decided', 'The status is approved'));
    backend.getDocuments.mockResolvedValue([]);

    await confirmAction('Approve');

    expect(await screen.findByText(/already been decided/)).toBeOnTheScreen();
    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  it.each([
    ['Ufer Döner', 22, /^“Kanal Grill” is 22\sm away/],
    ['KANAL GRILL', 89, /^“Kanal Grill” is 89\sm away/],
    ['Ufer Döner', 89, /^No duplicate found/],
  ])('checks the new shop %s, %d m from Kanal Grill, for a duplicate', async (shopName, distanceMeters, expected) => {
    const listedShop = createShopFixture();
    const position = { lat: createBoundsAround(listedShop, distanceMeters).north, lng: listedShop.lng };
    const { backend, pressControl } = await renderAdminScreen('AdminQueue');
    // The queue is read first, then each geohash range, of which only one holds the listed shop.
    backend.getDocuments
      .mockResolvedValueOnce([{ ...ITEM, ...position, kind: 'shop', shopName, postcode: '' }])
      .mockResolvedValueOnce([listedShop])
      .mockResolvedValue([]);

    await pressControl(/^Shops/, 'radio');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows a reported dish beside the current menu', async () => {
    await renderQueue(/^Dishes/, {
      'submissions/item-1': {
        ...ITEM,
        kind: 'menuItem',
        name: 'Adana',
        category: 'durum',
        meat: 'lamb',
        priceCents: 900,
      },
      'shops/shop-1/menuItems/doner-veal': createStandardMenuItem('shop-1', 'doner', 'veal'),
    });

    expect(screen.getByText('€9.00')).toBeOnTheScreen();
    expect(screen.getByText('Veal Döner')).toBeOnTheScreen();
  });

  it('shows the current and the proposed value of a correction', async () => {
    const correction = { kind: 'hours', intervals: createDailyHoursFixture('12:00', '20:00').intervals };

    await renderQueue(/^Reports/, {
      'issueReports/item-1': { ...REPORT, target: { kind: 'shop', shopId: 'shop-1' }, issue: 'hours', correction },
      'openingHours/shop-1': createDailyHoursFixture('11:00', '22:00'),
    });

    expect(screen.getByText(/11:00–22:00/)).toBeOnTheScreen();
    expect(screen.getByText(/12:00–20:00/)).toBeOnTheScreen();
  });

  it("hides a reported review with the reporter's issue as the default reason", async () => {
    const { confirmAction, writeCallable } = await renderQueue(/^Reports/, { 'issueReports/item-1': REPORT });

    await confirmAction('Hide');

    expect(writeCallable).toHaveBeenCalledWith({
      kind: 'report',
      id: 'item-1',
      action: 'approve',
      reason: 'Spam or advertising',
    });
  });

  it('suspends the author of a reported review', async () => {
    const { confirmAction, writeCallable } = await renderQueue(/^Reports/, { 'issueReports/item-1': REPORT });

    await confirmAction('Suspend', 'Spam');

    expect(writeCallable).toHaveBeenCalledWith({ target: REVIEW, action: 'suspend', reason: 'Spam' });
  });

  it.each([
    ['Buy followers', CONTENT],
    ['This content is already hidden.', { ...CONTENT, isHidden: true }],
    ['This content has been deleted since.', null],
  ])('shows "%s" for reported content in that state', async (expected, content) => {
    await renderQueue(/^Reports/, { 'issueReports/item-1': REPORT }, { getModeratedContent: () => content });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('ModerateShopScreen', () => {
  const target = { kind: 'shop', shopId: 'shop-1' };
  const priceReport = {
    id: 'report-1',
    dish: createStandardMenuItem('shop-1', 'doner', 'veal'),
    priceCents: 75,
    reportDate: '2027-01-09',
    authorHandle: null,
  };

  it.each([
    [/^Hide/, { target, action: 'hide' }],
    [/^Revoke ownership/, { shopId: 'shop-1', ownerId: 'alice' }],
    [/^Void price/, { shopId: 'shop-1', reportId: 'report-1' }],
  ])('sends %s with the reason', async (name, expected) => {
    const callables = { listPriceReports: () => createPage(priceReport) };
    const { confirmAction, writeCallable } = await renderAdminScreen('ModerateShop', { callables });

    await confirmAction(name, 'Fake');

    expect(writeCallable).toHaveBeenCalledWith({ ...expected, reason: 'Fake' });
  });

  it('restores a hidden shop', async () => {
    const documents = { 'shops/shop-1': createShopFixture({ status: 'hidden' }) };
    const { confirmAction, writeCallable } = await renderAdminScreen('ModerateShop', { documents });

    await confirmAction('Restore');

    expect(writeCallable).toHaveBeenCalledWith({ target, action: 'restore', reason: '' });
  });
});

describe('ModerationLogScreen', () => {
  const entry = {
    ...ITEM,
    action: 'hide',
    subject: REVIEW,
    userHandle: 'bob',
    moderatorHandle: null,
    content: CONTENT,
  };

  function renderLog(listModerationLog) {
    return renderAdminScreen('ModerationLog', { callables: { listModerationLog } });
  }

  it.each([
    ['Restore', { content: { ...CONTENT, isHidden: true } }, { action: 'restore', target: REVIEW }],
    [
      'Unsuspend',
      { action: 'suspend', subject: { kind: 'user' }, content: { ...CONTENT, author: { isSuspended: true } } },
      { action: 'unsuspend', target: { kind: 'user', userId: 'bob' } },
    ],
  ])('reverses an entry with "%s"', async (name, fields, expected) => {
    const { confirmAction, writeCallable } = await renderLog(() => createPage({ ...entry, ...fields }));

    await confirmAction(name);

    expect(writeCallable).toHaveBeenCalledWith({ ...expected, reason: '' });
  });

  it('does not offer to restore content that is visible again', async () => {
    await renderLog(() => createPage(entry));

    expect(screen.getByText('Buy followers')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  it('loads the next page', async () => {
    const { pressControl } = await renderLog(({ cursor }) =>
      cursor
        ? createPage({ ...entry, id: 'item-2', reason: 'Older reason' })
        : { items: [entry], nextCursor: { timeMs: 0, id: entry.id } },
    );

    await pressControl('Show more');

    expect(screen.getByText('Older reason')).toBeOnTheScreen();
  });
});

it("shows the reason for a hidden photo on its author's profile", async () => {
  const notice = { id: 'entry-1', kind: 'photoHidden', shopName: 'Kanal Grill', reason: 'Shows a guest' };

  await renderAdminScreen('Profile', {
    currentUser: createUserFixture(),
    callables: { listModerationNotices: () => [notice] },
  });

  expect(screen.getByText('A photo of yours was hidden · Kanal Grill')).toBeOnTheScreen();
  expect(screen.getByText('Shows a guest')).toBeOnTheScreen();
});
