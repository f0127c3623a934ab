export * from './contract';
export * from './identity';
export * from './schemas';
export * from './user';
