import { getErrorCode } from '@drehpunkt/domain';
import type { Backend } from '../services/backend';

/** Resolves with `null` for a denied read, because the security rules deny a missing document like a hidden one. */
export async function fetchVisibleDocument<Model>(backend: Backend, path: string): Promise<Model | null> {
  try {
    return await backend.getDocument<Model>(path);
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return null;
    throw error;
  }
}
