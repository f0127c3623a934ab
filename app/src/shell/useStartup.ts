import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Font from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { i18n } from '../i18n/i18n';
import type { AppServices } from '../services/appServices';
import { usePushStore } from '../session/pushStore';
import { useSessionStore } from '../session/sessionStore';
import { useSettingsStore } from '../session/settingsStore';
import { useWatchlistStore } from '../session/watchlistStore';
import { FONTS } from '../theme/fonts';

async function restoreStoredState(): Promise<void> {
  const stores = [useSettingsStore, useSessionStore, useWatchlistStore, usePushStore];
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
  await i18n.changeLanguage(useSettingsStore.getState().language);
}

/** Returns `true` once fonts, settings and the stored user are loaded. It never waits for the network. */
export function useStartup({ system, reportError }: AppServices): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => system.watchConnectivity((isConnected) => onlineManager.setOnline(isConnected)), [system]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    void Promise.all([Font.loadAsync(FONTS).catch(reportError), restoreStoredState()]).then(() => setIsReady(true));
  }, [reportError]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
