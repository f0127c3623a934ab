import { LIMITS } from '@drehpunkt/domain';
import { useState } from 'react';
import { useIsOnline } from '../../../api/deviceState';
import { usePhotoDrafts, type PhotoDraft, type PhotoDrafts } from '../../../components/photos/usePhotoDrafts';
import { usePhotoPicker, type PhotoPicker } from '../../../components/photos/usePhotoPicker';
import type { QueuedPhoto } from '../../../sync/queuedVisit';

export interface VisitPhotoSelection {
  /** Photos that the stored visit already has. */
  attachedPhotoIds: string[];
  localPhotos: QueuedPhoto[];
}

export interface VisitPhotos {
  attachedPhotoIds: string[];
  detachPhoto: (photoId: string) => void;
  drafts: PhotoDrafts;
  picker: PhotoPicker;
  photoCount: number;
  /** Excludes photos that only wait for a connection. */
  failedPhotos: PhotoDraft[];
  hasChanges: boolean;
}

export function useVisitPhotos(initialPhotos: Partial<VisitPhotoSelection> = {}): VisitPhotos {
  const { attachedPhotoIds: initialPhotoIds = [], localPhotos: initialLocalPhotos = [] } = initialPhotos;
  const isOnline = useIsOnline();
  const [attachedPhotoIds, setAttachedPhotoIds] = useState(initialPhotoIds);
  const drafts = usePhotoDrafts('visit', initialLocalPhotos);
  const photoCount = attachedPhotoIds.length + drafts.photos.length;
  const picker = usePhotoPicker(LIMITS.photosPerVisit - photoCount, drafts.addPhoto);

  return {
    attachedPhotoIds,
    detachPhoto: (photoId) => setAttachedPhotoIds(attachedPhotoIds.filter((id) => id !== photoId)),
    drafts,
    picker,
    photoCount,
    failedPhotos: drafts.photos.filter(({ errorCode }) => errorCode !== null && (isOnline || errorCode !== 'offline')),
    hasChanges:
      attachedPhotoIds.length !== initialPhotoIds.length ||
      joinFileNames(drafts.photos) !== joinFileNames(initialLocalPhotos),
  };
}

function joinFileNames(photos: QueuedPhoto[]): string {
  return photos.map((photo) => photo.fileName).join();
}
