import { ACHIEVEMENTS, LANGUAGES } from '@drehpunkt/domain';
import { ACHIEVEMENT_ICONS } from '../../src/components/achievements/achievementIcons';
import { i18n } from '../../src/i18n/i18n';

it('has a distinct icon for each achievement', () => {
  expect(new Set(ACHIEVEMENTS.map(({ code }) => ACHIEVEMENT_ICONS[code])).size).toBe(40);
});

it.each(LANGUAGES)('has a distinct title for each achievement in %s', (lng) => {
  expect(new Set(ACHIEVEMENTS.map(({ code }) => i18n.t(`achievements.titles.${code}`, { lng }))).size).toBe(40);
});
