import type { AchievementProgress } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { AppText } from '../display/AppText';
import { ProgressBar } from '../display/ProgressBar';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

interface AchievementProgressBarProps {
  label: string;
  progress: AchievementProgress;
}

export function AchievementProgressBar({ label, progress }: AchievementProgressBarProps): ReactNode {
  const { value, achievement } = progress;
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="label">{label}</AppText>
        </Column>
        <AppText variant="figureSmall" color="textMuted">{`${value}/${achievement.threshold}`}</AppText>
      </Row>
      <ProgressBar fraction={value / achievement.threshold} label={label} />
    </Column>
  );
}
