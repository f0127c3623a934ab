import { object, string, type ObjectSchema } from 'yup';
import { normalizeSearchText } from '../search/normalizeSearchText';

function normalizeWord(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}

/** Accepts `expectedWord` regardless of case, spaces, diacritics and the dot of the Turkish i. */
export function createConfirmationSchema(expectedWord: string): ObjectSchema<{ confirmation: string }> {
  return object({
    confirmation: string()
      .default('')
      .test('confirmation', 'confirmation-mismatch', (text) => normalizeWord(text) === normalizeWord(expectedWord)),
  });
}
