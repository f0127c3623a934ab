export * from './blockedUser';
export * from './contract';
export * from './feed';
export * from './friendship';
export * from './ranking';
export * from './schemas';
