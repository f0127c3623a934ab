import type { PhotoSize } from '@drehpunkt/domain';
import type { Backend } from '../services/backend';

/** A stable URL that redirects to the media store unless the photo is hidden. */
export function getPhotoUrl(backend: Backend, photoId: string, size: PhotoSize): string {
  return `${backend.functionsUrl}/getPhoto?id=${photoId}&size=${size}`;
}
