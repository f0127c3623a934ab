import type { PriceReport } from '../shops';
import type { Visit } from './visit';

/** The report shares the visit's id. A visit without a price has none. */
export function createVisitPriceReport(visit: Visit): PriceReport | null {
  if (visit.priceCents === null) return null;
  return {
    id: visit.id,
    shopId: visit.shopId,
    menuItemId: visit.menuItemId,
    category: visit.dish.category,
    priceCents: visit.priceCents,
    source: 'community',
    reportedBy: visit.userId,
    reportedAtMs: visit.visitedAtMs,
  };
}
