import { createReview } from '@drehpunkt/domain';
import { createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { pressButtons } from '../../support/userActions';
import { createProfileDocument, currentUser } from '../friends/friendFixtures';
import { renderShopDetail } from './renderShopDetail';

const VISIT = createVisitFixture({ userId: 'bob' });

it('lists a friend with two visits once', async () => {
  const documents = {
    ...createProfileDocument('Bob'),
    'visits/visit-1': VISIT,
    'visits/visit-2': { ...VISIT, id: 'visit-2' },
  };
  const { user } = await renderShopDetail({ currentUser, documents });

  await pressButtons(user, '1 friend has been here');

  expect(await screen.findByRole('button', { name: 'Bob' })).toBeVisible();
});

it('says nothing about friends when none has been there', async () => {
  await renderShopDetail({ currentUser });

  expect(screen.queryByText(/been here/)).toBeNull();
});

it("reloads the reviews after a review's author is blocked", async () => {
  const reviewsById = new Map([[VISIT.id, createReview({ visit: VISIT, displayName: 'Bob', callerId: 'alice' })]]);
  const callables = {
    listReviews: () => ({ reviews: [...reviewsById.values()], nextCursor: null }),
    blockReviewAuthor: ({ reviewId }) => reviewsById.delete(reviewId),
  };
  const { user } = await renderShopDetail({ currentUser, callables });

  await user.press(screen.getByRole('tab', { name: 'Reviews' }));
  await pressButtons(user, 'More actions', 'Block person', 'Block');

  expect(await screen.findByRole('heading', { name: 'No reviews yet' })).toBeVisible();
});
