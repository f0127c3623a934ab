import { AppError, isVisitTimeInFuture, type Dish, type MenuItem, type Visit } from '@drehpunkt/domain';

/** A visit whose photo documents have not been read yet. */
export interface VisitDraft extends Omit<Visit, 'photos'> {
  photoIds: string[];
}

export function createVisitDraft({ photos, ...fields }: Visit): VisitDraft {
  return { ...fields, photoIds: photos.map(({ id }) => id) };
}

export function createDish({ name, category, meat }: MenuItem): Dish {
  return { name, category, meat };
}

/** A hidden visit counts towards no rating, cover photo or stats. */
export function getVisibleVisit(visit: Visit | null): Visit | null {
  return visit?.hidden ? null : visit;
}

/** Replaces clock skew with the server's time and refuses anything later. */
export function resolveVisitTimeMs(visitedAtMs: number, now: Date): number {
  if (isVisitTimeInFuture(visitedAtMs, now)) {
    throw new AppError('visit-time-in-future', `visitedAtMs ${visitedAtMs} is after the server time ${now.getTime()}`);
  }
  return Math.min(visitedAtMs, now.getTime());
}
