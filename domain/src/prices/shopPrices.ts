import { getBerlinDate } from '../common';
import type { CurrentPrice, ShopPrices } from '../shops';
import {
  computeItemPrice,
  computePriceExpiryDate,
  computeShopPrice,
  getReportDate,
  selectDonerReports,
  sortReports,
  type PriceSample,
} from './currentPrices';
import { computeMonthlyPrices, listRetainedMonths } from './monthlyPrices';
import { isPriceAlertDue } from './priceChecks';

type CurrentShopPrices = Omit<ShopPrices, 'monthlyPrices'>;
type PriceChange = ShopPrices['priceChange'];

interface DerivedPrices {
  shopPrices: ShopPrices;
  /** By menu item id, for every item that has a report. */
  itemPrices: Record<string, CurrentPrice | null>;
}

function updatePriceChange(previous: CurrentShopPrices, price: CurrentPrice | null, now: Date): PriceChange {
  if (!price || !previous.price) return null;
  const deltaCents = price.priceCents - previous.price.priceCents;
  return deltaCents === 0 ? previous.priceChange : { deltaCents, date: getBerlinDate(now) };
}

/** A price alert is due exactly when the returned `announcedPriceCents` differs from that of `previous`. */
export function updateCurrentPrices(
  previous: CurrentShopPrices,
  reports: readonly PriceSample[],
  now: Date,
): CurrentShopPrices {
  const price = computeShopPrice(reports, now);
  const isAlertDue = price !== null && isPriceAlertDue(price.priceCents, previous.announcedPriceCents);
  return {
    price,
    priceChange: updatePriceChange(previous, price, now),
    announcedPriceCents: isAlertDue ? price.priceCents : previous.announcedPriceCents,
    priceExpiryDate: computePriceExpiryDate(reports, now),
  };
}

/** Finds the newest report before which the döner price differed from `priceCents`. */
function findLastPriceChange(reports: readonly PriceSample[], priceCents: number): PriceChange {
  const earlierReports = sortReports(selectDonerReports(reports));
  for (let report = earlierReports.pop(); report; report = earlierReports.pop()) {
    const earlierPrice = computeShopPrice(earlierReports, new Date(report.reportedAtMs));
    if (!earlierPrice) return null;
    const deltaCents = priceCents - earlierPrice.priceCents;
    if (deltaCents !== 0) return { deltaCents, date: getReportDate(report) };
  }
  return null;
}

/** Derives all prices of a shop from its whole report history. The current price counts as announced. */
export function derivePrices(reports: readonly PriceSample[], now: Date): DerivedPrices {
  const price = computeShopPrice(reports, now);
  const menuItemIds = [...new Set(reports.map((report) => report.menuItemId))];
  return {
    shopPrices: {
      price,
      priceChange: price && findLastPriceChange(reports, price.priceCents),
      announcedPriceCents: price?.priceCents ?? null,
      monthlyPrices: computeMonthlyPrices(reports, listRetainedMonths(now)),
      priceExpiryDate: computePriceExpiryDate(reports, now),
    },
    itemPrices: Object.fromEntries(menuItemIds.map((id) => [id, computeItemPrice(reports, id, now)])),
  };
}
