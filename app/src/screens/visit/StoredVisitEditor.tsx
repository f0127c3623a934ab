import type { Visit } from '@drehpunkt/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadPhoto } from '../../api/photos';
import { useCallableMutation } from '../../api/useCallableMutation';
import { listVisitQueryKeys, useVisit } from '../../api/visit';
import { Banner } from '../../components/display/Banner';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { showToast } from '../../components/overlays/toastStore';
import { EmptyState } from '../../components/states/EmptyState';
import { useStackNavigation } from '../../routes';
import { useServices } from '../../services/appServices';
import type { VisitDetails } from '../../sync/queuedVisit';
import { useVisitQueue } from '../../sync/useVisitQueue';
import { DeleteVisitButton, type VisitDeletion } from './form/DeleteVisitButton';
import type { VisitPhotoSelection } from './form/useVisitPhotos';
import { VisitForm } from './form/VisitForm';
import { VisitFormFallback } from './form/VisitFormFallback';

export function StoredVisitEditor({ visitId }: { visitId: string }): ReactNode {
  const query = useVisit(visitId);
  if (!query.data) return <VisitFormFallback query={query} />;
  return query.data.hidden ? <HiddenVisitNotice visit={query.data} /> : <StoredVisitForm visit={query.data} />;
}

function StoredVisitForm({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const services = useServices();
  const queue = useVisitQueue();
  const update = useCallableMutation('updateVisit', listVisitQueryKeys(visit));
  const deletion = useVisitDeletion(visit);

  async function saveVisit({ dish, ...fields }: VisitDetails, photos: VisitPhotoSelection): Promise<void> {
    const newPhotoIds = await Promise.all(
      photos.localPhotos.map((photo) => photo.photoId ?? uploadPhoto(services, photo, 'visit')),
    );
    const photoIds = [...photos.attachedPhotoIds, ...newPhotoIds];
    const { earnedAchievementCodes } = await update.mutateAsync({ ...fields, id: visit.id, photoIds });

    if (earnedAchievementCodes.length === 0) showToast(t('visit.edit.saved'));
    else queue.addResult({ visit: { ...visit, ...fields, dish }, earnedAchievementCodes, isPriceRefused: false });
  }

  return (
    <VisitForm
      target="server"
      shopId={visit.shopId}
      shopName={visit.shopName}
      initialDetails={visit}
      initialPhotos={{ attachedPhotoIds: visit.photos.map((photo) => photo.id) }}
      saveVisit={saveVisit}
      onSaved={navigation.goBack}
      deletion={deletion}
    />
  );
}

function HiddenVisitNotice({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const deletion = useVisitDeletion(visit);

  return (
    <Screen header={<StackHeader title={visit.shopName} dismissal="close" />}>
      <EmptyState
        artwork={visit.dish.category}
        icon={EyeOff}
        title={t('visit.edit.hiddenTitle')}
        message={t('errors.visit-hidden')}
      >
        {visit.hiddenReason ? (
          <Banner icon={MessageSquare} title={t('visit.edit.hiddenReason')} message={visit.hiddenReason} />
        ) : null}
        <DeleteVisitButton {...deletion} onDeleted={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

function useVisitDeletion(visit: Visit): VisitDeletion {
  const { t } = useTranslation();
  const deletion = useCallableMutation('deleteVisit', listVisitQueryKeys(visit));

  return {
    deleteVisit: () => deletion.mutateAsync({ id: visit.id }),
    confirmDeletion: () =>
      requestConfirmation({
        title: t('visit.edit.deleteTitle'),
        message: t('visit.edit.deleteMessage'),
        confirmLabel: t('common.actions.delete'),
        isDestructive: true,
      }),
  };
}
