export * from './contract';
export * from './review';
export * from './schemas';
