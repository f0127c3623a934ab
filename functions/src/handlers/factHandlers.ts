import {
  getOwnShopReportsSchema,
  reportPriceSchema,
  submitFactVoteSchema,
  type FactCallables,
} from '@drehpunkt/domain';
import type { ContextFactory } from '../services/context';
import { submitFactVote } from '../services/facts/factVotes';
import { getOwnShopReports } from '../services/facts/getOwnShopReports';
import { reportPrice } from '../services/facts/reportPrice';
import { requireActiveUser, requireUser } from './authorization';
import { createCallable, type CallableHandler } from './callable';

export function createFactHandlers(createContext: ContextFactory): Record<keyof FactCallables, CallableHandler> {
  return {
    submitFactVote: createCallable(createContext, {
      authorizer: requireActiveUser,
      schema: submitFactVoteSchema,
      service: submitFactVote,
    }),
    reportPrice: createCallable(createContext, {
      authorizer: requireActiveUser,
      schema: reportPriceSchema,
      service: reportPrice,
    }),
    getOwnShopReports: createCallable(createContext, {
      authorizer: requireUser,
      schema: getOwnShopReportsSchema,
      service: getOwnShopReports,
    }),
  };
}
