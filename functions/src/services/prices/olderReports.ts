import { addDays, type PriceSample } from '@drehpunkt/domain';
import { getPriceReportCollection } from '../collections';
import type { TransactionScope } from '../transactionScope';
import { createPriceSample, getFirstRecentMonth, getMonthStartMs } from './recentReports';

function getNextMonth(month: string): string {
  return addDays(`${month}-01`, 31).slice(0, 7);
}

/** Reads the reports of those `months` that precede the recent reports, for a backdated or edited old visit. */
export async function readOlderReports(
  { db, transaction, now }: TransactionScope,
  shopId: string,
  months: string[],
): Promise<PriceSample[]> {
  const queries = months
    .filter((month) => month < getFirstRecentMonth(now))
    .map((month) =>
      getPriceReportCollection(db, shopId)
        .where('reportedAtMs', '>=', getMonthStartMs(month))
        .where('reportedAtMs', '<', getMonthStartMs(getNextMonth(month))),
    );
  const results = await Promise.all(queries.map((query) => transaction.get(query)));
  return results.flatMap(({ docs }) => docs.map((snapshot) => createPriceSample(snapshot.data())));
}
