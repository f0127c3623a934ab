import { getErrorCode, type ErrorCode, type PhotoPurpose } from '@drehpunkt/domain';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { uploadPhoto, type LocalPhoto } from '../../api/photos';
import { useServices } from '../../services/appServices';

/** A photo in a form. It is uploading while `photoId` and `errorCode` are both `null`. */
export interface PhotoDraft extends LocalPhoto {
  photoId: string | null;
  errorCode: ErrorCode | null;
  /** In [0, 1]. */
  uploadedFraction: number;
}

export interface PhotoDrafts {
  photos: PhotoDraft[];
  /** Starts the upload. */
  addPhoto: (photo: LocalPhoto) => void;
  retryUpload: (photo: LocalPhoto) => void;
  /** The file stays until the next launch, because a queued visit may still refer to it. */
  removePhoto: (photo: LocalPhoto) => void;
}

export function isPhotoUploading({ photoId, errorCode }: PhotoDraft): boolean {
  return photoId === null && errorCode === null;
}

function createDraft(photo: LocalPhoto & Partial<PhotoDraft>): PhotoDraft {
  return { photoId: null, errorCode: null, uploadedFraction: 0, ...photo };
}

/** Holds a form's photos and uploads each one when it is added, and again when the connection returns. */
export function usePhotoDrafts(purpose: PhotoPurpose, initialPhotos: LocalPhoto[] = []): PhotoDrafts {
  const services = useServices();
  const [photos, setPhotos] = useState(() => initialPhotos.map(createDraft));

  function updateDraft({ uploadId }: LocalPhoto, fields: Partial<PhotoDraft>): void {
    setPhotos((drafts) => drafts.map((draft) => (draft.uploadId === uploadId ? { ...draft, ...fields } : draft)));
  }

  function startUpload(photo: LocalPhoto): void {
    uploadPhoto(services, photo, purpose, (uploadedFraction) => updateDraft(photo, { uploadedFraction })).then(
      (photoId) => updateDraft(photo, { photoId }),
      (error: unknown) => updateDraft(photo, { errorCode: getErrorCode(error) }),
    );
  }

  function retryUpload(photo: LocalPhoto): void {
    updateDraft(photo, { errorCode: null, uploadedFraction: 0 });
    startUpload(photo);
  }

  const uploadInitialPhotos = useEffectEvent(() => photos.filter(isPhotoUploading).forEach(startUpload));
  const handleConnectivityChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline) photos.filter((photo) => photo.errorCode === 'offline').forEach(retryUpload);
  });

  useEffect(() => {
    uploadInitialPhotos();
    return onlineManager.subscribe((isOnline) => handleConnectivityChange(isOnline));
  }, []);

  return {
    photos,
    retryUpload,
    addPhoto(photo) {
      setPhotos((drafts) => [...drafts, createDraft(photo)]);
      startUpload(photo);
    },
    removePhoto: ({ uploadId }) => setPhotos((drafts) => drafts.filter((draft) => draft.uploadId !== uploadId)),
  };
}
