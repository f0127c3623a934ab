import {
  getReportEffect,
  HIDDEN_PHOTO_RETENTION_DAYS,
  isReasonRequired,
  LIMITS,
  type ContentAction,
  type ModerationAction,
  type QueueItem,
  type ReportEffect,
  type ReportTarget,
} from '@drehpunkt/domain';
import { i18n } from '../../i18n/i18n';
import type { Backend } from '../../services/backend';

/** An action that awaits the moderator's reason and confirmation. */
export interface Prompt {
  action: ModerationAction | ReportEffect;
  /** Names what the action applies to. */
  subject: string;
  /** Explains the consequences. */
  message: string;
  defaultReason?: string;
  sendRequest: (backend: Backend, reason: string) => Promise<void>;
}

export interface PromptProps {
  openPrompt: (prompt: Prompt) => void;
}

function describeEffect(action: ContentAction | ReportEffect, { kind }: ReportTarget): string {
  if (action === 'hide' && kind === 'shop') return i18n.t('admin.effects.hideShop');
  if (action === 'hide' && kind === 'photo')
    return i18n.t('admin.effects.hidePhoto', { days: HIDDEN_PHOTO_RETENTION_DAYS });
  return i18n.t(`admin.effects.${action}`);
}

export function createContentPrompt(action: ContentAction, target: ReportTarget, subject: string): Prompt {
  return {
    action,
    subject,
    message: describeEffect(action, target),
    sendRequest: (backend, reason) => backend.callFunction('moderateContent', { target, action, reason }),
  };
}

export function createRejectionPrompt({ kind, id }: QueueItem, subject: string): Prompt {
  return {
    action: 'reject',
    subject,
    message: i18n.t('admin.effects.reject'),
    sendRequest: (backend, reason) => backend.callFunction('decideQueueItem', { kind, id, action: 'reject', reason }),
  };
}

export function createApprovalPrompt(item: QueueItem, subject: string): Prompt {
  const { kind, id } = item;
  const sendRequest: Prompt['sendRequest'] = (backend, reason) =>
    backend.callFunction('decideQueueItem', { kind, id, action: 'approve', reason });
  if (kind !== 'report') return { action: 'approve', subject, message: i18n.t(`admin.approvals.${kind}`), sendRequest };

  const action = getReportEffect(item);
  return {
    action,
    subject,
    message:
      item.correction?.kind === 'price'
        ? i18n.t('admin.effects.correctPrice', LIMITS)
        : describeEffect(action, item.target),
    defaultReason:
      isReasonRequired(action) && item.issue !== 'other' ? i18n.t(`contributions.issues.${item.issue}`) : undefined,
    sendRequest,
  };
}
