import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList. Its `onLayout` captures the cell's index and throws if the list has shrunk
 * past it before the event arrives (Shopify/flash-list#2291), so an event goes to the current handler only.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
