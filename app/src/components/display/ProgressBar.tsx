import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADII } from '../../theme';

/** `fraction` is in [0, 1]. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(fraction, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
