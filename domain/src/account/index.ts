export * from './confirmationSchema';
export * from './contract';
