import {
  ACHIEVEMENTS,
  DAY_MS,
  findNextAchievement,
  listAchievementProgress,
  listNewAchievementCodes,
  MEATS,
  STANDARD_CATEGORIES,
  STATE_CODES,
} from '../../src';
import { NOW } from '../fixtures';
import { summarizeVisits } from '../stats/statsFixtures';

function createDishFields(category: string, meat = 'veal') {
  return { dish: { name: null, category, meat } };
}

function listEarnedCodes(visitCount: number, createFields) {
  return listNewAchievementCodes(
    summarizeVisits(Array.from({ length: visitCount }, (_, index) => createFields(index))),
  );
}

it('defines 40 distinct codes', () => {
  expect(new Set(ACHIEVEMENTS.map(({ code }) => code)).size).toBe(40);
});

describe.each([
  [{ 'first-visit': 1, 'visits-5': 5, 'visits-10': 10, 'visits-25': 25 }, () => ({})],
  [{ 'visits-50': 50, 'visits-100': 100, 'visits-250': 250, 'same-shop-5': 5, 'same-shop-20': 20 }, () => ({})],
  [{ 'shops-3': 3, 'shops-10': 10, 'shops-25': 25, 'shops-50': 50 }, (index) => ({ shopId: `shop-${index}` })],
  [{ 'cities-3': 3, 'cities-10': 10 }, (index) => ({ municipalityKey: `0900000${index}`, city: 'Neustadt' })],
  [{ 'states-2': 2, 'states-4': 4, 'states-8': 8, 'states-16': 16 }, (index) => ({ state: STATE_CODES[index] })],
  [
    { 'streak-2': 2, 'streak-4': 4, 'streak-12': 12, 'streak-26': 26, 'streak-52': 52 },
    (index) => ({ visitedAtMs: NOW.getTime() - index * 7 * DAY_MS }),
  ],
  [{ 'first-durum': 1 }, () => createDishFields('durum')],
  [{ 'first-box': 1 }, () => createDishFields('box')],
  [{ 'first-plate': 1 }, () => createDishFields('plate')],
  [{ 'all-categories': 5 }, (index) => createDishFields(['other', ...STANDARD_CATEGORIES][index])],
  [{ 'all-meats': 4 }, (index) => createDishFields('doner', MEATS[index])],
  [{ 'veggie-5': 5 }, () => createDishFields('doner', 'veggie')],
  [{ 'first-photo': 1, 'photo-critic': 10 }, () => ({ photos: [{ id: 'photo-1' }, { id: 'photo-2' }] })],
  [{ 'comments-10': 10 }, () => ({ comment: 'Gut' })],
  [{ 'first-price': 1, 'prices-25': 25 }, () => ({ priceCents: 700 })],
  [{ 'weekend-10': 10 }, (index) => ({ visitedAtMs: Date.parse(index % 2 === 0 ? '2027-01-02' : '2027-01-03') })],
])('thresholds', (visitCountByCode, createFields) => {
  it.each(Object.entries(visitCountByCode))('earns %s with visit %i and not before', (code, visitCount) => {
    expect(listEarnedCodes(visitCount - 1, createFields)).not.toContain(code);
    expect(listEarnedCodes(visitCount, createFields)).toContain(code);
  });
});

it('earns only the count achievements with 10 plain visits on a Friday', () => {
  const codes = listEarnedCodes(10, () => ({ visitedAtMs: Date.parse('2027-01-08T23:59+01:00') }));

  expect(codes).toEqual(['first-visit', 'visits-5', 'visits-10', 'same-shop-5']);
});

it.each([
  ['00:00', ['night-owl']],
  ['03:59', ['night-owl']],
  ['04:00', ['early-bird']],
  ['09:59', ['early-bird']],
  ['10:00', []],
])('at %s in Berlin summer time earns %j', (time, expected) => {
  const codes = listEarnedCodes(1, () => ({ visitedAtMs: Date.parse(`2026-07-01T${time}+02:00`) }));

  expect(codes).toEqual(['first-visit', ...expected]);
});

describe('progress', () => {
  const profile = { ...summarizeVisits([{}, {}, {}]), achievementCodes: ['first-visit', 'night-owl'] };

  function findProgress(code: string) {
    return listAchievementProgress(profile).find(({ achievement }) => achievement.code === code);
  }

  it('does not earn an achievement twice', () => {
    expect(listNewAchievementCodes(profile)).toEqual([]);
  });

  it('shows the metric of a locked achievement', () => {
    expect(findProgress('visits-10')).toMatchObject({ isEarned: false, value: 3 });
  });

  it('keeps an achievement complete after its metric has fallen', () => {
    expect(findProgress('night-owl')).toMatchObject({ isEarned: true, value: 1 });
  });

  it('proposes the locked achievement that is nearest to completion', () => {
    expect(findNextAchievement(profile)).toMatchObject({ achievement: { code: 'visits-5' }, value: 3 });
  });

  it('proposes nothing once all are earned', () => {
    expect(findNextAchievement({ ...profile, achievementCodes: ACHIEVEMENTS.map(({ code }) => code) })).toBeNull();
  });
});
