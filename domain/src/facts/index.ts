export * from './contract';
export * from './factVotes';
export * from './schemas';
