import { DEFAULT_ORDER, formatOrderSentences } from '../../src';

function formatBothLanguages(overrides, startIndex, endIndex?) {
  return ['de', 'tr'].map((language) =>
    formatOrderSentences({ ...DEFAULT_ORDER, ...overrides }, language)
      .slice(startIndex, endIndex)
      .join(' '),
  );
}

it.each([
  ['doner', 'veal', 'Einen Döner mit Kalbfleisch, bitte.', 'Bir ekmek arası dana döner, lütfen.'],
  ['durum', 'chicken', 'Einen Dürüm mit Hähnchen, bitte.', 'Bir tavuk döner dürüm, lütfen.'],
  ['box', 'lamb', 'Eine Dönerbox mit Lammfleisch, bitte.', 'Bir kutu kuzu döner, lütfen.'],
  ['box', 'veggie', 'Eine vegetarische Dönerbox, bitte.', 'Bir kutu vejetaryen döner, lütfen.'],
  ['plate', 'veggie', 'Einen vegetarischen Dönerteller, bitte.', 'Bir porsiyon vejetaryen döner, lütfen.'],
])('names a %s with %s', (category, meat, expectedGerman, expectedTurkish) => {
  expect(formatBothLanguages({ category, meat }, 0, 1)).toEqual([expectedGerman, expectedTurkish]);
});

it.each([
  [[], 'Ohne Soße.', 'Sos olmasın.'],
  [['hot'], 'Mit scharfer Soße.', 'Acı sos olsun.'],
  [['garlic', 'hot'], 'Mit Knoblauchsoße und scharfer Soße.', 'Sarımsaklı sos ve acı sos olsun.'],
  [['herb', 'curry', 'mango'], 'Mit Kräutersoße, Currysoße und Mangosoße.', 'Otlu sos, köri sosu ve mango sosu olsun.'],
])('lists the sauces %j', (sauces, expectedGerman, expectedTurkish) => {
  expect(formatBothLanguages({ sauces }, 1, 2)).toEqual([expectedGerman, expectedTurkish]);
});

it.each([
  [[], 'Ohne Salat.', 'Salata olmasın.'],
  [['tomato', 'cucumber'], 'Vom Salat nur Tomaten und Gurken.', 'Salatadan sadece domates ve salatalık olsun.'],
  [DEFAULT_ORDER.salad, 'Salat komplett.', 'Bütün salatalardan olsun.'],
])('describes the salad %j', (salad, expectedGerman, expectedTurkish) => {
  expect(formatBothLanguages({ salad }, 2, 3)).toEqual([expectedGerman, expectedTurkish]);
});

it.each([
  [[], 'Ohne Zwiebeln, Chili und Käse.', 'Soğan, pul biber ve peynir olmasın.'],
  [['cheese'], 'Mit Käse. Ohne Zwiebeln und Chili.', 'Peynir olsun. Soğan ve pul biber olmasın.'],
  [['onion', 'chili', 'cheese'], 'Mit Zwiebeln, Chili und Käse.', 'Soğan, pul biber ve peynir olsun.'],
])('requests the toppings %j and declines the others', (toppings, expectedGerman, expectedTurkish) => {
  expect(formatBothLanguages({ toppings }, 3)).toEqual([expectedGerman, expectedTurkish]);
});
