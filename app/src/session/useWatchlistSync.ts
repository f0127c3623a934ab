export function useWatchlistSync(): void {}
