import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../../i18n/i18n';
import { translateError } from '../../i18n/translateError';
import type { Action } from '../controls/TextButton';

export interface Toast {
  message: string;
  action?: Action;
  /** Only the map has a top edge: it renders the toast in place of its banners. */
  edge: 'top' | 'bottom';
}

export const useToastStore = create<{ toast: Toast | null }>()(() => ({ toast: null }));

export function showToast(message: string, options: Partial<Omit<Toast, 'message'>> = {}): void {
  useToastStore.setState({ toast: { message, edge: 'bottom', ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(i18n.t, error));
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
