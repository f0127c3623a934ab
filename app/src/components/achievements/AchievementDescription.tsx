import { ACHIEVEMENTS, type AchievementCode } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../display/AppText';

/** Built from the metric and the threshold, so that the text cannot differ from the rule. */
export function AchievementDescription({ code }: { code: AchievementCode }): ReactNode {
  const { t } = useTranslation();
  const achievement = ACHIEVEMENTS.find((definition) => definition.code === code);
  if (!achievement) return null;

  return (
    <AppText color="textSecondary" isCentered>
      {t(`achievements.descriptions.${achievement.metric}`, { count: achievement.threshold })}
    </AppText>
  );
}
