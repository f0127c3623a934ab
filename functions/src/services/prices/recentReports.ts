// A shop's recent price reports are cached in one document, so a price update costs one read however many there are.
import {
  getBerlinInstant,
  getBerlinMonth,
  getPriceCutoffMs,
  type PriceReport,
  type PriceSample,
} from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';
import { getPriceReportCollection } from '../collections';
import type { TransactionScope } from '../transactionScope';

/** About 5,000 reports, below the document limit of 1 MiB. A shop with more is not cached. */
const MAX_CACHE_BYTES = 900_000;

/** The document `recentPriceReports/{shopId}`. It names no authors and can be deleted at any time. */
interface RecentReportCache {
  reportsJson: string;
}

function getCacheCollection(db: Firestore): Collection<RecentReportCache> {
  return getCollection(db, 'recentPriceReports');
}

export function createPriceSample(report: PriceReport): PriceSample {
  const { id, menuItemId, category, priceCents, source, reportedAtMs, isSuperseded } = report;
  return { id, menuItemId, category, priceCents, source, reportedAtMs, isSuperseded };
}

export function getMonthStartMs(month: string): number {
  return getBerlinInstant(`${month}-01`, '00:00').getTime();
}

/** Recent reports span whole months, from the one that holds the oldest unexpired report. Returns `YYYY-MM`. */
export function getFirstRecentMonth(now: Date): string {
  return getBerlinMonth(new Date(getPriceCutoffMs(now)));
}

export async function readRecentReports(
  { db, transaction, now }: TransactionScope,
  shopId: string,
): Promise<PriceSample[]> {
  const cache = (await transaction.get(getCacheCollection(db).doc(shopId))).data();
  if (cache) return selectRecentReports(JSON.parse(cache.reportsJson), now);

  const startMs = getMonthStartMs(getFirstRecentMonth(now));
  const { docs } = await transaction.get(getPriceReportCollection(db, shopId).where('reportedAtMs', '>=', startMs));
  return docs.map((snapshot) => createPriceSample(snapshot.data()));
}

export function writeRecentReports(
  { db, transaction, now }: TransactionScope,
  shopId: string,
  reports: PriceSample[],
): void {
  const reference = getCacheCollection(db).doc(shopId);
  const reportsJson = JSON.stringify(selectRecentReports(reports, now));
  if (Buffer.byteLength(reportsJson) > MAX_CACHE_BYTES) transaction.delete(reference);
  else transaction.set(reference, { reportsJson });
}

function selectRecentReports(reports: PriceSample[], now: Date): PriceSample[] {
  const startMs = getMonthStartMs(getFirstRecentMonth(now));
  return reports.filter((report) => report.reportedAtMs >= startMs);
}
