import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateError } from '../../i18n/translateError';
import { useStackNavigation } from '../../routes';
import { canEditQueuedVisit, getSyncStatus, listMissingPhotos, type QueuedVisit } from '../../sync/queuedVisit';
import { useVisitQueue } from '../../sync/useVisitQueue';
import { SPACING } from '../../theme';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { Tag } from '../display/Tag';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { requestConfirmation } from '../overlays/confirmationStore';
import { showErrorToast } from '../overlays/toastStore';
import { confirmVisitDiscard } from './confirmVisitDiscard';

const TAG_BY_STATUS = {
  pending: { tone: 'accent', icon: CloudUpload },
  deferred: { tone: 'accent', icon: CalendarClock },
  refused: { tone: 'danger', icon: TriangleAlert },
} as const;

/** The sync badge and, unless the visit only waits for a connection, the reason and what the user can do. */
export function QueuedVisitStatus({ visit }: { visit: QueuedVisit }): ReactNode {
  const { t } = useTranslation();
  const { failure } = visit;
  const status = getSyncStatus(failure?.code);
  const hasReason = status !== 'pending' || failure?.stage === 'photos';

  return (
    <Column gap="xs">
      <Row>
        <Tag {...TAG_BY_STATUS[status]} label={t(`visit.queue.${status}`)} />
      </Row>
      {hasReason && (
        <Column>
          <AppText variant="caption" color={status === 'refused' ? 'danger' : 'textSecondary'}>
            {status === 'pending' ? t('visit.queue.photosFailed') : translateError(t, failure?.code)}
          </AppText>
          <QueuedVisitActions visit={visit} />
        </Column>
      )}
    </Column>
  );
}

function QueuedVisitActions({ visit }: { visit: QueuedVisit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queue = useVisitQueue();
  const isEditable = canEditQueuedVisit(visit);
  const isRefused = getSyncStatus(visit.failure?.code) === 'refused';

  async function sendWithoutFailedPhotos(): Promise<void> {
    const count = listMissingPhotos(visit).length;
    const isConfirmed = await requestConfirmation({
      title: t('visit.failedPhotos.title', { count }),
      message: t('visit.failedPhotos.message'),
      confirmLabel: t('visit.failedPhotos.saveWithout', { count }),
    });
    if (isConfirmed) await queue.sendWithoutFailedPhotos(visit.id).catch(showErrorToast);
  }

  async function discardVisit(): Promise<void> {
    if (await confirmVisitDiscard()) await queue.discardVisit(visit.id).catch(showErrorToast);
  }

  return (
    <Row isWrapping style={styles.actions}>
      <TextButton label={t('common.actions.retry')} onPress={() => queue.retryVisit(visit.id).catch(showErrorToast)} />
      {visit.failure?.stage === 'photos' && (
        <TextButton label={t('visit.queue.sendWithoutPhotos')} onPress={sendWithoutFailedPhotos} />
      )}
      {isEditable && (
        <TextButton
          label={t('common.actions.edit')}
          onPress={() => navigation.navigate('EditVisit', { visitId: visit.id })}
        />
      )}
      {(isEditable || isRefused) && (
        <TextButton label={t('common.discard.confirm')} color="danger" onPress={discardVisit} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: SPACING.xl },
});
