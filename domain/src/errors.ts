import { AUTH_ERROR_CODES } from './auth/contract';
import { COMMON_ERROR_CODES } from './common/contract';
import { ACCOUNT_ERROR_CODES } from './account/contract';
import { CONTRIBUTION_ERROR_CODES } from './contributions/contract';
import { FACT_ERROR_CODES } from './facts/contract';
import { FRIEND_ERROR_CODES } from './friends/contract';
import { MEDIA_ERROR_CODES } from './media/contract';
import { MODERATION_ERROR_CODES } from './moderation/contract';
import { OWNER_ERROR_CODES } from './owner/contract';
import { REVIEW_ERROR_CODES } from './reviews/contract';
import { VISIT_ERROR_CODES } from './visits/contract';

/** Stable codes that the server returns and the app translates. */
export const ERROR_CODES = [
  ...COMMON_ERROR_CODES,
  ...AUTH_ERROR_CODES,
  ...VISIT_ERROR_CODES,
  ...MEDIA_ERROR_CODES,
  ...REVIEW_ERROR_CODES,
  ...FRIEND_ERROR_CODES,
  ...OWNER_ERROR_CODES,
  ...CONTRIBUTION_ERROR_CODES,
  ...MODERATION_ERROR_CODES,
  ...ACCOUNT_ERROR_CODES,
  ...FACT_ERROR_CODES,
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values for the translated message, or for the screen that handles the error. */
export type ErrorParams = Record<string, string | number>;

export class AppError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  /** `message` is for developers; users see the translation of `code`. */
  constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.some((code) => code === value);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}
