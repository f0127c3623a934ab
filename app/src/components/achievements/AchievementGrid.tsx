import { type AchievementProgress, splitIntoChunks } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';
import { AchievementBadge } from './AchievementBadge';
import { AchievementSheet } from './AchievementSheet';

/** Fits the longest single word of a title at 100% text size. */
const MIN_CELL_WIDTH = 82;

export function useAchievementColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(2, Math.floor((width - 2 * SPACING.screen) / (MIN_CELL_WIDTH * fontScale)));
}

interface AchievementGridProps {
  /** Whose achievements these are. */
  userId: string;
  items: AchievementProgress[];
}

/** Pressing a badge opens its detail sheet. */
export function AchievementGrid({ userId, items }: AchievementGridProps): ReactNode {
  const { t } = useTranslation();
  const columnCount = useAchievementColumnCount();
  const [sheet, setSheet] = useState<{ progress: AchievementProgress; isOpen: boolean }>();

  function renderCell(progress: AchievementProgress): ReactNode {
    const { achievement, isEarned } = progress;
    const title = t(`achievements.titles.${achievement.code}`);
    return (
      <Touchable
        key={achievement.code}
        aria-label={`${title}, ${t(isEarned ? 'achievements.earned' : 'achievements.locked')}`}
        onPress={() => setSheet({ progress, isOpen: true })}
        style={[styles.cell, { width: `${100 / columnCount}%` }]}
      >
        <AchievementBadge code={achievement.code} isEarned={isEarned} size={68} />
        <AppText variant="caption" color={isEarned ? 'textSecondary' : 'textMuted'} isCentered>
          {title}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      {splitIntoChunks(items, columnCount).map((row, rowIndex) => (
        <Row key={rowIndex} align="flex-start">
          {row.map(renderCell)}
        </Row>
      ))}
      {sheet && (
        <AchievementSheet
          key={sheet.progress.achievement.code}
          {...sheet}
          userId={userId}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
});
