import { computeDistanceMeters, type Bounds, type Coordinates } from '../common';
import type { SearchBlock } from './searchBlocks';
import { SEARCH_RESULT_KINDS, type SearchResult, type SearchResultKind } from './searchEntries';
import { getMatchLevel, getMinMatchLevel, parseSearchQuery, type SearchQuery } from './searchQuery';
import { findMisspelledCities, listCorrections } from './typoCorrection';

/** Each kind has its own limit, so that villages never crowd out the shops. */
const RESULT_LIMITS: Record<SearchResultKind, number> = { town: 10, district: 4, postcode: 4, street: 4, shop: 20 };

interface Rank {
  level: number;
  /** Orders the matches of one kind and level, lowest first. */
  sortKey: number;
}

interface Match extends Rank {
  result: SearchResult;
}

function compareRanks(first: Rank, second: Rank): number {
  return first.level - second.level || first.sortKey - second.sortKey;
}

/** Keeps `matches` sorted, at most `limit` long, and free of duplicate results. */
function insertMatch(matches: Match[], match: Match, limit: number): void {
  const duplicate = matches.find(({ result }) => result.id === match.result.id);
  if (duplicate && compareRanks(duplicate, match) <= 0) return;
  if (duplicate) matches.splice(matches.indexOf(duplicate), 1);

  const index = matches.findIndex((other) => compareRanks(match, other) < 0);
  matches.splice(index === -1 ? matches.length : index, 0, match);
  matches.splice(limit);
}

function computeDistanceToBounds(origin: Coordinates, { south, west, north, east }: Bounds): number {
  const lat = Math.min(Math.max(origin.lat, south), north);
  const lng = Math.min(Math.max(origin.lng, west), east);
  return computeDistanceMeters(origin, { lat, lng });
}

/** Matches of one level are ordered by their distance from `origin`, or by population without one. */
function findBestMatches(blocks: SearchBlock[], query: SearchQuery, limit: number, origin?: Coordinates): Match[] {
  const matches: Match[] = [];
  function isWithinLimit(level: number, sortKey: number): boolean {
    const lastMatch = matches[limit - 1];
    return !lastMatch || level < lastMatch.level || (level === lastMatch.level && sortKey < lastMatch.sortKey);
  }

  // The nearest or most populous blocks fill `matches` first, after which most of the others can be skipped.
  const sortedBlocks = blocks
    .map((block) => ({
      block,
      minSortKey: origin ? computeDistanceToBounds(origin, block.bounds) : -block.maxPopulation,
    }))
    .sort((first, second) => first.minSortKey - second.minSortKey);

  for (const { block, minSortKey } of sortedBlocks) {
    const minLevel = getMinMatchLevel(block, query);
    if (minLevel === null || !isWithinLimit(minLevel, minSortKey)) continue;

    for (const entry of block.entries) {
      const level = getMatchLevel(entry, query);
      if (level === null || !isWithinLimit(level, minSortKey)) continue;

      const sortKey = origin ? computeDistanceMeters(origin, entry.result.location) : -entry.population;
      if (isWithinLimit(level, sortKey)) insertMatch(matches, { result: entry.result, level, sortKey }, limit);
    }
  }
  return matches;
}

function findLiteralResults(blocks: readonly SearchBlock[], text: string, origin?: Coordinates): SearchResult[] {
  const query = parseSearchQuery(text);
  if (!query) return [];

  const matches = SEARCH_RESULT_KINDS.flatMap((kind) => {
    const blocksOfKind = blocks.filter((block) => block.kind === kind);
    return findBestMatches(blocksOfKind, query, RESULT_LIMITS[kind], kind === 'town' ? undefined : origin);
  });
  return matches.sort((first, second) => first.level - second.level).map(({ result }) => result);
}

/**
 * Exact matches come first, then larger towns, then whatever is nearer to `origin`.
 * If nothing matches `text`, returns the results of the most likely correction of one typo that has any.
 */
export function findSearchResults(blocks: readonly SearchBlock[], text: string, origin?: Coordinates): SearchResult[] {
  const results = findLiteralResults(blocks, text, origin);
  if (results.length > 0) return [...new Set([...findMisspelledCities(blocks, text), ...results])];

  for (const correction of listCorrections(blocks, text)) {
    const correctedResults = findLiteralResults(correction.blocks, correction.text, origin);
    if (correctedResults.length > 0) return correctedResults;
  }
  return [];
}
