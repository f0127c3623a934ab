import { object, string, type InferType } from 'yup';
import { LANGUAGES, LIMITS, nameSchema, normalizeDigits, removeInvisibleCharacters } from '../common';
import { THEME_SETTINGS } from './user';

const HANDLE_PATTERN = new RegExp(`^[a-z0-9_]{${LIMITS.handleMinLength},${LIMITS.handleMaxLength}}$`);
const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`);

/** A Turkish keyboard capitalizes `i` as `İ`, which `toLowerCase` would turn into two code points. */
function normalizeIdentifier(text: string): string {
  return removeInvisibleCharacters(text).trim().replaceAll('İ', 'i').toLowerCase();
}

export function normalizeHandle(text: string): string {
  return normalizeDigits(normalizeIdentifier(text)).replace(/^@/, '');
}

export function normalizeSignInCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

/** yup passes values of any type to a transform, and reports the wrong ones afterwards. */
function createStringTransform(normalizeText: (text: string) => string): (value: unknown) => unknown {
  return (value) => (typeof value === 'string' ? normalizeText(value) : value);
}

export const emailSchema = string()
  .transform(createStringTransform(normalizeIdentifier))
  .required('invalid-email')
  .max(LIMITS.emailLength, 'invalid-email')
  .email('invalid-email')
  .matches(/\.[a-z0-9-]{2,63}$/, 'invalid-email');

export const handleSchema = string()
  .transform(createStringTransform(normalizeHandle))
  .required('invalid-handle')
  .matches(HANDLE_PATTERN, 'invalid-handle');

const languageSchema = string().required().oneOf(LANGUAGES);

export const requestSignInCodeSchema = object({ email: emailSchema, language: languageSchema });
export type RequestSignInCodeRequest = InferType<typeof requestSignInCodeSchema>;

export const verifySignInCodeSchema = object({
  email: emailSchema,
  code: string()
    .transform(createStringTransform(normalizeSignInCode))
    .required('code-incomplete')
    .matches(SIGN_IN_CODE_PATTERN, 'code-incomplete'),
});
export type VerifySignInCodeRequest = InferType<typeof verifySignInCodeSchema>;

export const createAccountSchema = object({
  handle: handleSchema,
  displayName: nameSchema,
  language: languageSchema,
  theme: string().required().oneOf(THEME_SETTINGS),
});
export type CreateAccountRequest = InferType<typeof createAccountSchema>;
