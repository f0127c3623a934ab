import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Row } from './Row';

/** Puts two children at opposite ends of a line, or the second below the first if they do not fit. */
export function SplitRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row justify="space-between" isWrapping style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
});
