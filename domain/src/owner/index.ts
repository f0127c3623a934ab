export * from './claim';
export * from './contract';
export * from './hoursSchema';
export * from './schemas';
export * from './shopFacts';
export * from './verifiedPrices';
