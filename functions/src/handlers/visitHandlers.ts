import { deleteVisitSchema, logVisitSchema, updateVisitSchema, type VisitCallables } from '@drehpunkt/domain';
import type { ContextFactory } from '../services/context';
import { deleteVisit } from '../services/visits/deleteVisit';
import { logVisit } from '../services/visits/logVisit';
import { updateVisit } from '../services/visits/updateVisit';
import { requireActiveUser } from './authorization';
import { createCallable, type CallableHandler } from './callable';

export function createVisitHandlers(createContext: ContextFactory): Record<keyof VisitCallables, CallableHandler> {
  const authorizer = requireActiveUser;
  return {
    logVisit: createCallable(createContext, { authorizer, schema: logVisitSchema, service: logVisit }),
    updateVisit: createCallable(createContext, { authorizer, schema: updateVisitSchema, service: updateVisit }),
    deleteVisit: createCallable(createContext, { authorizer, schema: deleteVisitSchema, service: deleteVisit }),
  };
}
