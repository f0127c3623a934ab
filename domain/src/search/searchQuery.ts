import { normalizeSearchText } from './normalizeSearchText';
import type { SearchBlock } from './searchBlocks';
import type { SearchEntry } from './searchEntries';

/** A number that follows a word and is too short for a postcode, with its letter or range: `5`, `12a`, `31 33`. */
const HOUSE_NUMBER_PATTERN = /([a-z]) ?(\d{1,3})(?: ?[a-h]| \d{1,3})?(?= |$)/;
/** Shorter text occurs inside too many unrelated words. */
const MIN_INFIX_LENGTH = 4;

/** A lower level is a better match. */
const MATCH_LEVELS = { exact: 0, name: 1, context: 2, infix: 3 } as const;

type TextPredicate = (text: string) => boolean;

export interface SearchQuery {
  spacedText: string;
  compactText: string;
  isSingleWord: boolean;
  /** A short query matches only at the start of a word. */
  isShort: boolean;
  houseNumberPattern: RegExp | null;
  /** Tests for every word but the house number, anywhere in the text. */
  includesWords: TextPredicate;
  /** Like `includesWords`, but only at the start of a word. */
  includesWordPrefixes: TextPredicate;
}

/** Tests the longest part outside the loop, because that alone rejects most entries. */
function createIncludesAllPredicate(parts: string[]): TextPredicate {
  const [longestPart = '', ...otherParts] = [...new Set(parts)].sort((first, second) => second.length - first.length);
  if (otherParts.length === 0) return (text) => text.includes(longestPart);
  return (text) => text.includes(longestPart) && otherParts.every((part) => text.includes(part));
}

/** Returns `null` for text without a letter or digit. */
export function parseSearchQuery(text: string): SearchQuery | null {
  const normalizedText = normalizeSearchText(text);
  if (normalizedText === '') return null;

  const houseNumber = HOUSE_NUMBER_PATTERN.exec(normalizedText)?.[2];
  const words = normalizedText.replace(HOUSE_NUMBER_PATTERN, '$1').split(' ');
  return {
    spacedText: ` ${normalizedText} `,
    compactText: normalizedText.replaceAll(' ', ''),
    isSingleWord: words.length === 1 && !houseNumber,
    isShort: normalizedText.length < MIN_INFIX_LENGTH,
    houseNumberPattern: houseNumber ? new RegExp(`[a-z ]${houseNumber}[a-z]? `) : null,
    includesWords: createIncludesAllPredicate(words),
    includesWordPrefixes: createIncludesAllPredicate(words.map((word) => ` ${word}`)),
  };
}

/** Returns one of `MATCH_LEVELS`, or `null` unless `entry` contains every word of `query`. */
export function getMatchLevel(entry: SearchEntry, query: SearchQuery): number | null {
  const isCandidate = query.isShort
    ? query.includesWordPrefixes(entry.spacedText)
    : query.includesWords(entry.compactText);
  if (!isCandidate) return null;

  if (entry.compactName.startsWith(query.compactText)) {
    // People leave out the suffix of a town's name: `Halle` means `Halle (Saale)` as much as the village `Halle`.
    const isShortTownName = entry.result.kind === 'town' && entry.spacedName.startsWith(query.spacedText);
    return isShortTownName || entry.compactName === query.compactText ? MATCH_LEVELS.exact : MATCH_LEVELS.name;
  }

  if (query.houseNumberPattern) {
    // A street matches with any house number, since only the numbers of its shops are known.
    if (entry.result.kind === 'street') return MATCH_LEVELS.context;
    return query.houseNumberPattern.test(entry.spacedText) ? MATCH_LEVELS.exact : null;
  }

  if (!query.includesWordPrefixes(entry.spacedText)) return MATCH_LEVELS.infix;
  // The whole name with some context, such as `Münster Bayern`.
  if (!query.isSingleWord && query.spacedText.includes(entry.spacedName)) return MATCH_LEVELS.exact;
  return query.includesWordPrefixes(entry.spacedName) ? MATCH_LEVELS.name : MATCH_LEVELS.context;
}

/** Returns a lower bound of `getMatchLevel` for the entries of `block`, or `null` if none of them can match. */
export function getMinMatchLevel(block: SearchBlock, query: SearchQuery): number | null {
  if (!query.includesWords(block.compactTexts)) return null;
  if (query.isShort && !query.includesWordPrefixes(block.spacedTexts)) return null;
  if (!query.isSingleWord) return MATCH_LEVELS.exact;
  if (block.kind === 'town' && block.spacedNames.includes(query.spacedText)) return MATCH_LEVELS.exact;
  if (block.compactNames.includes(`\n${query.compactText}\n`)) return MATCH_LEVELS.exact;

  const hasNameMatch =
    query.includesWordPrefixes(block.spacedNames) || block.compactNames.includes(`\n${query.compactText}`);
  return hasNameMatch ? MATCH_LEVELS.name : MATCH_LEVELS.context;
}
