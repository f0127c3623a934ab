// The opening_hours library computes in the time zone of the process, so every Date here is a wall-clock time.
import { getBerlinMonth, isOvernight, LIMITS, WEEKDAYS, type OpeningInterval } from '@drehpunkt/domain';
import OpeningHoursRules from 'opening_hours';

const MIDNIGHT = '00:00';
const END_OF_DAY = '24:00';
const GERMANY = { lat: 51, lon: 10, address: { country_code: 'de', state: '' } };
/** A trailing `+` means "or later"; the stated closing time is kept. */
const TIME_RANGE_PATTERN = /(\d\d:\d\d)-(\d\d:\d\d)\+?/g;
/** The library reads a rule without times, such as `Mo-Sa`, as open all day. */
const STATED_TIMES_PATTERN = /\d:\d\d-\d|24\/7/;
/** A week from this day on avoids the exceptions that shops make around Christmas and New Year. */
const FIRST_SAMPLE_DAY_OF_MONTH = 10;

/** Returns no intervals if the tag does not state definite weekly hours. */
export type HoursParser = (tag: string) => OpeningInterval[];

function getWeekdayIndex(day: Date): number {
  return (day.getDay() + 6) % 7;
}

function addCalendarDays(day: Date, dayCount: number): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() + dayCount);
}

function formatTime(date: Date): string {
  return date.toTimeString().slice(0, 5);
}

/** Returns seven days in the month of `now`, Monday first, none of which is a national holiday. */
function listSampleDays(now: Date): Date[] {
  const holidays = new OpeningHoursRules('PH', GERMANY);
  const firstDay = new Date(`${getBerlinMonth(now)}-${FIRST_SAMPLE_DAY_OF_MONTH}T00:00`);
  return WEEKDAYS.map((dayOffset) => addCalendarDays(firstDay, dayOffset))
    .map((day) => (holidays.getState(day) ? addCalendarDays(day, 7) : day))
    .sort((first, second) => getWeekdayIndex(first) - getWeekdayIndex(second));
}

function endsOnNextDay(opens: string, closes: string): boolean {
  return closes <= opens || closes > END_OF_DAY;
}

function clipAtMidnight(ruleText: string): string {
  return ruleText.replace(TIME_RANGE_PATTERN, (_range, opens: string, closes: string) => {
    return `${opens}-${endsOnNextDay(opens, closes) ? END_OF_DAY : closes}`;
  });
}

/** A rule writes the next day's time as `02:00` or `26:00`. An interval lasts at most 24 hours from `intervalOpens`. */
function findOvernightClosingTime(ruleText: string, intervalOpens: string): string {
  for (const [, opens = '', closes = ''] of ruleText.matchAll(TIME_RANGE_PATTERN)) {
    if (!endsOnNextDay(opens, closes)) continue;
    const closingTime = `${Number(closes.slice(0, 2)) % 24}${closes.slice(2)}`.padStart(5, '0');
    return closingTime < intervalOpens ? closingTime : intervalOpens;
  }
  return MIDNIGHT;
}

/**
 * The library lets a rule for the next day cut off an overnight interval, which mappers do not intend. So it
 * evaluates `clippedRules`, and a closing time after midnight comes from the matching rule of `rules`.
 */
function listDayIntervals(rules: OpeningHoursRules, clippedRules: OpeningHoursRules, day: Date): OpeningInterval[] {
  const intervals: OpeningInterval[] = [];
  for (const [start, end, isUncertain] of clippedRules.getOpenIntervals(day, addCalendarDays(day, 1))) {
    const ruleText = rules.prettifyValue({ rule_index: clippedRules.getMatchingRule(new Date(end.getTime() - 1)) });
    if (isUncertain || !STATED_TIMES_PATTERN.test(ruleText)) throw new Error(`Rule "${ruleText}" is indefinite`);

    const adjacentInterval = intervals.at(-1)?.closes === formatTime(start) ? intervals.pop() : undefined;
    const opens = adjacentInterval?.opens ?? formatTime(start);
    const closes = formatTime(end) === MIDNIGHT ? findOvernightClosingTime(ruleText, opens) : formatTime(end);
    intervals.push({ weekday: getWeekdayIndex(day), opens, closes });
  }
  if (intervals.length > LIMITS.intervalsPerDay) throw new Error(`A day has ${intervals.length} intervals`);
  return intervals;
}

function startsDuringNight(interval: OpeningInterval, previous: OpeningInterval): boolean {
  const isNextDay = interval.weekday === (previous.weekday + 1) % WEEKDAYS.length;
  return isNextDay && isOvernight(previous) && interval.opens < previous.closes;
}

function isWithinNight(interval: OpeningInterval, previous: OpeningInterval): boolean {
  return startsDuringNight(interval, previous) && !isOvernight(interval) && interval.closes <= previous.closes;
}

/** Keeps the open times. `openingIntervalsSchema` refuses overlaps, so an owner could not save such hours. */
function removeOverlaps(sortedIntervals: OpeningInterval[]): OpeningInterval[] {
  const intervals = sortedIntervals.filter(
    (interval) => !sortedIntervals.some((other) => isWithinNight(interval, other)),
  );
  return intervals.map((interval) => {
    const next = intervals.find((other) => startsDuringNight(other, interval));
    return next ? { ...interval, closes: next.opens } : interval;
  });
}

function parseIntervals(tag: string, sampleDays: Date[]): OpeningInterval[] {
  try {
    const rules = new OpeningHoursRules(tag, GERMANY);
    const normalizedTag = rules.prettifyValue();
    const clippedTag = clipAtMidnight(normalizedTag);
    const clippedRules = clippedTag === normalizedTag ? rules : new OpeningHoursRules(clippedTag, GERMANY);
    return removeOverlaps(sampleDays.flatMap((day) => listDayIntervals(rules, clippedRules, day)));
  } catch {
    // Partial hours would show the shop as closed on the remaining days.
    return [];
  }
}

/** Seasonal hours are those of the month of `now`. */
export function createHoursParser(now: Date): HoursParser {
  const sampleDays = listSampleDays(now);
  const intervalsByTag = new Map<string, OpeningInterval[]>();
  return (tag) => {
    const intervals = intervalsByTag.get(tag) ?? parseIntervals(tag, sampleDays);
    intervalsByTag.set(tag, intervals);
    return intervals;
  };
}
