import { useState } from 'react';

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

interface FormSheetState<Target> {
  /** What the form edits. It stays set while the sheet closes. */
  target?: Target;
  /** The form's `key`, so that each opening starts with fresh values. */
  openCount: number;
  visibility: SheetVisibility;
  openSheet: (target?: Target) => void;
}

export function useFormSheet<Target = undefined>(): FormSheetState<Target> {
  const [target, setTarget] = useState<Target>();
  const [openCount, setOpenCount] = useState(0);
  const [closeCount, setCloseCount] = useState(0);

  function openSheet(nextTarget?: Target): void {
    setTarget(nextTarget);
    setOpenCount(openCount + 1);
  }

  // A slow save of an earlier opening must not close the form that the user has opened since.
  function closeSheet(): void {
    setCloseCount((count) => Math.max(count, openCount));
  }

  return { target, openCount, openSheet, visibility: { isOpen: openCount > closeCount, onClose: closeSheet } };
}
