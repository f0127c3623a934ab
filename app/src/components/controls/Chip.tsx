import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useServices } from '../../services/appServices';
import { createStylesHook, RADII, SPACING } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import type { Action } from './TextButton';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** `checkbox` in a multiple choice, where a selected chip shows a check mark; `radio` in a single choice. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { system } = useServices();
  const color = isSelected ? 'textInverse' : 'textSecondary';
  const leadingIcon = role === 'checkbox' && isSelected ? Check : icon;

  function handlePress(): void {
    system.triggerHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={SPACING.xs}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leadingIcon && <Icon icon={leadingIcon} size={16} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.surfaceInverse, borderColor: colors.surfaceInverse },
}));
