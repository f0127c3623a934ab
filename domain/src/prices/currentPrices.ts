import { addDays, computeMedianCents, getBerlinDate, getBerlinInstant, groupBy, LIMITS } from '../common';
import type { CurrentPrice, PriceReport } from '../shops';

/** The fields of a price report that prices are computed from. */
export type PriceSample = Omit<PriceReport, 'shopId' | 'reportedBy'>;

/** Returns the first `YYYY-MM-DD` on which a report of `reportDate` no longer counts. */
export function getPriceExpiryDate(reportDate: string): string {
  return addDays(reportDate, LIMITS.priceLifetimeDays);
}

/** Returns the earliest `reportedAtMs` that still counts at `now`. */
export function getPriceCutoffMs(now: Date): number {
  return getBerlinInstant(addDays(getBerlinDate(now), 1 - LIMITS.priceLifetimeDays), '00:00').getTime();
}

export function getReportDate(report: PriceSample): string {
  return getBerlinDate(new Date(report.reportedAtMs));
}

/** Oldest first. The id breaks ties, so that a price does not depend on the order of its reports. */
export function sortReports(reports: readonly PriceSample[]): PriceSample[] {
  return [...reports].sort(
    (first, second) => first.reportedAtMs - second.reportedAtMs || (first.id < second.id ? -1 : 1),
  );
}

function selectUnexpiredReports(reports: readonly PriceSample[], now: Date): PriceSample[] {
  const cutoffMs = getPriceCutoffMs(now);
  return reports.filter((report) => report.reportedAtMs >= cutoffMs && !report.isSuperseded);
}

export function selectDonerReports(reports: readonly PriceSample[]): PriceSample[] {
  return reports.filter((report) => report.category === 'doner');
}

/** Returns the newest owner report of each menu item, or all reports if none is the owner's; oldest first. */
function selectEffectiveReports(reports: readonly PriceSample[]): PriceSample[] {
  const sortedReports = sortReports(reports);
  const ownerReports = sortedReports.filter((report) => report.source === 'owner');
  if (ownerReports.length === 0) return sortedReports;

  const newestByMenuItemId = new Map(ownerReports.map((report) => [report.menuItemId, report]));
  return sortReports([...newestByMenuItemId.values()]);
}

/** The median of the effective reports. Expiry is not checked. */
export function computePrice(reports: readonly PriceSample[]): CurrentPrice | null {
  const effectiveReports = selectEffectiveReports(reports);
  const newestReport = effectiveReports.at(-1);
  const priceCents = computeMedianCents(effectiveReports.map((report) => report.priceCents));
  if (!newestReport || priceCents === null) return null;
  return {
    priceCents,
    source: newestReport.source,
    reportCount: effectiveReports.length,
    reportDate: getReportDate(newestReport),
  };
}

export function computeItemPrice(reports: readonly PriceSample[], menuItemId: string, now: Date): CurrentPrice | null {
  return computePrice(selectUnexpiredReports(reports, now).filter((report) => report.menuItemId === menuItemId));
}

/** The shop's döner price. */
export function computeShopPrice(reports: readonly PriceSample[], now: Date): CurrentPrice | null {
  return computePrice(selectDonerReports(selectUnexpiredReports(reports, now)));
}

/** The döner price uses a subset of the reports behind the item prices, so those decide alone. */
export function computePriceExpiryDate(reports: readonly PriceSample[], now: Date): string | null {
  const reportsByMenuItemId = groupBy(selectUnexpiredReports(reports, now), (report) => report.menuItemId);
  const [oldestReport] = sortReports([...reportsByMenuItemId.values()].flatMap(selectEffectiveReports));
  return oldestReport ? getPriceExpiryDate(getReportDate(oldestReport)) : null;
}
