import { getBerlinMonth, groupBy, listRecentMonths } from '../common';
import type { ShopPrices } from '../shops';
import { computePrice, selectDonerReports, type PriceSample } from './currentPrices';

/** From the same month of the previous year to the current one. */
const RETAINED_MONTH_COUNT = 13;

type MonthlyPrices = ShopPrices['monthlyPrices'];

/** Returns the `YYYY-MM` values for which a shop stores a monthly price. */
export function listRetainedMonths(now: Date): string[] {
  return listRecentMonths(now, RETAINED_MONTH_COUNT);
}

function getReportMonth(report: PriceSample): string {
  return getBerlinMonth(new Date(report.reportedAtMs));
}

/** Returns the months whose price depends on any of `reports`. */
export function listAffectedMonths(reports: readonly PriceSample[], now: Date): string[] {
  const reportMonths = selectDonerReports(reports).map(getReportMonth);
  return listRetainedMonths(now).filter((month) => reportMonths.includes(month));
}

/** Applies the rule of the döner price to the reports of each of `months`. */
export function computeMonthlyPrices(reports: readonly PriceSample[], months: readonly string[]): MonthlyPrices {
  const reportsByMonth = groupBy(selectDonerReports(reports), getReportMonth);
  const monthlyPrices: MonthlyPrices = {};
  for (const month of months) {
    const price = computePrice(reportsByMonth.get(month) ?? []);
    if (price) monthlyPrices[month] = { priceCents: price.priceCents, reportCount: price.reportCount };
  }
  return monthlyPrices;
}

/** Recomputes `changedMonths`, whose döner reports must all be in `reports`, and drops months past retention. */
export function updateMonthlyPrices(
  monthlyPrices: MonthlyPrices,
  reports: readonly PriceSample[],
  changedMonths: readonly string[],
  now: Date,
): MonthlyPrices {
  const retainedMonths = listRetainedMonths(now);
  const entries = [
    ...Object.entries(monthlyPrices).filter(([month]) => !changedMonths.includes(month)),
    ...Object.entries(computeMonthlyPrices(reports, changedMonths)),
  ];
  return Object.fromEntries(entries.filter(([month]) => retainedMonths.includes(month)));
}
