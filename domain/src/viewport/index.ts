export * from './bounds';
export * from './shopGrid';
