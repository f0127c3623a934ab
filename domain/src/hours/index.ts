export * from './openingHours';
export * from './openStatus';
