import { MAX_STARS, type MenuItem, type PriceReport, type Visit } from '@drehpunkt/domain';
import { createDish } from '@drehpunkt/functions/src/services/visits/visitFields';
import type { Random } from '../shops/random';
import { COMMENTS_BY_STARS } from './comments';
import type { ScheduledVisit } from './visitSchedule';

const PROBABILITIES = { donerOnly: 0.4, price: 0.8, comment: 0.7 };
const STAR_SPREAD = 1.4;

interface ReviewedShop {
  menuItems: MenuItem[];
  priceReports: PriceReport[];
  meanStars: number;
}

/** Repeating the price of the nearest report keeps the shop's price history intact. */
function findNearestPriceCents(reports: PriceReport[], menuItemId: string, timeMs: number): number | null {
  const [nearestReport] = reports
    .filter((report) => report.menuItemId === menuItemId)
    .sort((first, second) => Math.abs(first.reportedAtMs - timeMs) - Math.abs(second.reportedAtMs - timeMs));
  return nearestReport?.priceCents ?? null;
}

/** Returns a visit without photos. `index` is its position among the visits of its shop. */
export function generateVisit(
  random: Random,
  { userId, shop, visitedAtMs }: ScheduledVisit,
  { menuItems, priceReports, meanStars }: ReviewedShop,
  index: number,
): Visit {
  const isDonerOnly = random.nextBoolean(PROBABILITIES.donerOnly);
  const menuItem = random.pickItem(menuItems.filter(({ category }) => !isDonerOnly || category === 'doner'));
  const starOffset = (random.nextFraction() - random.nextFraction()) * STAR_SPREAD;
  const stars = Math.min(MAX_STARS, Math.round(meanStars + starOffset));
  const comments = COMMENTS_BY_STARS[stars] ?? [];
  const priceCents = findNearestPriceCents(priceReports, menuItem.id, visitedAtMs);
  return {
    id: `${shop.id}-visit-${index}`,
    userId,
    shopId: shop.id,
    shopName: shop.name,
    municipalityKey: shop.municipalityKey,
    city: shop.city,
    state: shop.state,
    menuItemId: menuItem.id,
    dish: createDish(menuItem),
    stars,
    priceCents: random.nextBoolean(PROBABILITIES.price) ? priceCents : null,
    // Chosen by position, so that adjacent reviews of a shop never repeat a text.
    comment: random.nextBoolean(PROBABILITIES.comment)
      ? (comments[(shop.name.length + index) % comments.length] ?? '')
      : '',
    photos: [],
    visitedAtMs,
    createdAtMs: visitedAtMs,
    hidden: false,
    hiddenReason: null,
    hasReply: false,
  };
}
