import { normalizeSearchText } from './normalizeSearchText';
import type { SearchBlock } from './searchBlocks';
import type { SearchResult } from './searchEntries';

/** A shorter word is one typo away from too many others, and a similar number is a different address. */
const CORRECTABLE_WORD_PATTERN = /^[^\d ]{5,30}$/;
/** From this length on, a word with a typo may also be unfinished. */
const MIN_PREFIX_LENGTH = 7;
/** The weight of a block without towns, equal to that of a block of villages with this population. */
const MIN_BLOCK_WEIGHT = 1000;
const MAX_CORRECTION_COUNT = 3;
const MIN_CITY_POPULATION = 100_000;

interface Correction {
  text: string;
  /** The blocks that contain the corrected word, so that its search need not scan the others. */
  blocks: SearchBlock[];
}

/** Returns the source of a pattern that matches `word` with at most one wrong, extra, missing or swapped letter. */
function createTypoPattern(word: string): string {
  if (word.length === 1) return `\\S?${word}?`;
  const [first, second] = word;
  const rest = word.slice(1);
  return `(?:${first}${createTypoPattern(rest)}|\\S?${rest}|\\S${word}|${second}${first}${word.slice(2)})`;
}

/** Complete words come before completions of `word`, and then those of larger towns or of more blocks. */
function listSimilarWords(blocks: readonly SearchBlock[], word: string): string[] {
  const typoPattern = createTypoPattern(word);
  const candidatePattern = new RegExp(` ${typoPattern}${word.length < MIN_PREFIX_LENGTH ? '(?= )' : '\\S*'}`, 'g');
  const completeWordPattern = new RegExp(`^ ${typoPattern}$`);

  const weights = new Map<string, number>();
  for (const { vocabulary, maxPopulation } of blocks) {
    for (const candidate of vocabulary.match(candidatePattern) ?? []) {
      weights.set(candidate, (weights.get(candidate) ?? 0) + Math.max(maxPopulation, MIN_BLOCK_WEIGHT));
    }
  }
  return [...weights]
    .map(([candidate, weight]) => ({ candidate, weight, isComplete: completeWordPattern.test(candidate) }))
    .sort((first, second) => Number(second.isComplete) - Number(first.isComplete) || second.weight - first.weight)
    .map(({ candidate }) => candidate.trim());
}

/** Returns versions of `text`, most likely first, that correct one typo in its first word that no block contains. */
export function listCorrections(blocks: readonly SearchBlock[], text: string): Correction[] {
  const words = normalizeSearchText(text).split(' ');
  const unknownWord = words.find(
    (word) => CORRECTABLE_WORD_PATTERN.test(word) && !blocks.some(({ vocabulary }) => vocabulary.includes(word)),
  );
  if (!unknownWord) return [];

  return listSimilarWords(blocks, unknownWord)
    .slice(0, MAX_CORRECTION_COUNT)
    .map((similarWord) => ({
      text: words.map((word) => (word === unknownWord ? similarWord : word)).join(' '),
      blocks: blocks.filter(({ vocabulary }) => vocabulary.includes(similarWord)),
    }));
}

/**
 * Returns the cities whose name is one typo away from `text`, which may have matches of its own: `münchn` also starts
 * `Münchner Straße`. A known word or the start of a town's name is not taken for a typo.
 */
export function findMisspelledCities(blocks: readonly SearchBlock[], text: string): SearchResult[] {
  const word = normalizeSearchText(text);
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return [];
  if (blocks.some(({ kind, vocabulary }) => vocabulary.includes(kind === 'town' ? ` ${word}` : ` ${word} `))) return [];

  const namePattern = new RegExp(`^ ${createTypoPattern(word)} `);
  return blocks
    .filter(({ maxPopulation }) => maxPopulation >= MIN_CITY_POPULATION)
    .flatMap(({ entries }) => entries)
    .filter(({ population, spacedName }) => population >= MIN_CITY_POPULATION && namePattern.test(spacedName))
    .map(({ result }) => result);
}
