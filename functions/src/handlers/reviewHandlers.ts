import { listReviewsSchema, type ReviewCallables } from '@drehpunkt/domain';
import type { ContextFactory } from '../services/context';
import { listReviews } from '../services/reviews/listReviews';
import { getOptionalUserId } from './authorization';
import { createCallable, type CallableHandler } from './callable';

export function createReviewHandlers(createContext: ContextFactory): Record<keyof ReviewCallables, CallableHandler> {
  return {
    listReviews: createCallable(createContext, {
      authorizer: getOptionalUserId,
      schema: listReviewsSchema,
      service: listReviews,
    }),
  };
}
