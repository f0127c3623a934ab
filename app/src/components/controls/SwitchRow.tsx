import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useServices } from '../../services/appServices';
import { createStylesHook, DURATIONS_MS, RADII, useTheme } from '../../theme';
import { ListRow } from '../layout/ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: DURATIONS_MS.press } as const;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { system } = useServices();
  const travel = useTheme().isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;

  function toggleValue(): void {
    system.triggerHaptic('selection');
    onChange(!value);
  }

  const track = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          value && styles.activeThumb,
          THUMB_TRANSITION,
          { transform: [{ translateX: value ? travel : 0 }] },
        ]}
      />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={toggleValue}>
      <ListRow title={title} subtitle={subtitle} trailing={track} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, colorScheme }) => ({
  track: { width: 52, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.surfaceInverse },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    backgroundColor: colorScheme === 'dark' ? colors.textMuted : colors.surface,
  },
  activeThumb: { backgroundColor: colors.surface },
}));
