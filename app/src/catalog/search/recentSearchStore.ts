import type { SearchResult } from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_RECENT_RESULTS = 5;

interface RecentSearches {
  /** Newest first. */
  results: SearchResult[];
}

export const useRecentSearchStore = create<RecentSearches>()(
  persist((): RecentSearches => ({ results: [] }), {
    name: 'recentSearches',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addRecentSearch(result: SearchResult): void {
  // `location` may be a whole shop, whose other fields are not stored.
  const { lat, lng, municipalityKey, city, state } = result.location;
  const storedResult = { ...result, location: { lat, lng, municipalityKey, city, state } };

  useRecentSearchStore.setState(({ results }) => {
    const otherResults = results.filter(({ kind, id }) => kind !== result.kind || id !== result.id);
    return { results: [storedResult, ...otherResults].slice(0, MAX_RECENT_RESULTS) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ results: [] });
}
