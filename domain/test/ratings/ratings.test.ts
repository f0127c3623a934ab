import { applyRaterToRating, applyStarsToRater, computeBayesianRating, createEmptyRater } from '../../src';
import { createShopFixture } from '../fixtures';

function createRater(...starValues: number[]) {
  return starValues.reduce((rater, stars) => applyStarsToRater(rater, stars, 1), createEmptyRater('alice'));
}

function applyRaters(rating, raters, sign: 1 | -1) {
  return raters.reduce((sum, rater) => applyRaterToRating(sum, rater, sign), rating);
}

it('weighs each person once and counts each visit', () => {
  const rating = applyRaters(createShopFixture(), [createRater(5, 5, 5), createRater(2)], 1);

  expect(rating).toMatchObject({ ratingAvg: 3.5, ratingCount: 4, ratingDistribution: [0, 1, 0, 0, 3] });
});

it('ignores a person without visits', () => {
  expect(applyRaters(createShopFixture(), [createRater(4), createRater()], 1)).toMatchObject({ ratingAvg: 4 });
});

it('returns to exactly zero when all raters are removed', () => {
  const raters = [createRater(5, 4, 4), createRater(1, 2, 2, 3, 5, 5, 5), createRater(3, 4, 4)];

  const rating = applyRaters(applyRaters(createShopFixture(), raters, 1), raters, -1);

  expect(rating).toMatchObject({ ratingAvg: 0, ratingCount: 0, raterCount: 0, raterMeanSum: 0 });
});

it.each([
  [
    { ratingAvg: 4.8, ratingCount: 200 },
    { ratingAvg: 5, ratingCount: 1 },
  ],
  [
    { ratingAvg: 1, ratingCount: 50 },
    { ratingAvg: 0, ratingCount: 0 },
  ],
])('sorts %j before %j', (first, second) => {
  expect(computeBayesianRating(first)).toBeGreaterThan(computeBayesianRating(second));
});
