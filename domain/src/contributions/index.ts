export * from './contract';
export * from './reportTarget';
