import { DAY_MS } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import type { StoredPhoto } from '../../src/services/media/photoDocuments';
import { seedDocument } from '../support/documents';

/** Seeds the document of an uploaded, unattached photo, without files. */
export async function seedPhoto(overrides: Partial<StoredPhoto> = {}) {
  const photo: StoredPhoto = {
    id: 'photo-1',
    width: 800,
    height: 600,
    userId: 'alice',
    purpose: 'visit',
    status: 'uploaded',
    parentId: null,
    expiresAtMs: NOW.getTime() + 7 * DAY_MS,
    ...overrides,
  };
  await seedDocument(`photos/${photo.id}`, photo);
  return photo;
}
