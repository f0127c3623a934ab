import { useEffect, useId } from 'react';
import type { ViewProps } from 'react-native';
import { create } from 'zustand';

/** The open sheets and photo viewers, topmost last. */
export const useModalStore = create<{ modalIds: string[] }>()(() => ({ modalIds: [] }));

/**
 * Returns the props of a modal's root view, which screen readers reach only while it is open and topmost.
 * `accessibilityViewIsModal` exists on iOS only, and View declares `aria-modal` but does not implement it.
 */
export function useModalProps(isOpen: boolean): ViewProps {
  const modalId = useId();
  const isCovered = useModalStore(({ modalIds }) => modalIds.slice(0, -1).includes(modalId));

  useEffect(() => {
    if (!isOpen) return undefined;
    useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => useModalStore.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
  }, [isOpen, modalId]);

  const isTopmost = isOpen && !isCovered;
  return { role: 'dialog', accessibilityViewIsModal: isTopmost, 'aria-hidden': !isTopmost };
}
