import { createDistrictEntries } from '../../src';
import { BERLIN } from '../fixtures';
import { findIds, findNames, findResults, indexShops, indexTowns, ORIGIN } from './searchDriver';

describe('towns', () => {
  it('ranks an exact match above a larger town', () => {
    const entries = indexTowns({ name: 'Hallenberg', population: 9000 }, { name: 'Halle', population: 10 });

    expect(findNames(entries, 'halle')).toEqual(['Halle', 'Hallenberg']);
  });

  it('ranks equal matches by population', () => {
    const entries = indexTowns({ name: 'Munster', population: 15_000 }, { name: 'Münster', population: 310_000 });

    expect(findNames(entries, 'muenster')).toEqual(['Münster', 'Munster']);
  });

  it('selects among towns of one name by state', () => {
    const entries = indexTowns({ name: 'Münster' }, { name: 'Münster', state: 'DE-HE' });

    expect(findIds(entries, 'Münster, Hessen')).toEqual(['town-1']);
  });

  it.each(['munich', 'mun'])('finds a town with an alias once for %j', (text) => {
    expect(findNames(indexTowns({ name: 'München', aliases: ['Munich'] }), text)).toEqual(['München']);
  });

  it('keeps the ten largest matches and still lists shops', () => {
    const towns = Array.from({ length: 12 }, (_, index) => ({ name: 'Kanalhausen', population: index }));

    const ids = findIds([...indexTowns(...towns), ...indexShops({ name: 'Kanal Grill' })], 'kanal');

    expect([ids[0], ...ids.slice(9)]).toEqual(['town-11', 'town-2', 'shop-0']);
  });
});

it.each(['kreuzberg', 'berlin kreuzb'])('finds a district for %j', (text) => {
  const entries = createDistrictEntries([{ ...ORIGIN, ...BERLIN, name: 'Kreuzberg', population: 0 }]);

  expect(findNames(entries, text)).toEqual(['Kreuzberg']);
});

describe('shops', () => {
  it.each([
    ['istanbul', 'İstanbul Grill'],
    ['isik', 'Işık Döner'],
    ['grill istanbul', 'İstanbul Grill'],
    ['istanbul berlin', 'İstanbul Grill'],
    ['dönerhaus', 'Döner Haus'],
    ['döner haus', 'Dönerhaus'],
    ['haus', 'Dönerhaus'],
    ['prime166 berlin', 'Prime166'],
    ['kebap 4', 'Kebap 44'],
    ['kebap 44 berlin', 'Gemüse Kebap 44'],
  ])('matches %j with %j', (text, name) => {
    expect(findNames(indexShops({ name }, { name: 'Kanal Imbiss' }), text)).toEqual([name]);
  });

  it('ranks equal matches by distance', () => {
    expect(findIds(indexShops({ lat: 53 }, { lat: 52.5 }), 'kanal')).toEqual(['shop-1', 'shop-0']);
  });

  it.each([
    ['an exact name', { name: 'Kanal' }, { name: 'Kanal Grill' }],
    ['a name', { name: 'Am Kanal' }, { name: 'Grill', street: 'Kanalweg' }],
  ])('ranks %s far away above 25 weaker matches nearby', (_, distantShop, nearShop) => {
    const entries = indexShops({ ...distantShop, lat: 48 }, ...Array(25).fill(nearShop));

    expect(findResults(entries, 'kanal').find(({ kind }) => kind === 'shop').id).toBe('shop-0');
  });

  it('ranks a town above a shop of the same name', () => {
    const entries = [...indexShops({ name: 'Soest' }), ...indexTowns({ name: 'Soest' })];

    expect(findIds(entries, 'soest')).toEqual(['town-0', 'shop-0']);
  });

  it('does not match three letters inside a name', () => {
    expect(findNames(indexShops({ name: 'Istanbul Meze' }), 'ulm')).toEqual([]);
  });

  it.each(['', '  ', '.*', '('])('finds nothing for %j', (text) => {
    expect(findNames(indexShops({}), text)).toEqual([]);
  });
});

describe('addresses', () => {
  it.each(['karl marx str', 'Karl-Marx-Strasse', 'karl marx stras', 'karlmarxstr', 'Karl-Marx-Str. 200, Berlin'])(
    'finds a street once for %j',
    (text) => {
      const entries = [...indexShops({ street: 'Karl-Marx-Straße 5' }), ...indexShops({ street: 'Karl-Marx-Str. 7' })];

      const streets = findResults(entries, text).filter((result) => result.kind === 'street');

      expect(streets).toMatchObject([{ name: 'Karl-Marx-Straße' }]);
    },
  );

  it.each(['hauptstr 5 berlin', 'Hauptstr.5', 'hauptstr5', 'Berlin, Haupt Straße 5 a', 'Hauptstraße 5a, 10827 Berlin'])(
    'finds the shop at the address %j, then its street',
    (text) => {
      const entries = indexShops(
        { name: 'Number 52', street: 'Hauptstraße 52', postcode: '10827' },
        { name: 'Kanal Grill', street: 'Hauptstraße 5a', postcode: '10827' },
      );

      expect(findNames(entries, text)).toEqual(['Kanal Grill', 'Hauptstraße']);
    },
  );

  it('excludes the same address in another city', () => {
    expect(findNames(indexShops({ street: 'Hauptstraße 5', city: 'Soest' }), 'hauptstr 5 berlin')).toEqual([]);
  });

  it.each([
    ['Uferweg 12 a', 'Uferweg'],
    ['Uferweg 31-33', 'Uferweg'],
    ['Uferweg', 'Uferweg'],
    ['Straße des 17. Juni 135', 'Straße des 17. Juni'],
  ])('derives from %j the street %j', (street, expected) => {
    expect(findNames(indexShops({ street }), expected)[0]).toBe(expected);
  });

  it('finds a postcode, then its shops', () => {
    expect(findNames(indexShops({ postcode: '10999' }, { postcode: '10827' }), '10999')).toEqual([
      '10999',
      'Kanal Grill',
    ]);
  });
});
