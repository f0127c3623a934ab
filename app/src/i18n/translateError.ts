import { AppError, isErrorCode, LIMITS } from '@drehpunkt/domain';
import type { TFunction } from 'i18next';

/** `error` is a thrown value, or an error code such as a yup message. Anything unknown reads as an internal error. */
export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof AppError) return t(`errors.${error.code}`, { ...LIMITS, ...error.params });
  return t(`errors.${isErrorCode(error) ? error : 'internal'}`, LIMITS);
}
