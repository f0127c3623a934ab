export * from './contract';
export * from './schemas';
export * from './visit';
export * from './visitPriceReport';
