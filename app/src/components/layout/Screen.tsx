import { useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, SIZES, SPACING } from '../../theme';
import { Column } from './Column';
import { useBottomInset } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** `false` for content that scrolls and sets its margins itself, such as a list. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SIZES.fieldClearance}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column isFlexible>{children}</Column>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
}));
