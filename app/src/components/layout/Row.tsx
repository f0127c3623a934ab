import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, type ColumnProps } from './Column';

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
}

export function Row({ align = 'center', isWrapping, style, ...columnProps }: RowProps): ReactNode {
  return <Column {...columnProps} align={align} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
