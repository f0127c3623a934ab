import type { Coordinates, SearchResult } from '@drehpunkt/domain';

/** The app's geocoder. Results are ordered best first; blank text has none, but lets an implementation prepare. */
export interface GeoSearch {
  /** Finds towns, districts, postcodes, streets and shops, preferring those near `origin`. */
  searchAll(text: string, origin: Coordinates): Promise<SearchResult[]>;
  searchTowns(text: string): Promise<SearchResult[]>;
}
