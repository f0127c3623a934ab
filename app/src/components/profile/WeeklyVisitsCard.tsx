import { getCurrentStreakWeeks, listWeeklyVisitCounts, type Profile } from '@drehpunkt/domain';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import { AppText } from '../display/AppText';
import { Tag } from '../display/Tag';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { WeeklyBarChart } from './WeeklyBarChart';

/** The bars of the current streak are highlighted. */
export function WeeklyVisitsCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const weeks = listWeeklyVisitCounts(profile, now);
  const streakWeekCount = getCurrentStreakWeeks(profile, now);
  const streakWeeks = weeks
    .filter((week) => week.visitCount > 0)
    .reverse()
    .slice(0, streakWeekCount);

  return (
    <Card gap="sm">
      <Row gap="xs" justify="space-between" isWrapping>
        <AppText role="heading" variant="bodyStrong">
          {t('profile.chart.title')}
        </AppText>
        {streakWeekCount > 0 ? (
          <Tag tone="accent" icon={Flame} label={t('profile.currentStreak', { count: streakWeekCount })} />
        ) : (
          <Tag label={t('profile.noStreak')} />
        )}
      </Row>
      <WeeklyBarChart weeks={weeks} isHighlighted={(week) => streakWeeks.includes(week)} />
      <Row gap="xs" justify="space-between" isWrapping>
        <AppText variant="caption" color="textMuted">
          {t('profile.chart.range', { count: weeks.length })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('profile.longestStreak', { count: profile.metrics.longestStreakWeeks })}
        </AppText>
      </Row>
    </Card>
  );
}
