import type { PhotoServices } from '../../services/photos';

export function createNativePhotoServices(): PhotoServices {
  return {};
}
