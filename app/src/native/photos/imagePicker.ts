import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { ImagePicker } from '../../services/photos';
import { getPermissionState } from '../permissions';

function getImageUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export const nativeImagePicker: ImagePicker = {
  requestCameraPermission: async () => getPermissionState(await requestCameraPermissionsAsync()),
  openCamera: async () => getImageUris(await launchCameraAsync({ mediaTypes: 'images' })),
  openLibrary: async (maxCount) =>
    getImageUris(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    ),
};
