import { useEffect, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, DURATIONS_MS, RADII, SPACING } from '../../theme';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { dismissToast, useToastStore, type Toast } from './toastStore';

const TOAST_DURATION_MS = 4500;
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

/** Dismisses every toast after its duration, and renders those at the bottom edge. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast?.edge !== 'bottom') return null;

  return (
    <KeyboardStickyView
      style={[styles.container, !toast.action && styles.passive, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <ToastView {...toast} />
    </KeyboardStickyView>
  );
}

export function ToastView({ message, action }: Toast): ReactNode {
  const styles = useStyles();

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeInDown.duration(DURATIONS_MS.panel)} style={styles.toast}>
      <AppText variant="caption" color="textInverse" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton label={action.label} color="textInverse" onPress={runAction} />}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  container: { position: 'absolute', start: SPACING.screen, end: SPACING.screen },
  passive: { pointerEvents: 'none' },
  toast: {
    ...elevation.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceInverse,
  },
  message: { flex: 1, fontSize: 14, paddingVertical: 14 },
}));
