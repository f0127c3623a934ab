export const FUNCTIONS_REGION = 'europe-west3';

export const COMMON_ERROR_CODES = [
  'internal',
  'offline',
  'invalid-request',
  'unauthenticated',
  'permission-denied',
  'account-suspended',
  'not-found',
  'shop-not-found',
  'required',
  'name-too-long',
  'text-too-long',
  'invalid-date',
  'invalid-price',
  'price-out-of-range',
] as const;

export interface Callable<Request, Response = void> {
  request: Request;
  response: Response;
}
