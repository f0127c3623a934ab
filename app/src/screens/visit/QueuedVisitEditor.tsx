import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { showErrorToast } from '../../components/overlays/toastStore';
import { EmptyState } from '../../components/states/EmptyState';
import { confirmVisitDiscard } from '../../components/visits/confirmVisitDiscard';
import { useStackNavigation } from '../../routes';
import type { QueuedVisit } from '../../sync/queuedVisit';
import { useVisitQueue } from '../../sync/useVisitQueue';
import { VisitForm } from './form/VisitForm';

export function QueuedVisitEditor({ visit }: { visit: QueuedVisit }): ReactNode {
  const navigation = useStackNavigation();
  const queue = useVisitQueue();

  // A passive effect would leave a gap in which the queue could send the visit.
  useLayoutEffect(() => queue.lockVisit(visit.id), [queue, visit.id]);

  return (
    <VisitForm
      target="queue"
      shopId={visit.shopId}
      shopName={visit.shopName}
      initialDetails={visit}
      initialPhotos={{ localPhotos: visit.photos }}
      saveVisit={(details, { localPhotos }) => queue.enqueueVisit({ ...visit, ...details, photos: localPhotos })}
      onSaved={navigation.goBack}
      deletion={{ confirmDeletion: confirmVisitDiscard, deleteVisit: () => queue.discardVisit(visit.id) }}
    />
  );
}

/** For a queued visit that the server may already have. */
export function SyncingVisitNotice({ visit }: { visit: QueuedVisit }): ReactNode {
  const { t } = useTranslation();
  const retry = useMutation({ mutationFn: useVisitQueue().retryVisit, onError: showErrorToast });

  return (
    <Screen header={<StackHeader title={visit.shopName} dismissal="close" />}>
      <EmptyState
        artwork={visit.dish.category}
        icon={CloudUpload}
        title={t('visit.edit.syncingTitle')}
        message={t('visit.edit.syncingMessage')}
      >
        <Button label={t('common.actions.retry')} isLoading={retry.isPending} onPress={() => retry.mutate(visit.id)} />
      </EmptyState>
    </Screen>
  );
}
