import { useEffect, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, DURATIONS_MS, RADII, SPACING } from '../../theme';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { dismissToast, useToastStore } from './toastStore';

const TOAST_DURATION_MS = 4500;
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;
/** Clears the map's search bar and filter chips. */
const TOP_OFFSET = 118;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function runAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  const offset = toast.edge === 'top' ? { top: insets.top + TOP_OFFSET } : { bottom: insets.bottom + BOTTOM_OFFSET };

  return (
    <KeyboardStickyView
      enabled={toast.edge === 'bottom'}
      style={[styles.container, !toast.action && styles.passive, offset]}
    >
      <Animated.View entering={FadeInDown.duration(DURATIONS_MS.panel)} style={styles.toast}>
        <AppText variant="caption" color="textInverse" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && <TextButton label={toast.action.label} color="textInverse" onPress={runAction} />}
      </Animated.View>
    </KeyboardStickyView>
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
