export * from './definitions';
export * from './progress';
