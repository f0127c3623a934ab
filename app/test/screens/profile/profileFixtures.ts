import { applyVisitToStats, createEmptyProfile, createEmptyUserStats, DAY_MS, summarizeStats } from '@drehpunkt/domain';
import { createUserFixture, createVisitFixture, NOW } from '@drehpunkt/domain/test/fixtures';

export const currentUser = createUserFixture();

export function createPastVisit(ageDays, overrides = {}) {
  return createVisitFixture({ id: `visit-${ageDays}`, visitedAtMs: NOW.getTime() - ageDays * DAY_MS, ...overrides });
}

/** Returns the documents of `visits` and of the profile that the server derives from them. */
export function createProfileDocuments(visits, achievementCodes = []) {
  const stats = visits.reduce((sum, visit) => applyVisitToStats(sum, visit, 1, NOW), createEmptyUserStats('alice'));
  return {
    'profiles/alice': { ...createEmptyProfile(currentUser), ...summarizeStats(stats), achievementCodes },
    ...Object.fromEntries(visits.map((visit) => [`visits/${visit.id}`, visit])),
  };
}
