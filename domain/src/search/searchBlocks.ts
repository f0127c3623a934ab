import type { Bounds } from '../common';
import { computeEnclosingBounds } from '../viewport';
import { SEARCH_RESULT_KINDS, type SearchEntry, type SearchResultKind } from './searchEntries';

/** Entries of one kind, with a summary that lets a search skip all of them at once. */
export interface SearchBlock {
  kind: SearchResultKind;
  entries: SearchEntry[];
  bounds: Bounds;
  maxPopulation: number;
  /** These four join the entries' fields with line breaks; `compactNames` also starts and ends with one. */
  compactNames: string;
  compactTexts: string;
  spacedNames: string;
  spacedTexts: string;
  /** The distinct words that can correct a typo, with a space before and after each. */
  vocabulary: string;
}

const VOCABULARY_WORD_PATTERN = /^\D{4,}$/;

function createVocabulary(spacedTexts: string): string {
  const words = [...new Set(spacedTexts.split(' '))].filter((word) => VOCABULARY_WORD_PATTERN.test(word));
  return ` ${words.join(' ')} `;
}

export function createSearchBlocks(allEntries: readonly SearchEntry[]): SearchBlock[] {
  return SEARCH_RESULT_KINDS.flatMap((kind) => {
    const entries = allEntries.filter(({ result }) => result.kind === kind);
    if (entries.length === 0) return [];
    const spacedTexts = entries.map((entry) => entry.spacedText).join('\n');
    return {
      kind,
      entries,
      bounds: computeEnclosingBounds(entries.map(({ result }) => result.location)),
      maxPopulation: entries.reduce((maximum, entry) => Math.max(maximum, entry.population), 0),
      compactNames: `\n${entries.map((entry) => entry.compactName).join('\n')}\n`,
      compactTexts: entries.map((entry) => entry.compactText).join('\n'),
      spacedNames: entries.map((entry) => entry.spacedName).join('\n'),
      spacedTexts,
      vocabulary: createVocabulary(spacedTexts),
    };
  });
}
