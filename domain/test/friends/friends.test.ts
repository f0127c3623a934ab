import { createEmptyProfile, mergeVisitLists, omitInsertedVisits, rankProfiles } from '../../src';
import { createUserFixture, createVisitFixture, NOW } from '../fixtures';

function createProfile(id, dailyVisitCounts) {
  return { ...createEmptyProfile(createUserFixture({ id })), dailyVisitCounts };
}

function createVisits(...visitTimesMs) {
  return visitTimesMs.map((visitedAtMs) => createVisitFixture({ id: `visit-${visitedAtMs}`, visitedAtMs }));
}

describe('rankProfiles', () => {
  it('gives equal counts one rank and skips the next', () => {
    const profiles = Object.entries({ dana: 1, carol: 3, bob: 3, alice: 5 }).map(([id, count]) =>
      createProfile(id, { '2027-01-08': count }),
    );

    const actual = rankProfiles(profiles, NOW).map(({ rank, profile }) => `${rank} ${profile.id}`);

    expect(actual).toEqual(['1 alice', '2 bob', '2 carol', '4 dana']);
  });

  it.each([
    ['2026-12-11', 2],
    ['2026-12-10', 0],
  ])('on 2027-01-09, counts two visits of %s as %i', (date, expected) => {
    expect(rankProfiles([createProfile('alice', { [date]: 2 })], NOW)).toMatchObject([{ visitCount: expected }]);
  });
});

describe('mergeVisitLists', () => {
  it('interleaves complete lists, newest first', () => {
    const lists = [
      { visits: createVisits(9, 2), hasMore: false },
      { visits: createVisits(5), hasMore: false },
    ];

    expect(mergeVisitLists(lists)).toEqual({ visits: createVisits(9, 5, 2), limitingIndex: null });
  });

  it('ends with the incomplete list that ends first', () => {
    const lists = [
      { visits: createVisits(9, 2), hasMore: true },
      { visits: createVisits(8, 5), hasMore: true },
    ];

    expect(mergeVisitLists(lists)).toEqual({ visits: createVisits(9, 8, 5), limitingIndex: 1 });
  });
});

describe('omitInsertedVisits', () => {
  it.each([
    ['withholds a newer visit', [9, 5, 3], [5, 3], [5, 3]],
    ['withholds a backdated visit', [5, 4, 3], [5, 3], [5, 3]],
    ['appends an older visit', [5, 3, 1], [5, 3], [5, 3, 1]],
    ['drops a removed visit', [3], [5, 3], [3]],
    ['fills an empty list', [9], [], [9]],
  ])('%s', (_title, current, displayed, expected) => {
    expect(omitInsertedVisits(createVisits(...current), createVisits(...displayed))).toEqual(createVisits(...expected));
  });
});
