import { addDays, getBerlinInstant, getBerlinTime, getWeekday, MINUTE_MS } from '../common';
import { isOpenAt, isShopOpen, type OpeningHours } from './openingHours';

const LOOKAHEAD_DAYS = 7;
const CLOSING_SOON_MINUTES = 30;

/** `closesAt` and `opensAt` are `null` when the state does not change within a week. */
type OpenStatus =
  | { kind: 'unknown' }
  | { kind: 'open'; closesAt: Date | null }
  | { kind: 'closingSoon'; closesAt: Date; remainingMinutes: number }
  | { kind: 'closed'; opensAt: Date | null };

export function getOpenStatus(hours: OpeningHours, now: Date): OpenStatus {
  if (hours.intervals.length === 0) return { kind: 'unknown' };

  const transition = findNextTransition(hours, now);
  if (!isShopOpen(hours, now)) return { kind: 'closed', opensAt: transition };
  if (transition === null) return { kind: 'open', closesAt: null };

  const remainingMinutes = Math.ceil((transition.getTime() - now.getTime()) / MINUTE_MS);
  if (remainingMinutes > CLOSING_SOON_MINUTES) return { kind: 'open', closesAt: transition };
  return { kind: 'closingSoon', closesAt: transition, remainingMinutes };
}

/** The open state can change only at midnight or at an interval's start or end, so only those times are tested. */
function findNextTransition(hours: OpeningHours, now: Date): Date | null {
  const current = getBerlinTime(now);
  const isOpenNow = isOpenAt(hours, current);
  const intervalTimes = hours.intervals.flatMap(({ opens, closes }) => [opens, closes]);
  const candidateTimes = [...new Set(['00:00', ...intervalTimes])].filter((time) => time < '24:00').sort();

  for (let dayOffset = 0; dayOffset <= LOOKAHEAD_DAYS; dayOffset++) {
    const date = addDays(current.date, dayOffset);
    const day = { date, previousDate: addDays(date, -1), weekday: getWeekday(date) };
    const transitionTime = candidateTimes.find(
      (time) => (dayOffset > 0 || time > current.time) && isOpenAt(hours, { ...day, time }) !== isOpenNow,
    );
    if (transitionTime) return getBerlinInstant(date, transitionTime);
  }
  return null;
}
