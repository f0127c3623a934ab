import type { Visit } from '../visits';

/** The newest visits of a set of users, newest first and without gaps. */
export interface VisitList {
  visits: Visit[];
  /** True if older visits may exist. */
  hasMore: boolean;
}

interface MergeResult {
  visits: Visit[];
  /** The list that must load more before `visits` can grow; `null` if every list is complete. */
  limitingIndex: number | null;
}

/** The order of the feed query: visit time, then id, both descending. */
export function compareFeedVisits(first: Visit, second: Visit): number {
  if (first.visitedAtMs !== second.visitedAtMs) return second.visitedAtMs - first.visitedAtMs;
  if (first.id === second.id) return 0;
  return first.id < second.id ? 1 : -1;
}

/** Ends where the first incomplete list ends, because that list's next visit could precede any older one. */
export function mergeVisitLists(lists: VisitList[]): MergeResult {
  // A visit whose time was edited can be in two snapshots until both have been updated.
  const visitsById = new Map(lists.flatMap((list) => list.visits).map((visit) => [visit.id, visit]));
  const visits = [...visitsById.values()].sort(compareFeedVisits);
  const boundaryIds = lists.map((list) => (list.hasMore ? list.visits.at(-1)?.id : undefined));

  const boundary = visits.find((visit) => boundaryIds.includes(visit.id));
  if (!boundary) return { visits, limitingIndex: null };
  return { visits: visits.slice(0, visits.indexOf(boundary) + 1), limitingIndex: boundaryIds.indexOf(boundary.id) };
}

/** Leaves out each visit that would be inserted above one of `displayedVisits`. */
export function omitInsertedVisits(visits: Visit[], displayedVisits: Visit[]): Visit[] {
  const displayedIds = new Set(displayedVisits.map((visit) => visit.id));
  const lastDisplayedIndex = visits.map((visit) => displayedIds.has(visit.id)).lastIndexOf(true);
  return visits.filter((visit, index) => index > lastDisplayedIndex || displayedIds.has(visit.id));
}
