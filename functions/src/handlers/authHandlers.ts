import {
  createAccountSchema,
  requestSignInCodeSchema,
  verifySignInCodeSchema,
  type AuthCallables,
} from '@drehpunkt/domain';
import { createAccount } from '../services/auth/createAccount';
import { requestSignInCode } from '../services/auth/requestSignInCode';
import { verifySignInCode } from '../services/auth/verifySignInCode';
import type { ContextFactory } from '../services/context';
import { getIpAddress, getOptionalUserId, requireUserId } from './authorization';
import { createCallable, type CallableHandler } from './callable';

export function createAuthHandlers(createContext: ContextFactory): Record<keyof AuthCallables, CallableHandler> {
  return {
    requestSignInCode: createCallable(createContext, {
      authorizer: getIpAddress,
      schema: requestSignInCodeSchema,
      service: requestSignInCode,
    }),
    verifySignInCode: createCallable(createContext, {
      authorizer: getOptionalUserId,
      schema: verifySignInCodeSchema,
      service: (context, _userId, request) => verifySignInCode(context, request),
    }),
    createAccount: createCallable(createContext, {
      authorizer: requireUserId,
      schema: createAccountSchema,
      service: createAccount,
    }),
  };
}
