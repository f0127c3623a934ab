it('uses the six Arabic plural forms on a runtime without Intl.PluralRules', () => {
  delete Intl.PluralRules;
  const { i18n } = jest.requireActual('../../src/i18n/i18n');

  const actual = [0, 1, 2, 3, 11, 100].map((count) => i18n.t('common.age.days', { lng: 'ar', count }));

  expect(actual).toEqual(['اليوم', 'قبل يوم', 'قبل يومين', 'قبل 3 أيام', 'قبل 11 يومًا', 'قبل 100 يوم']);
});
