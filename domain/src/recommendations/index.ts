export * from './filterRelaxations';
export * from './listOrigin';
export * from './localPrices';
export * from './nearbyShops';
export * from './priceHistogram';
export * from './recommendShops';
export * from './shopOrder';
