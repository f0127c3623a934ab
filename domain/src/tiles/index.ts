export * from './catalogShop';
export * from './tileFormat';
export * from './tileIds';
export * from './tileLayout';
