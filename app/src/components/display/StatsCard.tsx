import type { ReactNode } from 'react';
import { createStylesHook, MAX_FONT_SCALES, SPACING } from '../../theme';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { AppText } from './AppText';

export function StatsCard({ stats }: { stats: { label: string; value: string }[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value }, index) => (
        <Column key={label} accessible isFlexible style={[styles.cell, index > 0 && styles.dividedCell]}>
          <AppText variant="figureLarge" isCentered numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={MAX_FONT_SCALES.narrowCell}>
            {label}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: SPACING.md },
  cell: { paddingHorizontal: SPACING.xs },
  dividedCell: { borderStartWidth: 1, borderStartColor: colors.border },
  value: { fontSize: 19 },
}));
