import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStylesHook, RADII, SIZES, type ColorName } from '../../theme';
import { CountBadge } from '../display/CountBadge';
import { Icon } from '../display/Icon';
import type { Action } from './TextButton';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  /** `floating` is for buttons over the map or a photo. */
  variant?: 'outlined' | 'floating' | 'plain';
  color?: ColorName;
  isFilled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  label,
  onPress,
  variant = 'outlined',
  badgeCount = 0,
  ...iconProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, styles[variant]]}>
      <Icon {...iconProps} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  floating: { ...elevation.floating, backgroundColor: colors.surface },
  plain: { backgroundColor: 'transparent' },
}));
