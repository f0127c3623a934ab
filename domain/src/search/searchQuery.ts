import { normalizeSearchText } from './normalizeSearchText';
import type { SearchEntry } from './searchEntries';

/** A number that follows a word and is too short for a postcode, with its letter or range: `5`, `12a`, `31 33`. */
const HOUSE_NUMBER_PATTERN = /([a-z]) ?(\d{1,3})(?: ?[a-h]| \d{1,3})?(?= |$)/;
/** Shorter text occurs inside too many unrelated words. */
const MIN_INFIX_LENGTH = 4;

/** A lower level is a better match. */
const MATCH_LEVELS = { exact: 0, name: 1, context: 2, infix: 3 } as const;

export interface SearchQuery {
  compactText: string;
  /** Without the house number, longest first, so that most entries are rejected by the first word. */
  words: string[];
  /** `words`, each after a space. */
  wordPrefixes: string[];
  houseNumberPattern: RegExp | null;
}

/** Returns `null` for text without a letter or digit. */
export function parseSearchQuery(text: string): SearchQuery | null {
  const normalizedText = normalizeSearchText(text);
  if (normalizedText === '') return null;

  const houseNumber = HOUSE_NUMBER_PATTERN.exec(normalizedText)?.[2];
  const words = normalizedText
    .replace(HOUSE_NUMBER_PATTERN, '$1')
    .split(' ')
    .sort((first, second) => second.length - first.length);
  return {
    compactText: normalizedText.replaceAll(' ', ''),
    words,
    wordPrefixes: words.map((word) => ` ${word}`),
    houseNumberPattern: houseNumber ? new RegExp(` ${houseNumber}[a-z]? `) : null,
  };
}

function includesAll(text: string, parts: string[]): boolean {
  for (const part of parts) {
    if (!text.includes(part)) return false;
  }
  return true;
}

/** Returns one of `MATCH_LEVELS`, or `null` unless `entry` contains every word of `query`. */
export function getMatchLevel(entry: SearchEntry, query: SearchQuery): number | null {
  if (!includesAll(entry.compactText, query.words)) return null;
  if (entry.compactName === query.compactText) return MATCH_LEVELS.exact;
  if (entry.compactName.startsWith(query.compactText)) return MATCH_LEVELS.name;

  // A street matches with any house number, since only the numbers of its shops are known.
  if (query.houseNumberPattern && entry.result.kind !== 'street') {
    return query.houseNumberPattern.test(entry.spacedText) ? MATCH_LEVELS.exact : null;
  }

  if (includesAll(entry.spacedText, query.wordPrefixes)) {
    return includesAll(entry.spacedName, query.wordPrefixes) ? MATCH_LEVELS.name : MATCH_LEVELS.context;
  }
  return query.compactText.length >= MIN_INFIX_LENGTH ? MATCH_LEVELS.infix : null;
}
