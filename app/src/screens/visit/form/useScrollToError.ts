import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { VisitFormState } from './useVisitForm';

interface ErrorScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  handlePriceRowLayout: (event: LayoutChangeEvent) => void;
}

/** Brings the first invalid field into view after each refused submission. */
export function useScrollToError({ refusedFieldNames }: VisitFormState): ErrorScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const priceRowOffset = useRef(0);

  useEffect(() => {
    function isAnyRefused(...fieldNames: string[]): boolean {
      return fieldNames.some((name) => refusedFieldNames.includes(name));
    }

    if (isAnyRefused('stars', 'menuItem')) scrollRef.current?.scrollTo({ y: 0 });
    else if (isAnyRefused('priceText', 'visitedAtMs')) scrollRef.current?.scrollTo({ y: priceRowOffset.current });
    else if (isAnyRefused('comment')) scrollRef.current?.scrollToEnd();
  }, [refusedFieldNames]);

  function handlePriceRowLayout(event: LayoutChangeEvent): void {
    priceRowOffset.current = event.nativeEvent.layout.y;
  }

  return { scrollRef, handlePriceRowLayout };
}
