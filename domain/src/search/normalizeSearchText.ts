import { normalizeDigits } from '../common';

/** Latin diacritics, Arabic vowel marks and elongation, and apostrophes. */
const IGNORED_PATTERN = /[\u0300-\u036F\u0640\u064B-\u065F'`´‘’ʼ]/g;
/** Everything but digits and the letters of the Latin, Greek, Cyrillic, Arabic and Devanagari scripts. */
const SEPARATOR_PATTERN = /[^a-z0-9\u00E0-\u052F\u0621-\u06D3\u0900-\u0963]+/g;
/** Includes the unfinished forms, so that a street keeps matching while its name is typed. */
const STREET_SUFFIX_PATTERN = /stra(?:ss?e?)?\b/g;
const UMLAUT_DIGRAPH_PATTERN = /([aou])e+/g;

/**
 * Maps the spellings of a name to the same lower-case words: `Münster`, `muenster` and `MUNSTER` give `munster`.
 * The result is for comparison only (`Soest` gives `sost`), so apply it to both the query and the searched text.
 */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_PATTERN, '')
    .replaceAll('ß', 'ss')
    .replaceAll('ı', 'i')
    .replaceAll('kebap', 'kebab')
    .replaceAll('sankt', 'st')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(STREET_SUFFIX_PATTERN, 'str')
    .replace(UMLAUT_DIGRAPH_PATTERN, '$1')
    .trim();
}
