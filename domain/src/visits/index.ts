export * from './contract';
export * from './visit';
