import { number, object, string, type InferType } from 'yup';
import { idSchema, optionalTextSchema, textSchema } from '../common';
import { reportTargetSchema } from '../contributions';
import { CONTENT_ACTIONS } from './content';
import type { ModerationAction } from './log';
import { QUEUE_KINDS, type ReportEffect } from './queue';

/** Every action against a user or their content needs a reason. */
export function isReasonRequired(action: ModerationAction | ReportEffect): boolean {
  return ['reject', 'hide', 'suspend', 'revokeOwnership', 'voidPrice'].includes(action);
}

const DECISIONS = ['approve', 'reject'] as const;

const reasonSchema = optionalTextSchema.test(
  'reason',
  'required',
  (reason, { parent }) => reason !== '' || !isReasonRequired(parent.action),
);

export const decideQueueItemSchema = object({
  kind: string().required().oneOf(QUEUE_KINDS),
  id: idSchema,
  action: string().required().oneOf(DECISIONS),
  reason: reasonSchema,
});
export type DecideQueueItemRequest = InferType<typeof decideQueueItemSchema>;

export const getModeratedContentSchema = object({ target: reportTargetSchema });
export type GetModeratedContentRequest = InferType<typeof getModeratedContentSchema>;

export const moderateContentSchema = object({
  target: reportTargetSchema,
  action: string().required().oneOf(CONTENT_ACTIONS),
  reason: reasonSchema,
});
export type ModerateContentRequest = InferType<typeof moderateContentSchema>;

/** `ownerId` keeps an outdated screen from removing a later owner. */
export const revokeOwnershipSchema = object({ shopId: idSchema, ownerId: idSchema, reason: textSchema });
export type RevokeOwnershipRequest = InferType<typeof revokeOwnershipSchema>;

export const voidPriceReportSchema = object({ shopId: idSchema, reportId: idSchema, reason: textSchema });
export type VoidPriceReportRequest = InferType<typeof voidPriceReportSchema>;

/** The sort key of the previous page's last item; `null` for the first page. */
const cursorSchema = object({ timeMs: number().required(), id: idSchema }).nullable().default(null);
export type ModerationCursor = InferType<typeof cursorSchema>;

export const listModerationLogSchema = object({ cursor: cursorSchema });
export type ListModerationLogRequest = InferType<typeof listModerationLogSchema>;

export const listPriceReportsSchema = object({ shopId: idSchema, cursor: cursorSchema });
export type ListPriceReportsRequest = InferType<typeof listPriceReportsSchema>;
