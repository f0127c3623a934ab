import {
  reportIssueSchema,
  submitMenuItemSchema,
  submitShopSchema,
  type ContributionCallables,
} from '@drehpunkt/domain';
import type { CallableOptions } from 'firebase-functions/https';
import type { ContextFactory } from '../services/context';
import { reportIssue } from '../services/contributions/reportIssue';
import { submitMenuItem } from '../services/contributions/submitMenuItem';
import { submitShop } from '../services/contributions/submitShop';
import { requireActiveUser } from './authorization';
import { createCallable, type CallableHandler } from './callable';

/** The municipality boundaries take about 100 MB of heap. */
const BOUNDARY_OPTIONS: CallableOptions = { memory: '512MiB' };

export function createContributionHandlers(
  createContext: ContextFactory,
): Record<keyof ContributionCallables, CallableHandler> {
  return {
    submitShop: createCallable(createContext, {
      authorizer: requireActiveUser,
      schema: submitShopSchema,
      service: submitShop,
      options: BOUNDARY_OPTIONS,
    }),
    submitMenuItem: createCallable(createContext, {
      authorizer: requireActiveUser,
      schema: submitMenuItemSchema,
      service: submitMenuItem,
    }),
    reportIssue: createCallable(createContext, {
      authorizer: requireActiveUser,
      schema: reportIssueSchema,
      service: reportIssue,
      options: BOUNDARY_OPTIONS,
    }),
  };
}
