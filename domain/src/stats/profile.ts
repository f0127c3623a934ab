import type { User } from '../auth';

/** The document `profiles/{id}`, readable by the user and their friends. */
export interface Profile extends Pick<User, 'id' | 'handle' | 'displayName' | 'avatarPhotoId'> {
  visitCount: number;
  /** Visit counts by `YYYY-MM-DD`, for the recent days that the ranking and the weekly chart cover. */
  dailyVisitCounts: Record<string, number>;
}

export function createEmptyProfile({ id, handle, displayName, avatarPhotoId }: User): Profile {
  return { id, handle, displayName, avatarPhotoId, visitCount: 0, dailyVisitCounts: {} };
}
