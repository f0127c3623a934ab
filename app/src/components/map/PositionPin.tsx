import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADII } from '../../theme';
import { Icon } from '../display/Icon';

const HEAD_SIZE_DP = 42;
const TIP_SIZE_DP = 8;

/** An overlay whose tip lies at the centre of its parent. */
export function PositionPin(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.pin}>
      <View style={styles.head}>
        <Icon icon={Utensils} size={18} color="textOnAccent" />
      </View>
      <View style={styles.stem} />
      <View style={styles.tip} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pin: {
    position: 'absolute',
    bottom: '50%',
    width: '100%',
    marginBottom: -TIP_SIZE_DP / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  head: {
    width: HEAD_SIZE_DP,
    height: HEAD_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surfaceInverse,
    backgroundColor: colors.accent,
  },
  stem: { width: 2, height: 10, backgroundColor: colors.surfaceInverse },
  tip: { width: TIP_SIZE_DP, height: TIP_SIZE_DP, borderRadius: RADII.pill, backgroundColor: colors.surfaceInverse },
}));
