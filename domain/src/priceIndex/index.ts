export * from './computePriceIndex';
export * from './priceArea';
export * from './priceTrend';
