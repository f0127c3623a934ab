import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Kept after the answer, so that the sheet has content while it closes. */
  confirmation: Confirmation | null;
  resolveAnswer: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>()(() => ({ confirmation: null, resolveAnswer: null }));

/** Opens the confirmation sheet and resolves with the user's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolveAnswer) => useConfirmationStore.setState({ confirmation, resolveAnswer }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolveAnswer?.(isConfirmed);
  useConfirmationStore.setState({ resolveAnswer: null });
}
