import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Divider } from './Divider';
import { ListCell } from './ListCell';
import { useBottomInset } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** `gap` between cards, `divider` between rows. */
  separator: 'gap' | 'divider';
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A virtualized list with the screen's margins, for `<Screen isScrollable={false}>`. */
export function ScreenList<Item>({ separator, onRefresh, ...listProps }: ScreenListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.xl;
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={separator === 'gap' ? Gap : Divider}
      contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm, paddingBottom }}
      {...(onRefresh && refreshProps)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING.md },
});
