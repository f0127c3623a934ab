export * from './catalogShop';
export * from './tileFormat';
export * from './tileLayout';
