import { applyVisitToStats, createEmptyUserStats, summarizeStats, type Visit } from '../../src';
import { createVisitFixture, NOW } from '../fixtures';

export function createStatsFixture(visits: Partial<Visit>[]) {
  return visits.reduce(
    (stats, overrides) => applyVisitToStats(stats, createVisitFixture(overrides), 1, NOW),
    createEmptyUserStats('alice'),
  );
}

export function summarizeVisits(visits: Partial<Visit>[]) {
  return summarizeStats(createStatsFixture(visits));
}
