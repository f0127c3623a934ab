import { computeDistanceMeters, type Coordinates } from '../common';
import type { SearchEntry, SearchResult, SearchResultKind } from './searchEntries';
import { getMatchLevel, parseSearchQuery } from './searchQuery';

/** Each kind has its own limit, so that villages never crowd out the shops. */
const RESULT_LIMITS: Record<SearchResultKind, number> = { town: 10, district: 4, postcode: 4, street: 4, shop: 20 };

interface Match {
  result: SearchResult;
  level: number;
  /** Orders the matches of one kind and level, lowest first. */
  sortKey: number;
}

function compareMatches(first: Match, second: Match): number {
  return first.level - second.level || first.sortKey - second.sortKey;
}

/** Returns the best `limit` matches in order, each result once. */
function mergeMatch(matches: Match[], match: Match, limit: number): Match[] {
  const duplicate = matches.find(({ result }) => result.id === match.result.id);
  if (duplicate && compareMatches(duplicate, match) <= 0) return matches;
  return [...matches.filter((other) => other !== duplicate), match].sort(compareMatches).slice(0, limit);
}

/** Exact matches come first, then larger towns, then whatever is nearer to `origin`. */
export function findSearchResults(entries: readonly SearchEntry[], text: string, origin?: Coordinates): SearchResult[] {
  const query = parseSearchQuery(text);
  if (!query) return [];

  const matchesByKind: Record<SearchResultKind, Match[]> = {
    town: [],
    district: [],
    postcode: [],
    street: [],
    shop: [],
  };
  for (const entry of entries) {
    const level = getMatchLevel(entry, query);
    if (level === null) continue;

    const { result } = entry;
    const matches = matchesByKind[result.kind];
    const limit = RESULT_LIMITS[result.kind];
    const worstMatch = matches[limit - 1];
    if (worstMatch && level > worstMatch.level) continue;

    const sortKey =
      origin && result.kind !== 'town' ? computeDistanceMeters(origin, result.location) : -entry.population;
    if (worstMatch && level === worstMatch.level && sortKey >= worstMatch.sortKey) continue;
    matchesByKind[result.kind] = mergeMatch(matches, { result, level, sortKey }, limit);
  }

  return Object.values(matchesByKind)
    .flat()
    .sort((first, second) => first.level - second.level)
    .map(({ result }) => result);
}
