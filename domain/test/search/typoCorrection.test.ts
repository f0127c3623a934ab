import { findNames, indexShops, indexTowns } from './searchDriver';

describe('text without a match', () => {
  it.each([
    ['a missing letter', 'hmburg'],
    ['a missing letter before the last', 'hambug'],
    ['an extra letter', 'hammburg'],
    ['an extra last letter', 'hamburgg'],
    ['a wrong first letter', 'jamburg'],
    ['a wrong last letter', 'hamburk'],
    ['swapped letters', 'hambrug'],
    ['swapped first letters', 'ahmburg'],
    ['swapped last letters', 'hambugr'],
  ])('is corrected for %s', (_, text) => {
    expect(findNames(indexTowns({ name: 'Hamburg' }), text)).toEqual(['Hamburg']);
  });

  it.each(['mustafs', 'mustafs berlin', 'gemüse berln'])('finds a shop for %j', (text) => {
    expect(findNames(indexShops({ name: 'Mustafas Gemüse Kebap' }, {}), text)).toEqual(['Mustafas Gemüse Kebap']);
  });

  it('is corrected while a long word is unfinished', () => {
    expect(findNames(indexTowns({ name: 'Düsseldorf' }), 'düseldo')).toEqual(['Düsseldorf']);
  });

  it('is corrected to the larger of two similar towns', () => {
    const entries = indexTowns({ name: 'Kastl', population: 2500 }, { name: 'Kassel', population: 200_000 });

    expect(findNames(entries, 'kassl')).toEqual(['Kassel']);
  });

  it('is corrected to a complete word rather than to the start of a larger town', () => {
    const entries = indexTowns({ name: 'Neustadtgödens', population: 9000 }, { name: 'Neustadt' });

    expect(findNames(entries, 'neusatdt')[0]).toBe('Neustadt');
  });

  it('is corrected to the word that fits the other words', () => {
    const entries = indexTowns({ name: 'Hamburg', population: 1_800_000 }, { name: 'Homburg', state: 'DE-HE' });

    expect(findNames(entries, 'hmburg hessen')).toEqual(['Homburg']);
  });

  it.each([
    ['a word of four letters', 'kölm'],
    ['two typos in a word', 'hmabrug'],
    ['a postcode', '10998'],
    ['correctly spelled words', 'kanal homburg'],
    ['a word of 5,000 letters', 'x'.repeat(5000)],
  ])('is not corrected for %s', (_, text) => {
    const towns = indexTowns({ name: 'Köln' }, { name: 'Hamburg' }, { name: 'Homburg' });

    expect(findNames([...towns, ...indexShops({ postcode: '10999', city: 'Hamburg' })], text)).toEqual([]);
  });
});

describe('text with a match', () => {
  it('lists a city that is one typo away first', () => {
    const entries = [
      ...indexTowns({ name: 'München', population: 100_000 }),
      ...indexShops({ name: 'Münchner Grill' }),
    ];

    expect(findNames(entries, 'münchn')).toEqual(['München', 'Münchner Grill']);
  });

  it('lists a city once when the text is also a part of its name', () => {
    expect(findNames(indexTowns({ name: 'Hamburg', population: 100_000 }), 'amburg')).toEqual(['Hamburg']);
  });

  it('does not list a smaller town that is one typo away', () => {
    const entries = [...indexTowns({ name: 'München', population: 99_999 }), ...indexShops({ name: 'Münchner Grill' })];

    expect(findNames(entries, 'münchn')).toEqual(['Münchner Grill']);
  });

  it('does not correct a known word', () => {
    const entries = [...indexTowns({ name: 'Hagen', population: 100_000 }), ...indexShops({ name: 'Hafen Kebap' })];

    expect(findNames(entries, 'hafen')).toEqual(['Hafen Kebap']);
  });

  it("does not correct the start of a town's name", () => {
    const entries = indexTowns({ name: 'Schwerin', population: 100_000 }, { name: 'Schweinfurt' });

    expect(findNames(entries, 'schwein')).toEqual(['Schweinfurt']);
  });
});
