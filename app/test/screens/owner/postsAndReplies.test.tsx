import { AppError, createReview } from '@drehpunkt/domain';
import { createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { renderOwnerScreen } from './ownerScreenDriver';

const POST = {
  id: 'post-1',
  shopId: 'shop-1',
  authorId: 'alice',
  body: 'Fresh bread',
  status: 'active',
  createdAtMs: 0,
};

describe('OwnerOffersScreen', () => {
  it.each([
    ['2027-01-01', '2027-01-08', 'Ended'],
    ['2027-01-01', '2027-01-09', 'Offer · ends today'],
    ['2027-01-10', '2027-01-12', 'Scheduled'],
  ])('marks an offer from %s to %s as "%s"', async (validFrom, validTo, text) => {
    const offer = { ...POST, title: 'Free tea', validFrom, validTo };
    await renderOwnerScreen('OwnerOffers', { documents: { 'shops/shop-1/offers/post-1': offer } });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('moves the last day of a new offer along with a later first day', async () => {
    const createOffer = jest.fn();
    const { pressControl, enterText, pickTime } = await renderOwnerScreen('OwnerOffers', {
      callables: { createOffer },
    });

    await pressControl('New offer');
    await enterText('Title', 'Free tea');
    await pickTime(/First day/, '2027-02-01T00:30');
    await pressControl('Publish');

    expect(createOffer).toHaveBeenCalledWith({
      shopId: 'shop-1',
      postId: expect.any(String),
      title: 'Free tea',
      body: '',
      validFrom: '2027-02-01',
      validTo: '2027-02-01',
    });
  });
});

describe('OwnerNewsScreen', () => {
  async function renderDraft(createNewsPost = jest.fn()) {
    const app = await renderOwnerScreen('OwnerNews', { callables: { createNewsPost } });
    await app.pressControl('New post');
    await app.enterText('What’s new?', 'Fresh bread');
    return app;
  }

  it('starts the next post empty after one is published', async () => {
    const { pressControl } = await renderDraft();

    await pressControl('Publish');
    await pressControl('New post');

    expect(screen.getByLabelText('What’s new?')).toHaveDisplayValue('');
  });

  it('gives the next post its own postId although the text is equal', async () => {
    const createNewsPost = jest.fn();
    const { pressControl, enterText } = await renderDraft(createNewsPost);
    await pressControl('Publish');

    await pressControl('New post');
    await enterText('What’s new?', 'Fresh bread');
    await pressControl('Publish');

    expect(createNewsPost.mock.calls[1][0].postId).not.toBe(createNewsPost.mock.calls[0][0].postId);
  });

  it('keeps the text when the device is offline', async () => {
    const { pressControl } = await renderDraft(jest.fn().mockRejectedValue(new AppError('offline', 'No connection')));

    await pressControl('Publish');

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What’s new?')).toHaveDisplayValue('Fresh bread');
  });

  it('asks before typed text is discarded', async () => {
    const { pressControl } = await renderDraft();

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it.each([
    ['Delete', [[{ shopId: 'shop-1', postId: 'post-1' }]]],
    ['Cancel', []],
  ])('follows the answer "%s" to a deletion', async (answer, expectedCalls) => {
    const deleteNewsPost = jest.fn();
    const options = { documents: { 'shops/shop-1/news/post-1': POST }, callables: { deleteNewsPost } };
    const { pressControl } = await renderOwnerScreen('OwnerNews', options);
    await screen.findByText('Fresh bread');

    await pressControl('Delete');
    await pressControl(answer);

    expect(deleteNewsPost.mock.calls).toEqual(expectedCalls);
  });

  it('shows why a post is hidden', async () => {
    const post = { ...POST, status: 'hidden', hiddenReason: 'Advertises another business' };
    await renderOwnerScreen('OwnerNews', { documents: { 'shops/shop-1/news/post-1': post } });

    expect(await screen.findByText('Advertises another business')).toBeOnTheScreen();
  });
});

it.each([
  ['createOffer', 'OwnerOffers', 'New offer', 'Title'],
  ['createNewsPost', 'OwnerNews', 'New post', 'What’s new?'],
])('repeats the postId of %s after a lost response', async (callableName, route, buttonName, fieldLabel) => {
  const callable = jest.fn().mockRejectedValue(new AppError('offline', 'No response'));
  const { pressControl, enterText } = await renderOwnerScreen(route, { callables: { [callableName]: callable } });
  await pressControl(buttonName);
  await enterText(fieldLabel, 'Free tea');

  await pressControl('Publish');
  await pressControl('Publish');

  const postIds = callable.mock.calls.map(([request]) => request.postId);
  expect(postIds).toEqual([expect.any(String), postIds[0]]);
});

describe('OwnerReviewsScreen', () => {
  async function renderReview(overrides = {}) {
    const review = createReview({ visit: createVisitFixture(), displayName: 'Bob', reply: undefined, callerId: null });
    const page = { reviews: [{ ...review, replyHiddenReason: null, ...overrides }], nextCursor: null };
    const callables = { listOwnerReviews: () => page, saveReply: jest.fn(), deleteReply: jest.fn() };
    const app = await renderOwnerScreen('OwnerReviews', { callables });
    await screen.findByText('Bob');
    return { ...app, ...callables };
  }

  it('publishes a reply', async () => {
    const { pressControl, enterText, saveReply } = await renderReview();

    await pressControl('Reply');
    await enterText('Your reply', 'Thank you ');
    await pressControl('Publish');

    expect(saveReply).toHaveBeenCalledWith({ shopId: 'shop-1', visitId: 'visit-1', text: 'Thank you' });
  });

  it('starts an edit with the published text', async () => {
    const { pressControl } = await renderReview({ replyText: 'Thank you' });

    await pressControl('Edit reply');

    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Thank you');
  });

  it('deletes a reply after a confirmation', async () => {
    const { pressControl, confirmDeletion, deleteReply } = await renderReview({ replyText: 'Thank you' });

    await pressControl('Edit reply');
    await pressControl('Delete reply');
    await confirmDeletion();

    expect(deleteReply).toHaveBeenCalledWith({ shopId: 'shop-1', visitId: 'visit-1' });
  });

  it('shows the reason instead of a button for a hidden reply', async () => {
    await renderReview({ replyHiddenReason: 'Insults the guest' });

    expect(screen.getByText('Insults the guest')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /reply/i })).toBeNull();
  });
});
