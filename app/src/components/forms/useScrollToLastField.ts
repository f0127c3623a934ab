import { useEffect, useRef, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Returns the `scrollRef` of a Screen, which scrolls to its end whenever the form's last field is refused. */
export function useScrollToLastField(
  isRefused: boolean,
  submitCount: number,
): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (isRefused) scrollRef.current?.scrollToEnd();
  }, [isRefused, submitCount]);

  return scrollRef;
}
