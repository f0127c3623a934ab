import {
  applyVisitToStats,
  countRecentVisits,
  createEmptyUserStats,
  getCurrentStreakWeeks,
  listWeeklyVisitCounts,
} from '../../src';
import { createVisitFixture, NOW } from '../fixtures';
import { createStatsFixture, summarizeVisits } from './statsFixtures';

function summarizeDates(dates: string[]) {
  return summarizeVisits(dates.map((date) => ({ visitedAtMs: Date.parse(date) })));
}

describe('totals', () => {
  it('averages only the visits with a price', () => {
    const profile = summarizeVisits([{ priceCents: 700 }, { priceCents: 755 }, { priceCents: null }]);

    expect(profile).toMatchObject({ visitCount: 3, spendCents: 1455, averagePriceCents: 728 });
  });

  it('has no average without a price', () => {
    expect(summarizeVisits([{ priceCents: null }]).averagePriceCents).toBeNull();
  });

  it('lists the five most visited shops', () => {
    const profile = summarizeVisits([...'fffeeabcd'].map((shopId) => ({ shopId, shopName: shopId.toUpperCase() })));

    expect(profile.topShops.map(({ name, visitCount }) => `${name}${visitCount}`)).toEqual([
      'F3',
      'E2',
      'A1',
      'B1',
      'C1',
    ]);
  });

  it('is empty again after the only visit is removed', () => {
    const visit = createVisitFixture({ priceCents: 700, comment: 'Gut', photos: [{ id: 'p', width: 1, height: 1 }] });

    expect(applyVisitToStats(createStatsFixture([visit]), visit, -1, NOW)).toEqual(createEmptyUserStats('alice'));
  });

  it('counts a visit to the 2,001st shop without storing the shop', () => {
    const shop = { name: 'Grill', city: 'Berlin', visitCount: 1 };
    const shops = Object.fromEntries(Array.from({ length: 2000 }, (_, index) => [`other-${index}`, shop]));

    const stats = applyVisitToStats({ ...createEmptyUserStats('alice'), shops }, createVisitFixture(), 1, NOW);

    expect([stats.visitCount, Object.keys(stats.shops).length]).toEqual([1, 2000]);
  });
});

describe('streaks', () => {
  it.each([
    ['no visits', [], 0],
    ['weeks across the turn of a 53-week year', ['2026-12-21', '2026-12-31', '2027-01-09'], 3],
    ['Sunday 23:59 and Monday 00:00 in Berlin', ['2027-01-03T23:59+01:00', '2027-01-04T00:00+01:00'], 2],
    ['a current week without a visit yet', ['2026-12-27', '2026-12-28'], 2],
    ['a previous week without a visit', ['2026-12-20', '2026-12-27'], 0],
    ['a gap before the current week', ['2026-12-20', '2026-12-27', '2027-01-04'], 1],
  ])('computes the current streak for %s', (_description, dates, expected) => {
    expect(getCurrentStreakWeeks(summarizeDates(dates), NOW)).toBe(expected);
  });

  it.each([
    ['2027-01-17T23:59+01:00', 1],
    ['2027-01-18T00:00+01:00', 0],
  ])('has at %s a current streak of %i without any write', (time, expected) => {
    expect(getCurrentStreakWeeks(summarizeDates(['2027-01-09']), new Date(time))).toBe(expected);
  });

  it('joins two streaks when a backdated visit fills the gap', () => {
    const profile = summarizeDates(['2026-03-16', '2026-03-30', '2027-01-09', '2026-03-29']);

    expect(profile.metrics.longestStreakWeeks).toBe(3);
  });
});

describe('recent activity', () => {
  it('counts the visits of the last 12 ISO weeks', () => {
    const weeks = listWeeklyVisitCounts(summarizeDates(['2026-10-18', '2026-10-19', '2027-01-04', '2027-01-09']), NOW);

    expect(weeks[0].weekStart).toBe('2026-10-19');
    expect(weeks.map((week) => week.visitCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
  });

  it('counts the visits of the last 30 days, today included', () => {
    expect(countRecentVisits(summarizeDates(['2026-12-10', '2026-12-11', '2027-01-09']), NOW)).toBe(2);
  });
});
