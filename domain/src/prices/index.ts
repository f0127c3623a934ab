export {
  computeItemPrice,
  computeShopPrice,
  getPriceCutoffMs,
  getPriceExpiryDate,
  type PriceSample,
} from './currentPrices';
export { listAffectedMonths, updateMonthlyPrices } from './monthlyPrices';
export * from './priceChecks';
export * from './shopPrices';
