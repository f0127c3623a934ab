import {
  canApplyAction,
  getUndoRequest,
  isReasonRequired,
  type ModerationLogItem,
  type ModerationSubject,
} from '@drehpunkt/domain';
import type { TFunction } from 'i18next';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Tag } from '../../components/display/Tag';
import { UserText } from '../../components/display/UserText';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../i18n/formatters';
import { formatHandle, joinDetails } from '../../i18n/textFormat';
import { ContentPreview } from './ContentPreview';
import { formatByline } from './formatByline';
import { createContentPrompt, type PromptProps } from './prompts';

function translateSubjectKind(t: TFunction, { kind }: ModerationSubject): string {
  const isQueueKind = kind === 'claim' || kind === 'menuItem' || kind === 'report';
  return isQueueKind ? t(`contributions.kinds.${kind}`) : t(`contributions.targets.${kind}`);
}

export function LogEntryCard({ entry, openPrompt }: PromptProps & { entry: ModerationLogItem }): ReactNode {
  const { t } = useTranslation();
  const { action, content, reason } = entry;
  const age = useFormatters().formatAge(entry.createdAtMs, useNow());
  const handle = entry.userHandle && formatHandle(entry.userHandle);
  const kindName = translateSubjectKind(t, entry.subject);
  const names = joinDetails(entry.subject.kind === 'user' ? [handle] : [entry.shopName, handle]);
  const undoRequest = getUndoRequest(entry);

  return (
    <Card gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <AppText variant="bodyStrong">{kindName}</AppText>
        <Tag tone={isReasonRequired(action) ? 'danger' : 'success'} label={t(`admin.results.${action}`)} />
      </Row>
      {names ? (
        <AppText variant="label" color="textSecondary">
          {names}
        </AppText>
      ) : null}
      {content && action === 'hide' && <ContentPreview content={content} />}
      <Column>
        {reason ? <UserText variant="caption">{reason}</UserText> : null}
        <AppText variant="caption" color="textMuted">
          {formatByline(t, entry.moderatorHandle, age)}
        </AppText>
      </Column>
      {content && undoRequest && canApplyAction(undoRequest.action, content) && (
        <Button
          label={t(`admin.actions.${undoRequest.action}`)}
          icon={Undo2}
          variant="secondary"
          isCompact
          onPress={() => openPrompt(createContentPrompt(undoRequest.action, undoRequest.target, names || kindName))}
        />
      )}
    </Card>
  );
}
