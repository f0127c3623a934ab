import { AppError, isErrorCode, type ErrorCode, type ErrorParams } from '@drehpunkt/domain';
import { onlineManager } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';

export const REQUEST_TIMEOUT_MS = 15_000;

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'auth/network-request-failed': 'offline',
  'functions/deadline-exceeded': 'offline',
  'functions/unavailable': 'offline',
  // The SDK reports a failed fetch as `internal`. The server's own internal errors carry `details.code`.
  'functions/internal': 'offline',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'permission-denied',
};

/** Rejects with an `AppError`: at once without a connection, and after `timeoutMs` without a response. */
export async function runRequest<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new AppError('offline', 'The device has no network connection');

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new AppError('offline', `No response within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw convertToAppError(error);
  } finally {
    clearTimeout(timer);
  }
}

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('internal', String(error));
  if ('details' in error && isErrorDetails(error.details)) {
    return new AppError(error.details.code, error.message, error.details.params);
  }
  return new AppError(ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'internal', error.message);
}

function isErrorDetails(details: unknown): details is { code: ErrorCode; params?: ErrorParams } {
  return typeof details === 'object' && details !== null && 'code' in details && isErrorCode(details.code);
}
