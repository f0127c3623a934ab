import { DAY_MS, HOUR_MS } from './durations';

export const TIME_ZONE = 'Europe/Berlin';

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** An instant on the Europe/Berlin calendar. Dates are `YYYY-MM-DD`, times `HH:MM`, weekday 0 is Monday. */
export interface BerlinTime {
  date: string;
  previousDate: string;
  time: string;
  weekday: number;
}

/** The EU changes its UTC offset at 01:00 UTC on the last Sunday of March and of October. */
function getTransitionMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

/** Computed without `Intl`, whose implementation differs between Node, Hermes on iOS and Hermes on Android. */
function getUtcOffsetMs(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime = epochMs >= getTransitionMs(year, MARCH_INDEX) && epochMs < getTransitionMs(year, OCTOBER_INDEX);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

function formatLocalIsoString(instant: Date): string {
  return new Date(instant.getTime() + getUtcOffsetMs(instant.getTime())).toISOString();
}

export function getBerlinTime(instant: Date): BerlinTime {
  const isoString = formatLocalIsoString(instant);
  const date = isoString.slice(0, 10);
  return { date, previousDate: addDays(date, -1), time: isoString.slice(11, 16), weekday: getWeekday(date) };
}

/** Returns `YYYY-MM-DD`. */
export function getBerlinDate(instant: Date): string {
  return formatLocalIsoString(instant).slice(0, 10);
}

/** Returns `YYYY-MM`. */
export function getBerlinMonth(instant: Date): string {
  return formatLocalIsoString(instant).slice(0, 7);
}

/** A time that occurs twice in October maps to its second occurrence; one skipped in March, to the transition. */
export function getBerlinInstant(date: string, time: string): Date {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const winterMs = localMs - HOUR_MS;
  if (getUtcOffsetMs(winterMs) === HOUR_MS) return new Date(winterMs);

  const summerStartMs = getTransitionMs(new Date(localMs).getUTCFullYear(), MARCH_INDEX);
  return new Date(Math.max(localMs - 2 * HOUR_MS, summerStartMs));
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekday(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns `monthCount` values as `YYYY-MM`, oldest first, ending with the month of `now`. */
export function listRecentMonths(now: Date, monthCount: number): string[] {
  const today = new Date(getBerlinDate(now));
  return Array.from({ length: monthCount }, (_, index) => {
    const monthIndex = today.getUTCMonth() - (monthCount - 1 - index);
    return new Date(Date.UTC(today.getUTCFullYear(), monthIndex)).toISOString().slice(0, 7);
  });
}
