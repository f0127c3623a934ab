import { createStandardMenuItem } from '@drehpunkt/domain';
import { createShopFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { CONTENT, createPage, ITEM, MODERATOR, renderAdminScreen, REVIEW } from './adminScreenDriver';

it.each([
  ['AdminQueue', 'a guest', null, /^Sign in with your moderator account/],
  ['ModerateShop', 'a user', createUserFixture(), /^Your account has no access here/],
  ['ModerationLog', 'a suspended moderator', { ...MODERATOR, isSuspended: true }, /^Your account is suspended/],
])('%s explains its refusal to %s', async (route, _caller, currentUser, message) => {
  await renderAdminScreen(route, { currentUser });

  expect(screen.getByText(message)).toBeOnTheScreen();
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
