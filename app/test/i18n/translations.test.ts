import { ERROR_CODES, LANGUAGES } from '@drehpunkt/domain';
import { i18n } from '../../src/i18n/i18n';
import { RESOURCES } from '../../src/i18n/resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function getTexts(language) {
  return Object.fromEntries(flattenEntries(RESOURCES[language].translation));
}

/** A plural form may spell out its number, so `count` is optional. */
function listPlaceholders(text = '') {
  const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

const englishTexts = getTexts('en');

describe.each(LANGUAGES)('%s', (language) => {
  it('has the English keys, each in every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(Object.keys(getTexts(language)).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the English placeholders', () => {
    const mismatches = Object.entries(getTexts(language)).filter(
      ([key, text]) => listPlaceholders(text) !== listPlaceholders(englishTexts[key.replace(PLURAL_SUFFIX, '_other')]),
    );

    expect(mismatches).toEqual([]);
  });
});

it('has a message for exactly the declared error codes', () => {
  expect(Object.keys(RESOURCES.en.translation.errors).sort()).toEqual([...ERROR_CODES].sort());
});

it.each(['<b>', '{{minutes}}', '$t(common.loading)', 'a\nb', '$&'])(
  'interpolates the user text %j as typed',
  (email) => {
    expect(i18n.t('auth.code.message', { lng: 'en', email, minutes: 10 })).toBe(
      `We sent a code to ${email}. It’s valid for 10 minutes.`,
    );
  },
);

it.each([
  ['de', 'vor 1.200 Tagen'],
  ['ar', 'قبل 1,200 يوم'],
])('groups the digits of an interpolated number in %s', (lng, expected) => {
  expect(i18n.t('common.age.days', { lng, count: 1200 })).toBe(expected);
});
