import {
  decideQueueItemSchema,
  emptyRequestSchema,
  getModeratedContentSchema,
  listModerationLogSchema,
  listPriceReportsSchema,
  moderateContentSchema,
  revokeOwnershipSchema,
  voidPriceReportSchema,
  type ModerationCallables,
} from '@drehpunkt/domain';
import type { ContextFactory } from '../services/context';
import { decideQueueItem } from '../services/moderation/decideQueueItem';
import { listModerationLog } from '../services/moderation/listModerationLog';
import { listModerationNotices } from '../services/moderation/listModerationNotices';
import { moderateContent } from '../services/moderation/moderateContent';
import { getModeratedContent } from '../services/moderation/readContent';
import { listPriceReports, revokeOwnership, voidShopPriceReport } from '../services/moderation/shopModeration';
import { requireModerator, requireUser } from './authorization';
import { createCallable, type CallableHandler } from './callable';

export function createModerationHandlers(
  createContext: ContextFactory,
): Record<keyof ModerationCallables, CallableHandler> {
  return {
    decideQueueItem: createCallable(createContext, {
      authorizer: requireModerator,
      schema: decideQueueItemSchema,
      service: decideQueueItem,
      // A position correction loads the municipality boundaries.
      options: { memory: '512MiB' },
    }),
    moderateContent: createCallable(createContext, {
      authorizer: requireModerator,
      schema: moderateContentSchema,
      service: moderateContent,
    }),
    revokeOwnership: createCallable(createContext, {
      authorizer: requireModerator,
      schema: revokeOwnershipSchema,
      service: revokeOwnership,
    }),
    voidPriceReport: createCallable(createContext, {
      authorizer: requireModerator,
      schema: voidPriceReportSchema,
      service: voidShopPriceReport,
    }),
    getModeratedContent: createCallable(createContext, {
      authorizer: requireModerator,
      schema: getModeratedContentSchema,
      service: (context, _moderator, { target }) => getModeratedContent(context, target),
    }),
    listPriceReports: createCallable(createContext, {
      authorizer: requireModerator,
      schema: listPriceReportsSchema,
      service: (context, _moderator, request) => listPriceReports(context, request),
    }),
    listModerationLog: createCallable(createContext, {
      authorizer: requireModerator,
      schema: listModerationLogSchema,
      service: (context, _moderator, request) => listModerationLog(context, request),
    }),
    listModerationNotices: createCallable(createContext, {
      authorizer: requireUser,
      schema: emptyRequestSchema,
      service: listModerationNotices,
    }),
  };
}
