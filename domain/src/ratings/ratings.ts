import type { ShopRating } from '../shops';

export const MAX_STARS = 5;

/** Sums are kept to six decimals, so that adding and removing a rater leaves no floating-point residue. */
const ROUNDING_FACTOR = 1e6;
const PRIOR_STARS = 3.5;
const PRIOR_RATING_COUNT = 5;

/** The document `shops/{shopId}/raters/{userId}`. The owner has one too, which the shop's rating leaves out. */
export interface Rater {
  userId: string;
  /** Counts of the user's visible visits with 1 to 5 stars. */
  starCounts: number[];
}

function roundRating(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

export function createEmptyRater(userId: string): Rater {
  return { userId, starCounts: Array.from({ length: MAX_STARS }, () => 0) };
}

export function countRatings(rater: Rater): number {
  return rater.starCounts.reduce((sum, count) => sum + count, 0);
}

/** Adds (`sign` 1) or removes (`sign` -1) one visit's stars. */
export function applyStarsToRater(rater: Rater, stars: number, sign: 1 | -1): Rater {
  return { ...rater, starCounts: rater.starCounts.map((count, index) => (index + 1 === stars ? count + sign : count)) };
}

/** Adds (`sign` 1) or removes (`sign` -1) all ratings of one person, who weighs once in the average. */
export function applyRaterToRating(rating: ShopRating, rater: Rater, sign: 1 | -1): ShopRating {
  const visitCount = countRatings(rater);
  const starSum = rater.starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  const meanStars = visitCount === 0 ? 0 : roundRating(starSum / visitCount);
  const raterCount = rating.raterCount + (visitCount === 0 ? 0 : sign);
  const raterMeanSum = roundRating(rating.raterMeanSum + sign * meanStars);
  return {
    ratingAvg: raterCount === 0 ? 0 : roundRating(raterMeanSum / raterCount),
    ratingCount: rating.ratingCount + sign * visitCount,
    ratingDistribution: rating.ratingDistribution.map((count, index) => count + sign * (rater.starCounts[index] ?? 0)),
    raterCount,
    raterMeanSum,
  };
}

/** The sort key for "best rated": few ratings stay near the prior. A shop without ratings gets 0 and sorts last. */
export function computeBayesianRating({
  ratingAvg,
  ratingCount,
}: Pick<ShopRating, 'ratingAvg' | 'ratingCount'>): number {
  if (ratingCount === 0) return 0;
  return (ratingAvg * ratingCount + PRIOR_STARS * PRIOR_RATING_COUNT) / (ratingCount + PRIOR_RATING_COUNT);
}
