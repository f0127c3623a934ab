/** Arabic-Indic, Eastern Arabic-Indic, Devanagari and fullwidth digits, ten of each in ascending order. */
const NON_ASCII_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९０１２３４５６７８９';
const NON_ASCII_DIGIT_PATTERN = new RegExp(`[${NON_ASCII_DIGITS}]`, 'g');
const INVISIBLE_CHARACTER_PATTERN = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Removes the bidirectional marks and zero-width spaces that pasted text carries. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

export function normalizeDigits(text: string): string {
  return removeInvisibleCharacters(text).replace(NON_ASCII_DIGIT_PATTERN, (digit) =>
    String(NON_ASCII_DIGITS.indexOf(digit) % 10),
  );
}
