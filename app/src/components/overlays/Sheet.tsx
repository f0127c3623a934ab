import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';
import { createStylesHook, DURATIONS_MS, RADII, SPACING } from '../../theme';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';
import { useModalProps } from './modalStore';
import { useBackHandler } from './useBackHandler';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const ANIMATION = { duration: DURATIONS_MS.panel };

export const IsInsideSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** Called for a backdrop press, Android's back button and a downward drag. */
  onClose: () => void;
  title: string;
  /** Shown at the end of the title row. */
  headerAction?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Pass `false` when the content has its own drag gesture, or when `onClose` may keep the sheet open. */
  isDraggable?: boolean;
  children?: ReactNode;
}

/**
 * Renders above the navigator, and therefore only while its screen is focused. Its content cannot read contexts that a
 * screen provides, and receives props one commit late: a text input must keep its value in the content, as
 * `FormTextField` does, or each keystroke is first reverted, which moves the caret.
 */
export function Sheet(props: SheetProps): ReactNode {
  const sheetId = useId();
  const isOpen = useIsFocused() && props.isOpen;
  const [wasRecentlyOpen] = useDebounce(isOpen, DURATIONS_MS.panel);
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  // Each opening gets a new panel, because a panel that is still closing would report that as the user's close.
  if (isOpen !== opening.isOpen) setOpening({ isOpen, count: isOpen ? opening.count + 1 : opening.count });
  if (!isOpen && !wasRecentlyOpen) return null;

  // The panels of all sheets are siblings in the portal host, which puts a new portal on top.
  return (
    <Portal key={opening.count}>
      <SheetPanel key={`${sheetId}-${opening.count}`} {...props} isOpen={isOpen} />
    </Portal>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  headerAction,
  footer,
  isDraggable = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalProps = useModalProps(isOpen);
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewProps, contentProps } = useFocusedInputScroll(footerHeight);
  const animatedIndex = useSharedValue(-1);
  const backdropOpacity = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useBackHandler(isOpen, onClose);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View
      {...modalProps}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropOpacity]}>
        <Pressable role="button" aria-label={t('common.actions.close')} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={insets.top + SPACING.lg}
        enablePanDownToClose={isDraggable}
        enableContentPanningGesture={isDraggable}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        <IsInsideSheetContext value>
          <BottomSheetScrollView {...scrollViewProps} keyboardShouldPersistTaps="handled">
            {/* The sheet is as tall as its scroll content, which therefore reserves the footer's height. */}
            <View {...contentProps} style={[styles.content, { paddingBottom: footerHeight + SPACING.sm }]}>
              <Row gap="md" justify="space-between">
                <AppText role="heading" variant="heading" style={styles.title}>
                  {title}
                </AppText>
                {headerAction}
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
          <View
            style={[styles.footer, { marginTop: -footerHeight, paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </IsInsideSheetContext>
      </BottomSheet>
    </View>
  );
}

// The library's own background and handle announce themselves to screen readers in English.
function SheetBackground(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  background: {
    backgroundColor: colors.background,
    borderRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  title: { fontSize: 24, lineHeight: 34 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
}));
