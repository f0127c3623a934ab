import { selectListOrigin, type SearchResult } from '@drehpunkt/domain';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useServices } from '../../services/appServices';
import { useLocationStore } from '../locationStore';
import { useMapStore } from '../mapStore';

const DEBOUNCE_DELAY_MS = 150;

/** Also runs for blank text, which prepares the index before the first keystroke. */
function useDebouncedSearch(
  queryKey: QueryKey,
  text: string,
  findResults: (text: string) => Promise<SearchResult[]>,
): UseQueryResult<SearchResult[]> {
  const [debouncedText] = useDebounce(text, DEBOUNCE_DELAY_MS, { leading: true });
  return useQuery({
    queryKey: [...queryKey, debouncedText],
    queryFn: () => findResults(debouncedText),
    // Previous results stay on screen, but a previous lack of results says nothing about the new text.
    placeholderData: (previousResults) => (previousResults?.length ? previousResults : undefined),
    gcTime: 0,
  });
}

/** A new `loadedShopCount` repeats the search, so that results appear as their tiles arrive. */
export function useGeoSearch(text: string, loadedShopCount: number): UseQueryResult<SearchResult[]> {
  const { geoSearch } = useServices();
  return useDebouncedSearch(['geoSearch', loadedShopCount], text, (debouncedText) => {
    const origin = selectListOrigin(useMapStore.getState().visibleBounds, useLocationStore.getState().position);
    return geoSearch.searchAll(debouncedText, origin);
  });
}

export function useTownSearch(text: string): UseQueryResult<SearchResult[]> {
  const { geoSearch } = useServices();
  return useDebouncedSearch(['townSearch'], text, (debouncedText) => geoSearch.searchTowns(debouncedText));
}
