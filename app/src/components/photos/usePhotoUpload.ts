import type { PhotoPurpose } from '@drehpunkt/domain';
import { isPhotoUploading, usePhotoDrafts, type PhotoDraft } from './usePhotoDrafts';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';

export interface PhotoUpload extends Pick<PhotoPicker, 'choosePhoto' | 'sourceSheet'> {
  photo: PhotoDraft | null;
  /** Set once the upload has succeeded. */
  photoId: string | null;
  /** Also true while the image is being compressed. */
  isUploading: boolean;
  clearPhoto: () => void;
  retryUpload: () => void;
}

/** Picks and uploads one photo. Choosing another replaces it. */
export function usePhotoUpload(purpose: PhotoPurpose): PhotoUpload {
  const { photos, addPhoto, removePhoto, retryUpload } = usePhotoDrafts(purpose);
  const { choosePhoto, sourceSheet, isImporting } = usePhotoPicker(1, (importedPhoto) => {
    photos.forEach(removePhoto);
    addPhoto(importedPhoto);
  });
  const photo = photos.at(-1) ?? null;

  return {
    photo,
    photoId: photo?.photoId ?? null,
    isUploading: isImporting || photos.some(isPhotoUploading),
    choosePhoto,
    sourceSheet,
    clearPhoto: () => photos.forEach(removePhoto),
    retryUpload: () => photos.forEach(retryUpload),
  };
}
