import { findNextAchievement, type Profile } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AchievementBadge } from './AchievementBadge';
import { AchievementProgressBar } from './AchievementProgressBar';

/** Renders nothing once every achievement is earned. */
export function NextAchievementCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const progress = findNextAchievement(profile);
  if (!progress) return null;

  const { code } = progress.achievement;
  const label = t('achievements.nextUp', { title: t(`achievements.titles.${code}`) });
  return (
    <Card>
      <Row gap="md">
        <AchievementBadge code={code} isEarned={false} size={48} />
        <Column isFlexible>
          <AchievementProgressBar label={label} progress={progress} />
        </Column>
      </Row>
    </Card>
  );
}
