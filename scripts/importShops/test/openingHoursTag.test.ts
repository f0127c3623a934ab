import { NOW } from '@drehpunkt/domain/test/fixtures';
import { createHoursParser } from '../openingHoursTag';

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

function formatDayHours(tag: string, weekdayName: string, now = NOW) {
  const intervals = createHoursParser(now)(tag).filter(({ weekday }) => WEEKDAY_NAMES[weekday] === weekdayName);
  return intervals.map(({ opens, closes }) => `${opens}-${closes}`).join(',');
}

it.each([
  ['Mo-Sa 08:00-20:00; Su,PH off', 'Sa', '08:00-20:00'],
  ['Mo-Sa 08:00-20:00; Su,PH off', 'Su', ''],
  ['Mo-Sa 12:00-01:00; Su 12:00-23:00', 'Sa', '12:00-01:00'],
  ['Mo-Sa 12:00-01:00; Su 12:00-23:00', 'Su', '12:00-23:00'],
  ['Mo-Su 11:00-02:00; Tu off', 'Mo', '11:00-02:00'],
  ['Mo-Su 11:00-02:00; Tu off', 'We', '11:00-02:00'],
  ['Mo-Su 11:00-02:00; Su 12:00-24:00', 'Su', '12:00-00:00'],
  ['Su-Th 11:00-23:00, Fr,Sa 11:00-05:00', 'Su', '11:00-23:00'],
  ['Su-Th 11:00-23:00, Fr,Sa 11:00-05:00', 'Sa', '11:00-05:00'],
  ['Mo-Fr 11:00-15:00,17:00-02:00', 'Fr', '11:00-15:00,17:00-02:00'],
  ['Mo-Fr 10:00-20:00; Fr 12:00-14:00 off', 'Fr', '10:00-12:00,14:00-20:00'],
  ['Mo 10:00-14:00 open "Mittag", Mo 14:00-20:00', 'Mo', '10:00-20:00'],
  ['Fr 10:00-26:30', 'Fr', '10:00-02:30'],
  ['Fr 01:00-29:00', 'Fr', '01:00-01:00'],
  ['We 08:00-01:00; Th 00:00-24:00', 'We', '08:00-00:00'],
  ['Su 10:00-06:00; Mo 05:00-22:00', 'Su', '10:00-05:00'],
  ['Sa 10:00-04:00; Su 00:00-03:00', 'Sa', '10:00-04:00'],
  ['Sa 10:00-04:00; Su 00:00-03:00', 'Su', ''],
  ['Mo-Su 10:00-22:00+', 'Mo', '10:00-22:00'],
  ['Mo-Sa 9.00 - 20.00; So 12-18 Uhr', 'Su', '12:00-18:00'],
  ['24/7', 'We', '00:00-00:00'],
])('reads "%s" on %s as "%s"', (tag, weekdayName, expected) => {
  expect(formatDayHours(tag, weekdayName)).toBe(expected);
});

it.each([
  'We off',
  '24/7 closed',
  'not opened yet',
  'open',
  'Mo-Su; Sa off',
  '"nach Vereinbarung"',
  'Mo-Th 11:00-22:00; Fr 11:00+',
  'Mo-Fr unknown; Sa 10:00-22:00',
  'sunrise-sunset',
  'Mo 06:00-07:00,08:00-09:00,10:00-11:00,12:00-13:00',
])('reads "%s" as unknown hours', (tag) => {
  expect(createHoursParser(NOW)(tag)).toEqual([]);
});

it.each([
  ['2027-01-20', '11:00-20:00'],
  ['2027-07-20', '11:00-23:00'],
])('uses the season of an import on %s', (date, expected) => {
  expect(formatDayHours('Apr-Sep 11:00-23:00; Oct-Mar 11:00-20:00', 'Mo', new Date(date))).toBe(expected);
});

it.each([
  ['Ascension Day', '2026-05-14', 'Th'],
  ['Good Friday', '2028-04-14', 'Fr'],
  ['Christmas Day', '2026-12-25', 'Fr'],
])('keeps the regular hours in an import on %s', (_holiday, date, weekdayName) => {
  expect(formatDayHours('Mo-Sa 10:00-20:00; PH off', weekdayName, new Date(date))).toBe('10:00-20:00');
});
