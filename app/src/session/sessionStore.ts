import type { User } from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSettingsStore } from './settingsStore';

type Session = { status: 'guest' } | { status: 'signedIn'; user: User };

/** Persisted, so that an offline launch renders signed in without waiting for Firebase Authentication. */
export const useSessionStore = create<{ session: Session }>()(
  persist((): { session: Session } => ({ session: { status: 'guest' } }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function selectUser({ session }: { session: Session }): User | null {
  return session.status === 'signedIn' ? session.user : null;
}

/** Returns `null` for a guest. */
export function useCurrentUser(): User | null {
  return useSessionStore(selectUser);
}

export function getCurrentUser(): User | null {
  return selectUser(useSessionStore.getState());
}

export function setCurrentUser(user: User): void {
  useSessionStore.setState({ session: { status: 'signedIn', user } });
  useSettingsStore.setState({ language: user.language, theme: user.theme });
}

export function clearCurrentUser(): void {
  useSessionStore.setState({ session: { status: 'guest' } });
}
