export * from './contract';
export * from './correction';
export * from './issueReport';
export * from './reportTarget';
export * from './schemas';
export * from './submission';
