// Every yup message is an ErrorCode, so that a form and a server refusal show the same translation.
import { number, object, string } from 'yup';
import { LIMITS } from './limits';
import { parsePriceCents } from './money';

/** One Firestore path segment. Firestore reserves ids that start with two underscores. */
export const idSchema = string()
  .required('required')
  .matches(/^(?!__)[\w-]{1,128}$/, 'invalid-request');

export const optionalNameSchema = string().trim().max(LIMITS.nameLength, 'name-too-long').default('');
export const nameSchema = string().trim().required('required').max(LIMITS.nameLength, 'name-too-long');

export const optionalTextSchema = string().trim().max(LIMITS.textLength, 'text-too-long').default('');
export const textSchema = string().trim().required('required').max(LIMITS.textLength, 'text-too-long');

/** An existing calendar date as `YYYY-MM-DD`. */
export const dateSchema = string()
  .required('required')
  .test('date', 'invalid-date', (value) => new Date(value).toJSON()?.slice(0, 10) === value);

export const priceCentsSchema = number()
  .typeError('invalid-price')
  .integer('invalid-price')
  .min(LIMITS.minPriceCents, 'price-out-of-range')
  .max(LIMITS.maxPriceCents, 'price-out-of-range');

/** The text of a price field; blank is valid. Convert it with `parsePriceCents` on submit. */
export const priceTextSchema = string()
  .trim()
  .default('')
  .test('format', 'invalid-price', (text) => text === '' || parsePriceCents(text) !== null)
  .test('range', 'price-out-of-range', (text) => priceCentsSchema.nullable().isValidSync(parsePriceCents(text)));

export const emptyRequestSchema = object({});
