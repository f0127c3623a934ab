import type { PhotoServices } from '../../services/photos';
import { nativeImagePicker } from './imagePicker';
import { nativePhotoFiles } from './photoFiles';

export function createNativePhotoServices(): PhotoServices {
  return { imagePicker: nativeImagePicker, photoFiles: nativePhotoFiles };
}
