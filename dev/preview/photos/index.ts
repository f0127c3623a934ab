import type { PhotoServices } from '@drehpunkt/app/src/services/photos';

export function createPreviewPhotoServices(): PhotoServices {
  return {};
}
