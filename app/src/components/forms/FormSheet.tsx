import type { ReactNode } from 'react';
import { Sheet } from '../overlays/Sheet';
import { confirmDiscard } from './useDiscardConfirmation';
import type { SheetVisibility } from './useFormSheet';

interface FormSheetProps extends SheetVisibility {
  title: string;
  hasChanges: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet that asks before it discards changes. */
export function FormSheet({ hasChanges, onClose, ...sheetProps }: FormSheetProps): ReactNode {
  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  return <Sheet {...sheetProps} isDraggable={false} onClose={requestClose} />;
}
