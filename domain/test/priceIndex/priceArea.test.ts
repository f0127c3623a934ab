import { computeTrendChange, listTrendPoints, parseAreaId } from '../../src';
import { NOW } from '../fixtures';

describe('parseAreaId', () => {
  it.each([
    ['DE', { level: 'country', id: 'DE' }],
    ['DE-SN', { level: 'state', id: 'DE-SN' }],
    ['14713000', { level: 'city', id: '14713000' }],
    ['shop-osm-1', { level: 'shop', id: 'shop-osm-1', shopId: 'osm-1' }],
  ])('reads %s', (areaId, expected) => {
    expect(parseAreaId(areaId)).toEqual(expected);
  });

  it.each(['', 'DE-XX', '147', 'shop-', 'shop-a/b'])('reads the invalid id "%s" as Germany', (areaId) => {
    expect(parseAreaId(areaId)).toEqual({ level: 'country', id: 'DE' });
  });
});

describe('computeTrendChange', () => {
  it('compares the first and the last priced month of the last twelve', () => {
    const points = listTrendPoints({ '2026-01': 500, '2026-04': 700, '2026-08': 900, '2026-12': 750 }, NOW);

    expect(computeTrendChange(points)).toEqual({ deltaCents: 50, startMonth: '2026-04' });
  });

  it('returns null for a single priced month', () => {
    expect(computeTrendChange(listTrendPoints({ '2027-01': 700 }, NOW))).toBeNull();
  });
});
