export * from './openPredicate';
export * from './shopFilter';
