import { AppError, FUNCTIONS_REGION, isErrorCode, type ErrorCode } from '@drehpunkt/domain';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { ValidationError, type ValidateOptions } from 'yup';
import type { ContextFactory, ServiceContext } from '../services/context';
import type { Authorizer } from './authorization';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'account-suspended': 'permission-denied',
  'not-found': 'not-found',
  'shop-not-found': 'not-found',
};

export type CallableHandler<Response = unknown> = CallableFunction<unknown, Promise<Response>>;

interface CallableDefinition<Caller, Request, Response> {
  authorizer: Authorizer<Caller>;
  schema: { validate(value: unknown, options: ValidateOptions): Promise<Request> };
  service: (context: ServiceContext, caller: Caller, request: Request) => Promise<Response>;
  options?: CallableOptions;
}

/** Authorizes the caller, validates the request and calls one service. Errors carry `details.code`. */
export function createCallable<Caller, Request, Response>(
  createContext: ContextFactory,
  { authorizer, schema, service, options }: CallableDefinition<Caller, Request, Response>,
): CallableHandler<Response> {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
    try {
      const context = createContext();
      const caller = await authorizer(request, context);
      const data = await schema.validate(request.data ?? {}, { stripUnknown: true });
      return await service(context, caller, data);
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}

export function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { code: error.code, params: error.params });
  }
  if (error instanceof ValidationError) {
    const code = isErrorCode(error.message) ? error.message : 'invalid-request';
    const field = error.path ?? '';
    return new HttpsError('invalid-argument', `Field "${field}" failed validation: ${code}`, {
      code,
      params: { field },
    });
  }
  logger.error('Unhandled error in a callable', error);
  return new HttpsError('internal', 'Internal error', { code: 'internal', params: {} });
}
