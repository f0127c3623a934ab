import { normalizeSearchText } from '../../src';

it.each([
  ['muenster', 'Münster'],
  ['munster', 'Münster'],
  ['MÜNSTER', 'Münster'],
  ['Mu\u0308nster', 'Münster'],
  ['soest', 'Soest'],
  ['giessen', 'GIEẞEN'],
  ['karl marx str', 'Karl-Marx-Straße'],
  ['Karl-Marx-Str.', 'Karl-Marx-Straße'],
  ['Karl-Marx-Strasse', 'Karl-Marx-Straße'],
  ['istanbul grill', 'İstanbul Grill'],
  ['isik doner', 'Işık Döner'],
  ['mustafas gemuese kebab', 'Mustafa’s Gemüse Kebap'],
  ['١٠٩٩٩', '10999'],
  ['\u200F  Bad\u00A0Tölz\n', 'Bad Tölz'],
  ['اخن', 'آخِن'],
])('normalizes %j like %j', (typedText, name) => {
  expect(normalizeSearchText(typedText)).toBe(normalizeSearchText(name));
});

it.each([
  ['Frankfurt (Oder)', 'frankfurt oder'],
  ['مطعم الشام', 'مطعم الشام'],
  ['बर्लिन', 'बर्लिन'],
  ['🥙 .*(', ''],
])('reduces %j to the words %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
