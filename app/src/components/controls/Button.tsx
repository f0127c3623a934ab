import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, RADII, SIZES, SPACING, useTheme, type ColorName } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import type { Action } from './TextButton';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'inverse' | 'danger' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'textOnAccent',
  secondary: 'textPrimary',
  inverse: 'textInverse',
  danger: 'textInverse',
  plain: 'accentText',
};

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isLoading || isDisabled}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, isDisabled && styles.disabled, style]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : icon && <Icon icon={icon} color={color} />}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: SIZES.touchTarget },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1.5, borderColor: colors.textPrimary },
  inverse: { backgroundColor: colors.surfaceInverse },
  danger: { backgroundColor: colors.danger },
  plain: { backgroundColor: 'transparent' },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
}));
