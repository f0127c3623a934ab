import { GERMANY_BOUNDS, isWithinBounds, STATE_CODES } from '../../src';
import { STATE_OUTLINES } from '../../src/geography/stateOutlines';
import { listDistricts, listTowns } from '../../src/geography/towns';

describe('listTowns', () => {
  it('lists the largest cities first, by their German names', () => {
    const largestTowns = listTowns().slice(0, 4);

    expect(largestTowns.map(({ name }) => name)).toEqual(['Berlin', 'Hamburg', 'München', 'Köln']);
  });

  it('keeps the leading zero of a key and the English name as an alias', () => {
    const munich = listTowns().find(({ aliases }) => aliases.includes('Munich'));

    expect(munich).toMatchObject({ municipalityKey: '09162000', name: 'München', state: 'DE-BY', lat: 48.137 });
  });

  it('has one town for each of the 11,084 municipality keys', () => {
    expect(new Set(listTowns().map(({ municipalityKey }) => municipalityKey)).size).toBe(11_084);
  });

  it('has no town outside Germany', () => {
    expect(listTowns().filter((town) => !isWithinBounds(town, GERMANY_BOUNDS))).toEqual([]);
  });
});

describe('listDistricts', () => {
  it.each([
    ['Neukölln', 'Berlin'],
    ['Köpenick', 'Berlin'],
    ['Hamburg-Nord', 'Hamburg'],
    ['Pempelfort', 'Düsseldorf'],
    ['Burglesum', 'Bremen'],
  ])('lists %s once, as a district of %s', (name, city) => {
    expect(listDistricts().filter((district) => district.name === name)).toMatchObject([{ city }]);
  });
});

it('has an outline for each state', () => {
  const outlines = STATE_OUTLINES.features.filter(({ geometry }) => geometry.coordinates[0][0].length > 4);

  expect(outlines.map(({ properties }) => properties.state).sort()).toEqual([...STATE_CODES].sort());
});
