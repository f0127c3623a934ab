import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PushState {
  /** Android 13 reports `denied` before the first prompt, so the permission does not tell whether it was requested. */
  hasPrompted: boolean;
  /** What the server may hold for this device. It outlives a sign-out until the server has removed the token. */
  registration: { userId: string; token: string } | null;
  /** Not persisted, so each launch registers again and restores a token that the server has dropped. */
  isConfirmed: boolean;
}

export const usePushStore = create<PushState>()(
  persist((): PushState => ({ hasPrompted: false, registration: null, isConfirmed: false }), {
    name: 'push',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ hasPrompted, registration }) => ({ hasPrompted, registration }),
    skipHydration: true,
  }),
);
