import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, ThemeProvider, useTheme } from '../../theme';
import { Column } from '../layout/Column';

/** Darkens the photo below it and centers `children`, which get the dark theme. */
export function PhotoScrim({ children }: { children: ReactNode }): ReactNode {
  const { language } = useTheme();
  return (
    <ThemeProvider colorScheme="dark" language={language}>
      <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.scrim]}>
        {children}
      </Column>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  scrim: { padding: SPACING.xs, backgroundColor: 'rgba(0, 0, 0, 0.62)' },
});
