export * from './findSearchResults';
export * from './normalizeSearchText';
export * from './searchBlocks';
export * from './searchEntries';
