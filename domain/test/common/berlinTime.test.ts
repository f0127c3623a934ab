import fc from 'fast-check';
import { getBerlinInstant, getBerlinTime, listRecentMonths } from '../../src';

it('agrees with the IANA time zone database', () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Berlin',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2037-01-01'), noInvalidDate: true });

  fc.assert(
    fc.property(instants, (instant) => {
      const { date, time } = getBerlinTime(instant);
      expect(`${date} ${time}`).toBe(reference.format(instant));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([
  ['2027-03-28T00:59Z', '01:59'],
  ['2027-03-28T01:00Z', '03:00'],
  ['2027-10-31T00:59Z', '02:59'],
  ['2027-10-31T01:00Z', '02:00'],
])('converts %s at an offset transition to %s', (instant, expected) => {
  expect(getBerlinTime(new Date(instant)).time).toBe(expected);
});

it.each([
  ['2027-01-09', '13:00', '2027-01-09T12:00:00.000Z'],
  ['2027-07-01', '00:30', '2027-06-30T22:30:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:00:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T01:30:00.000Z'],
])('maps %s %s to the instant %s', (date, time, expected) => {
  expect(getBerlinInstant(date, time).toISOString()).toBe(expected);
});

it('lists recent months across a year boundary', () => {
  expect(listRecentMonths(new Date('2026-12-31T23:30Z'), 3)).toEqual(['2026-11', '2026-12', '2027-01']);
});
