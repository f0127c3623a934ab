import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, RADII, SPACING } from '../../theme';
import { AppText } from './AppText';

/** Sits on the top end corner of its parent and renders nothing for 0. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={[styles.badge, style]}>
      <AppText variant="tab" color="textOnAccent" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -4,
    end: -4,
    minWidth: 20,
    height: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
