export * from './compression';
export * from './contract';
export * from './photo';
export * from './schemas';
