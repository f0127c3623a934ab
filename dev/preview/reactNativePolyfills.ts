// Supplies the parts of React Native that react-native-web lacks.
import { BackHandler, I18nManager, TextInput } from 'react-native';

export const DIRECTION_STORAGE_KEY = 'preview.direction';

const isRTL = localStorage.getItem(DIRECTION_STORAGE_KEY) === 'rtl';
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });

// The text field of @gorhom/bottom-sheet asks for the focused input, and for its own node as if it were a scroll view.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(prototype, {
    getScrollableNode(this: HTMLElement): HTMLElement {
      return this;
    },
  });
}

// The Escape key acts as Android's back button.
const backListeners = new Set<() => boolean>();
Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: () => boolean) {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  },
});
document.addEventListener('keyup', (event) => {
  if (event.key === 'Escape') [...backListeners].reverse().some((listener) => listener());
});
