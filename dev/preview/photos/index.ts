import { nativeImagePicker } from '@drehpunkt/app/src/native/photos/imagePicker';
import type { PhotoServices } from '@drehpunkt/app/src/services/photos';
import { browserPhotoFiles } from './browserPhotoFiles';

/** In a browser, expo-image-picker opens a file chooser, so only the file system needs a stand-in. */
export function createPreviewPhotoServices(): PhotoServices {
  return { imagePicker: nativeImagePicker, photoFiles: browserPhotoFiles };
}
