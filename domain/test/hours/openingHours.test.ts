import { getOpenStatus, isShopOpen, UNKNOWN_HOURS } from '../../src';
import { createDailyHoursFixture, createHoursFixture, NOW } from '../fixtures';

const [MONDAY, TUESDAY, FRIDAY, SATURDAY] = [0, 1, 4, 5];
const fridayHours = createHoursFixture({ weekday: FRIDAY, opens: '11:00', closes: '02:00' });

describe('isShopOpen', () => {
  it.each([
    ['2027-01-08T10:59+01:00', false],
    ['2027-01-08T11:00+01:00', true],
    ['2027-01-09T01:30+01:00', true],
    ['2027-01-09T02:00+01:00', false],
  ])('with Friday 11:00-02:00 at %s is %s', (now, expected) => {
    expect(isShopOpen(fridayHours, new Date(now))).toBe(expected);
  });

  it.each(['2027-01-08', '2027-01-09'])('is closed on Saturday 01:30 with the closure day %s', (closureDay) => {
    expect(isShopOpen({ ...fridayHours, closureDays: [closureDay] }, new Date('2027-01-09T01:30+01:00'))).toBe(false);
  });

  it.each([
    ['2027-01-08T16:00+01:00', false],
    ['2027-01-09T01:00+01:00', true],
  ])('with an afternoon break at %s is %s', (now, expected) => {
    const hours = createHoursFixture(
      { weekday: FRIDAY, opens: '11:00', closes: '15:00' },
      { weekday: FRIDAY, opens: '17:00', closes: '02:00' },
    );

    expect(isShopOpen(hours, new Date(now))).toBe(expected);
  });

  it('is closed when the hours are unknown', () => {
    expect(isShopOpen(UNKNOWN_HOURS, NOW)).toBe(false);
  });
});

describe('getOpenStatus', () => {
  const saturdayHours = createHoursFixture({ weekday: SATURDAY, opens: '18:00', closes: '04:00' });

  it('closes after 90 minutes on the night the clocks go forward', () => {
    expect(getOpenStatus(saturdayHours, new Date('2027-03-28T00:30Z'))).toEqual({
      kind: 'open',
      closesAt: new Date('2027-03-28T02:00Z'),
    });
  });

  it('is closed at 04:00 summer time on the night the clocks go forward', () => {
    expect(getOpenStatus(saturdayHours, new Date('2027-03-28T02:00Z')).kind).toBe('closed');
  });

  it.each(['24:00', '00:00'])('merges an interval that closes at %s with the adjacent one', (closes) => {
    const hours = createHoursFixture(
      { weekday: MONDAY, opens: '09:00', closes },
      { weekday: TUESDAY, opens: '00:00', closes: '03:00' },
    );

    expect(getOpenStatus(hours, new Date('2027-01-11T23:50+01:00'))).toEqual({
      kind: 'open',
      closesAt: new Date('2027-01-12T03:00+01:00'),
    });
  });

  it.each([
    ['2027-01-09T01:29+01:00', { kind: 'open' }],
    ['2027-01-09T01:30+01:00', { kind: 'closingSoon', remainingMinutes: 30 }],
  ])('before closing at 02:00 reports at %s %j', (now, expected) => {
    expect(getOpenStatus(fridayHours, new Date(now))).toMatchObject(expected);
  });

  it('skips a closure day when finding the next opening', () => {
    const hours = { ...createDailyHoursFixture('11:00', '22:00'), closureDays: ['2027-01-10'] };

    expect(getOpenStatus(hours, new Date('2027-01-09T23:00+01:00'))).toEqual({
      kind: 'closed',
      opensAt: new Date('2027-01-11T11:00+01:00'),
    });
  });

  it('has no closing time when every day has equal opening and closing times', () => {
    expect(getOpenStatus(createDailyHoursFixture('00:00', '00:00'), NOW)).toEqual({ kind: 'open', closesAt: null });
  });

  it('is unknown without intervals', () => {
    expect(getOpenStatus(UNKNOWN_HOURS, NOW)).toEqual({ kind: 'unknown' });
  });
});
