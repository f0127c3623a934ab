import type { ReactNode } from 'react';
import { createStylesHook, RADII, SPACING } from '../../theme';
import { Column, type ColumnProps } from './Column';

export function Card({ style, ...columnProps }: ColumnProps): ReactNode {
  const styles = useStyles();
  return <Column {...columnProps} style={[styles.card, style]} />;
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  card: { ...elevation.card, backgroundColor: colors.surface, borderRadius: RADII.card, padding: SPACING.lg },
}));
