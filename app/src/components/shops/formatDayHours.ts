import { getWeekdayIntervals, type OpeningHours } from '@drehpunkt/domain';

/** Returns one entry for each interval that starts on `weekday`, and none for a day off. */
export function formatDayHours(hours: OpeningHours, weekday: number): string[] {
  return getWeekdayIntervals(hours, weekday).map(
    ({ opens, closes }) => `${opens}–${closes === '00:00' ? '24:00' : closes}`,
  );
}
