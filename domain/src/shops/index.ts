export * from './attributes';
export * from './menuItem';
export * from './posts';
export * from './shop';
export * from './shopSummary';
