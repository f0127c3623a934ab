import { isLanguage, type Language, type ThemeSetting } from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type OnboardingStep = 'language' | 'location' | 'permission' | 'complete';

interface DeviceSettings {
  language: Language;
  theme: ThemeSetting;
  onboardingStep: OnboardingStep;
  /** The direction for which the app has already reloaded once. */
  requestedDirection: 'ltr' | 'rtl' | null;
}

export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

/** Settings of this device. For a signed-in user, `language` and `theme` follow the account. */
export const useSettingsStore = create<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      language: getDeviceLanguage(),
      theme: 'system',
      onboardingStep: 'language',
      requestedDirection: null,
    }),
    { name: 'settings', version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
