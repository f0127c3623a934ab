import { AppError } from '@drehpunkt/domain';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { pressButtons } from '../../support/userActions';
import { createProfileDocument, createRequestDocument, currentUser } from './friendFixtures';

const PROFILES = { ...createProfileDocument('Alice'), ...createProfileDocument('Bob') };

function renderFriends({ documents = {}, callables = {}, ...options } = {}) {
  function searchUsers({ handlePrefix }) {
    return ['alice', 'bob', 'carol']
      .filter((handle) => handle.startsWith(handlePrefix))
      .map((handle) => ({ handle, avatarPhotoId: null }));
  }

  return renderApp({
    route: 'Friends',
    currentUser,
    documents: { ...PROFILES, ...documents },
    callables: { searchUsers, ...callables },
    ...options,
  });
}

it.each(['Friends', 'FriendProfile', 'BlockedUsers'])('asks a guest on %s to sign in', async (route) => {
  await renderFriends({ route, params: { userId: 'bob' }, currentUser: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

describe('ranking', () => {
  it('gives the user and a friend with equal counts the same rank', async () => {
    const stats = { dailyVisitCounts: { '2027-01-08': 2 } };
    await renderFriends({
      documents: { ...createProfileDocument('Alice', stats), ...createProfileDocument('Bob', stats) },
    });

    expect(await screen.findByRole('button', { name: 'Rank 1, You, 2 visits' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Rank 1, Bob, 2 visits' })).toBeVisible();
  });

  it('says so when all visits are older than 30 days', async () => {
    await renderFriends({ documents: createProfileDocument('Bob', { dailyVisitCounts: { '2026-11-20': 9 } }) });

    expect(await screen.findByText(/Nobody has logged a visit/)).toBeVisible();
  });
});

describe('handle search', () => {
  it('sends a request to a typed handle', async () => {
    const sendFriendRequest = jest.fn();
    const { user } = await renderFriends({ callables: { sendFriendRequest } });

    await user.paste(screen.getByRole('searchbox'), ' @Car');
    await pressButtons(user, 'Add');

    expect(sendFriendRequest).toHaveBeenCalledWith({ handle: 'carol' });
  });

  it('keeps a handle of 20 characters on one line', async () => {
    const searchUsers = () => [{ handle: 'handle_of_twenty_abc', avatarPhotoId: null }];
    const { user } = await renderFriends({ callables: { searchUsers } });

    await user.paste(screen.getByRole('searchbox'), 'handle');

    const { props } = await screen.findByText(/handle_of_twenty_abc/);
    expect(props).toMatchObject({ numberOfLines: 1, adjustsFontSizeToFit: true });
  });

  it('prompts for the notification permission after the first request only', async () => {
    const { user, services } = await renderFriends({
      params: { handle: 'carol' },
      callables: { sendFriendRequest: jest.fn() },
    });

    await pressButtons(user, 'Add', 'Add');

    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('offers to accept the request of someone who has already asked', async () => {
    await renderFriends({ params: { handle: 'carol' }, documents: createRequestDocument('carol', 'alice') });

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeVisible();
  });

  it.each([
    ['alice', 'You'],
    ['bob', 'You’re friends'],
    ['unknown', 'Nobody found'],
  ])('for an invite link of %s, shows %j', async (handle, expected) => {
    await renderFriends({ params: { handle } });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('names the limit when the server refuses a request', async () => {
    const sendFriendRequest = jest.fn().mockRejectedValue(new AppError('friend-request-open-limit', 'Limit reached'));
    const { user } = await renderFriends({ params: { handle: 'carol' }, callables: { sendFriendRequest } });

    await pressButtons(user, 'Add');

    expect(await screen.findByText(/You have 50 open requests/)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  const documents = { ...createRequestDocument('carol', 'alice'), ...createRequestDocument('alice', 'dana') };

  it.each([
    [['Accept'], 'acceptFriendRequest', 'carol'],
    [['Decline'], 'declineFriendRequest', 'carol'],
    [['Withdraw'], 'cancelFriendRequest', 'dana'],
    [['More actions', 'Block person', 'Block'], 'blockUser', 'carol'],
  ])('the buttons %j call %s for %s', async (buttonNames, name, userId) => {
    const callable = jest.fn();
    const { user } = await renderFriends({
      params: { section: 'requests' },
      documents,
      callables: { [name]: callable },
    });

    await pressButtons(user, ...buttonNames);

    expect(callable).toHaveBeenCalledWith({ userId });
  });

  it("shares an invite link with the user's handle", async () => {
    const { user, services } = await renderFriends();

    await pressButtons(user, 'Share invite link');

    expect(services.system.shareText).toHaveBeenCalledWith(expect.stringContaining('drehpunkt://friends?handle=alice'));
  });
});

describe("a friend's profile", () => {
  function renderProfile(options = {}) {
    const topShops = [{ shopId: 'shop-1', name: 'Kanal Grill', city: 'Berlin', visitCount: 12 }];
    const documents = {
      ...createProfileDocument('Alice', { visitCount: 3 }),
      ...createProfileDocument('Bob', { visitCount: 12, topShops, achievementCodes: ['first-visit'] }),
    };
    return renderFriends({ route: 'FriendProfile', params: { userId: 'bob' }, documents, ...options });
  }

  it("shows their stats beside the user's own", async () => {
    await renderProfile();

    expect(await screen.findByLabelText('Visits: Bob 12, You 3')).toBeVisible();
  });

  it.each(['Kanal Grill', 'First visit, Earned'])('lists %j', async (name) => {
    await renderProfile();

    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it.each([
    ['Remove', [[{ userId: 'bob' }]]],
    ['Cancel', []],
  ])('answering the removal with %j makes the calls %j', async (answer, expected) => {
    const removeFriend = jest.fn();
    const { user } = await renderProfile({ callables: { removeFriend } });

    await pressButtons(user, 'More actions', 'Remove friend', answer);

    expect(removeFriend.mock.calls).toEqual(expected);
  });

  it('is private for someone who is not a friend', async () => {
    await renderProfile({ params: { userId: 'carol' } });

    expect(screen.getByRole('heading', { name: 'For friends only' })).toBeVisible();
  });
});

describe('blocked users', () => {
  it.each([
    [{ source: 'review', displayName: 'Carol' }, 'Carol'],
    [{ source: 'friendship', handle: 'carol', avatarPhotoId: null }, /@carol/],
  ])('lists %j as %s', async (fields, expected) => {
    const listBlockedUsers = () => [{ blockId: 'block-1', createdAtMs: 0, ...fields }];
    await renderFriends({ route: 'BlockedUsers', callables: { listBlockedUsers } });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('is empty after the last user is unblocked', async () => {
    const blocksById = new Map([
      ['block-1', { blockId: 'block-1', createdAtMs: 0, source: 'review', displayName: 'Carol' }],
    ]);
    const callables = {
      listBlockedUsers: () => [...blocksById.values()],
      unblockUser: ({ blockId }) => blocksById.delete(blockId),
    };
    const { user } = await renderFriends({ route: 'BlockedUsers', callables });

    await pressButtons(user, 'Unblock');

    expect(await screen.findByRole('heading', { name: 'Nobody is blocked' })).toBeVisible();
  });
});
