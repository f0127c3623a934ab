import { addDays, dropPastClosureDays, findWeekdayError, isShopOpen, openingHoursSchema } from '../../src';
import { createDailyHoursFixture, createHoursFixture, NOW } from '../fixtures';

/** Each text is `WEEKDAY OPENS CLOSES`. */
function parseHours(...texts: string[]) {
  const intervals = texts.map((text) => text.split(' '));
  return createHoursFixture(
    ...intervals.map(([weekday, opens, closes]) => ({ weekday: Number(weekday), opens, closes })),
  );
}

describe('openingHoursSchema', () => {
  it.each([
    ['2027-01-08T16:00:00+01:00', false],
    ['2027-01-09T01:00:00+01:00', true],
  ])('accepts a split Friday that ends after midnight: open at %s is %s', (instant, expected) => {
    const hours = openingHoursSchema.validateSync(parseHours('4 11:00 15:00', '4 17:00 02:00'));

    expect(isShopOpen(hours, new Date(instant))).toBe(expected);
  });

  it.each([
    ['no intervals', parseHours()],
    ['adjacent intervals', parseHours('0 08:00 12:00', '0 12:00 16:00', '0 16:00 20:00')],
    ['intervals adjacent at midnight', parseHours('0 09:00 24:00', '1 00:00 03:00')],
    ['intervals adjacent across the end of the week', parseHours('6 18:00 04:00', '0 04:00 12:00')],
    ['24 hours on every day', createDailyHoursFixture('06:00', '06:00')],
  ])('accepts %s', (_title, hours) => {
    expect(openingHoursSchema.validateSync(hours)).toEqual(hours);
  });

  it.each([
    ['an overlap within a day', parseHours('0 11:00 15:00', '0 14:59 20:00'), 'hours-overlap'],
    ['a repeated interval', parseHours('0 11:00 15:00', '0 11:00 15:00'), 'hours-overlap'],
    ['an enclosed interval', parseHours('0 12:00 13:00', '0 11:00 15:00'), 'hours-overlap'],
    ['an overlap across midnight', parseHours('0 18:00 03:00', '1 02:59 12:00'), 'hours-overlap'],
    ['an overlap across the end of the week', parseHours('6 18:00 03:00', '0 02:00 12:00'), 'hours-overlap'],
    ['an overlap with 24 hours', parseHours('2 10:00 10:00', '3 09:00 12:00'), 'hours-overlap'],
    [
      'four intervals a day',
      parseHours('0 01:00 02:00', '0 03:00 04:00', '0 05:00 06:00', '0 07:00 08:00'),
      'hours-too-many-intervals',
    ],
    ['an opening time of 24:00', parseHours('0 24:00 03:00'), 'invalid-request'],
    ['a time without a leading zero', parseHours('0 9:00 12:00'), 'invalid-request'],
    ['weekday 7', parseHours('7 09:00 12:00'), 'weekday'],
    ['a null interval', { intervals: [null], closureDays: [] }, 'intervals[0]'],
    ['a closure day that does not exist', { intervals: [], closureDays: ['2027-02-30'] }, 'invalid-date'],
  ])('refuses %s', (_title, hours, message) => {
    expect(() => openingHoursSchema.validateSync(hours)).toThrow(message);
  });

  it('refuses 61 closure days', () => {
    const closureDays = Array.from({ length: 61 }, (_, index) => addDays('2027-02-01', index));

    expect(() => openingHoursSchema.validateSync({ intervals: [], closureDays })).toThrow('too-many-closure-days');
  });
});

it('reports an overlap across midnight only on the later weekday', () => {
  const { intervals } = parseHours('6 18:00 03:00', '0 02:00 12:00');

  expect([findWeekdayError(intervals, 6), findWeekdayError(intervals, 0)]).toEqual([null, 'hours-overlap']);
});

it('drops closure days before yesterday', () => {
  const hours = { intervals: [], closureDays: ['2027-03-01', '2027-01-07', '2027-01-08', '2027-03-01'] };

  expect(dropPastClosureDays(hours, NOW).closureDays).toEqual(['2027-01-08', '2027-03-01']);
});
