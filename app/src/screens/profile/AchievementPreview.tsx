import {
  ACHIEVEMENTS,
  findNextAchievement,
  listAchievementProgress,
  type AchievementProgress,
  type Profile,
} from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AchievementGrid, useAchievementColumnCount } from '../../components/achievements/AchievementGrid';
import { TextButton } from '../../components/controls/TextButton';
import { Section } from '../../components/layout/Section';
import { useStackNavigation } from '../../routes';

/** Returns the most recently earned achievements, then the next one, then locked ones to fill `itemCount`. */
function listPreviewItems(profile: Profile, itemCount: number): AchievementProgress[] {
  const items = listAchievementProgress(profile);
  const nextCode = findNextAchievement(profile)?.achievement.code;
  const featuredItems = [...profile.achievementCodes, nextCode]
    .flatMap((code) => items.filter((item) => item.achievement.code === code))
    .slice(-itemCount);
  return [...new Set([...featuredItems, ...items])].slice(0, itemCount);
}

export function AchievementPreview({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const columnCount = useAchievementColumnCount();
  const label = t('achievements.showAll', { value: profile.achievementCodes.length, total: ACHIEVEMENTS.length });

  return (
    <Section
      title={t('achievements.title')}
      trailing={<TextButton label={label} onPress={() => navigation.navigate('Achievements')} />}
    >
      <AchievementGrid userId={profile.id} items={listPreviewItems(profile, columnCount)} />
    </Section>
  );
}
