import { array, number, object, string } from 'yup';
import { dateSchema, getBerlinTime, LIMITS } from '../common';
import { isOvernight, WEEKDAYS, type OpeningHours, type OpeningInterval } from '../hours';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = WEEKDAYS.length * DAY_MINUTES;

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function getWeekMinute({ weekday, opens }: OpeningInterval): number {
  return weekday * DAY_MINUTES + parseMinutes(opens);
}

/** The week is cyclic, so Monday can start within an interval of Sunday. */
function startsWithin(interval: OpeningInterval, other: OpeningInterval): boolean {
  const offsetMinutes = (getWeekMinute(interval) - getWeekMinute(other) + WEEK_MINUTES) % WEEK_MINUTES;
  const endMinutes = parseMinutes(other.closes) + (isOvernight(other) ? DAY_MINUTES : 0);
  return offsetMinutes < endMinutes - parseMinutes(other.opens);
}

/** An overlap is reported on the weekday of the interval that starts within another one. */
export function findWeekdayError(
  intervals: OpeningInterval[],
  weekday: number,
): 'hours-too-many-intervals' | 'hours-overlap' | null {
  const dayIntervals = intervals.filter((interval) => interval.weekday === weekday);
  if (dayIntervals.length > LIMITS.intervalsPerDay) return 'hours-too-many-intervals';

  // Every interval starts within itself.
  const hasOverlap = dayIntervals.some(
    (interval) => intervals.filter((other) => startsWithin(interval, other)).length > 1,
  );
  return hasOverlap ? 'hours-overlap' : null;
}

const intervalListSchema = array(
  object({
    weekday: number().required('required').oneOf<number>(WEEKDAYS),
    opens: string()
      .required('required')
      .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid-request'),
    closes: string()
      .required('required')
      .matches(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'invalid-request'),
  }),
).required('required');

/** An empty list means that the hours are unknown. */
export const openingIntervalsSchema = intervalListSchema.test('weekdays', (intervals, { createError }) => {
  // yup runs an array's tests before those of its elements, which report a malformed interval.
  if (!intervalListSchema.isValidSync(intervals)) return true;
  const errorCode = WEEKDAYS.map((weekday) => findWeekdayError(intervals, weekday)).find(Boolean);
  return errorCode ? createError({ message: errorCode }) : true;
});

export const openingHoursSchema = object({
  intervals: openingIntervalsSchema,
  closureDays: array(dateSchema).required('required').max(LIMITS.closureDays, 'too-many-closure-days'),
});

/** Keeps yesterday, whose closure still cancels an interval that runs past midnight. The days are sorted and distinct. */
export function dropPastClosureDays({ intervals, closureDays }: OpeningHours, now: Date): OpeningHours {
  const { previousDate } = getBerlinTime(now);
  return { intervals, closureDays: [...new Set(closureDays)].filter((date) => date >= previousDate).sort() };
}
