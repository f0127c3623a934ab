import { getBerlinTime, type BerlinTime } from '../common';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** `opens` is inclusive, `closes` exclusive. `closes <= opens` ends on the next day, so equal times mean 24 hours. */
export interface OpeningInterval {
  /** 0 is Monday. */
  weekday: number;
  /** `HH:MM` */
  opens: string;
  /** `HH:MM` */
  closes: string;
}

/** The document `openingHours/{shopId}`. Without intervals, or without the document, the hours are unknown. */
export interface OpeningHours {
  intervals: OpeningInterval[];
  /** `YYYY-MM-DD` */
  closureDays: string[];
}

export const UNKNOWN_HOURS: OpeningHours = { intervals: [], closureDays: [] };

export function isShopOpen(hours: OpeningHours, now: Date): boolean {
  return isOpenAt(hours, getBerlinTime(now));
}

/** For loops over many shops, which convert the current time once. */
export function isOpenAt(hours: OpeningHours, { date, previousDate, time, weekday }: BerlinTime): boolean {
  if (hours.closureDays.includes(date)) return false;

  const previousWeekday = (weekday + 6) % 7;
  for (const interval of hours.intervals) {
    if (interval.weekday === weekday) {
      if (time >= interval.opens && (time < interval.closes || isOvernight(interval))) return true;
    } else if (interval.weekday === previousWeekday) {
      if (time < interval.closes && isOvernight(interval) && !hours.closureDays.includes(previousDate)) return true;
    }
  }
  return false;
}

export function isOvernight({ opens, closes }: OpeningInterval): boolean {
  return closes <= opens;
}

/** Returns the intervals that start on `weekday`, earliest first. */
export function getWeekdayIntervals(hours: OpeningHours, weekday: number): OpeningInterval[] {
  return hours.intervals
    .filter((interval) => interval.weekday === weekday)
    .sort((first, second) => (first.opens < second.opens ? -1 : 1));
}
