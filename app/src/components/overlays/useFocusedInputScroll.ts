import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type Ref } from 'react';
import { TextInput, type LayoutChangeEvent, type View } from 'react-native';
import { SIZES } from '../../theme';

interface MeasuredViewProps<Instance> {
  ref: Ref<Instance>;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface FocusedInputScroll {
  scrollViewProps: MeasuredViewProps<BottomSheetScrollViewMethods>;
  contentProps: MeasuredViewProps<View>;
}

/** Keeps the focused input above a sheet's footer. BottomSheet shrinks to fit above the keyboard, but does not scroll. */
export function useFocusedInputScroll(footerHeight: number): FocusedInputScroll {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(Infinity);

  function scrollToFocusedInput(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offsetY = top + height + SIZES.fieldClearance + footerHeight - viewportHeightRef.current;
      if (offsetY > 0) scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
    });
  }

  function handleViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: handleViewportLayout },
    contentProps: { ref: contentRef, onLayout: scrollToFocusedInput },
  };
}
