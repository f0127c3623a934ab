export * from './contract';
export * from './profile';
