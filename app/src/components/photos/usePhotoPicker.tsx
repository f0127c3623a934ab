import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalPhoto } from '../../api/photos';
import { useServices } from '../../services/appServices';
import { ActionSheet } from '../overlays/ActionSheet';
import { showErrorToast, showToast } from '../overlays/toastStore';

export interface PhotoPicker {
  /** Opens `sourceSheet`. */
  choosePhoto: () => void;
  /** The choice between camera and library; the caller renders it. */
  sourceSheet: ReactNode;
  /** True from opening a picker until its images are compressed. */
  isImporting: boolean;
}

/** Calls `onImport` for each picked image, once it is compressed and stored on the device. */
export function usePhotoPicker(maxCount: number, onImport: (photo: LocalPhoto) => void): PhotoPicker {
  const { t } = useTranslation();
  const { imagePicker, photoFiles, system } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isImporting, setIsImporting] = useState(false);

  async function openCamera(): Promise<string[]> {
    if ((await imagePicker.requestCameraPermission()) === 'granted') return imagePicker.openCamera();
    const action = { label: t('photos.openSettings'), onPress: () => system.openSettings() };
    showToast(t('photos.cameraDenied'), { action });
    return [];
  }

  async function importImage(imageUri: string): Promise<void> {
    const uploadId = randomUUID();
    const fileName = `${uploadId}.jpg`;
    await photoFiles.importImage(imageUri, fileName);
    onImport({ fileName, uploadId });
  }

  async function importSelection(selection: Promise<string[]>): Promise<void> {
    setIsImporting(true);
    try {
      const imageUris = await selection;
      // One at a time, to hold one decoded image in memory. Some Android pickers ignore the selection limit.
      for (const imageUri of imageUris.slice(0, maxCount)) {
        await importImage(imageUri).catch(() => showErrorToast('photo-invalid'));
      }
    } catch {
      showToast(t('photos.pickerFailed'));
    }
    setIsImporting(false);
  }

  const sourceSheet = (
    <ActionSheet
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      title={t('photos.add')}
      actions={[
        { icon: Camera, label: t('photos.camera'), onPress: () => importSelection(openCamera()) },
        { icon: Images, label: t('photos.library'), onPress: () => importSelection(imagePicker.openLibrary(maxCount)) },
      ]}
    />
  );
  return { choosePhoto: () => setIsSheetOpen(true), sourceSheet, isImporting };
}
