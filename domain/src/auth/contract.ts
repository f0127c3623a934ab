import type { Callable } from '../common';
import type { CreateAccountRequest, RequestSignInCodeRequest, VerifySignInCodeRequest } from './schemas';
import type { User } from './user';

export const AUTH_ERROR_CODES = [
  'invalid-email',
  'mail-delivery-failed',
  'code-interval-limit',
  'code-hourly-limit',
  'code-network-limit',
  'code-incomplete',
  'code-incorrect',
  'code-expired',
  'code-already-used',
  'code-attempt-limit',
  'sign-in-daily-limit',
  'invalid-handle',
  'handle-taken',
] as const;

export interface VerifySignInCodeResponse {
  customToken: string;
  /** `null` until `createAccount` has run for this address. */
  user: User | null;
}

export interface AuthCallables {
  requestSignInCode: Callable<RequestSignInCodeRequest>;
  verifySignInCode: Callable<VerifySignInCodeRequest, VerifySignInCodeResponse>;
  createAccount: Callable<CreateAccountRequest, User>;
}
