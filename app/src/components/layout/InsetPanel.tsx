import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { AppText } from '../display/AppText';
import { type Tone, TONE_COLORS } from '../display/tones';
import { Column } from './Column';

interface InsetPanelProps {
  label?: string;
  tone?: Tone;
  children: ReactNode;
}

/** A tinted area inside a card. */
export function InsetPanel({ label, tone = 'neutral', children }: InsetPanelProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <Column gap="xs" style={[styles.panel, { backgroundColor: colors[background] }]}>
      {label ? (
        <AppText variant="captionStrong" color={foreground}>
          {label}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, borderRadius: RADII.field },
});
