import { useEffect, useRef, type RefObject } from 'react';
import type { FieldError } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface NoteFormState {
  errors: { text?: FieldError };
  submitCount: number;
}

/** Returns the `scrollRef` of a Screen that ends with the note, and scrolls there whenever the note is refused. */
export function useScrollToNoteError({
  errors,
  submitCount,
}: NoteFormState): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isNoteInvalid = errors.text !== undefined;

  useEffect(() => {
    if (isNoteInvalid) scrollRef.current?.scrollToEnd();
  }, [isNoteInvalid, submitCount]);

  return scrollRef;
}
