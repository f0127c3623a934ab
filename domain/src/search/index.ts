export * from './findSearchResults';
export * from './normalizeSearchText';
export * from './searchEntries';
