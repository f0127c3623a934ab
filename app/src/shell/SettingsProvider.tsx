import type { Language } from '@drehpunkt/domain';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { i18n } from '../i18n/i18n';
import { useServices } from '../services/appServices';
import type { SystemService } from '../services/system';
import { useSettingsStore } from '../session/settingsStore';
import { ThemeProvider } from '../theme';
import { applyLayoutDirection } from './layoutDirection';

async function applyLanguage(system: SystemService, language: Language): Promise<void> {
  // `changeLanguage` renders every translated component again, even for the current language.
  if (i18n.language !== language) await i18n.changeLanguage(language);
  await applyLayoutDirection(system, language);
}

/** Applies the language and theme settings to everything below it. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const { system, reportError } = useServices();
  const language = useSettingsStore((settings) => settings.language);
  const theme = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => system.setTheme(theme), [system, theme]);

  useEffect(() => {
    applyLanguage(system, language).catch(reportError);
  }, [system, reportError, language]);

  return (
    <ThemeProvider colorScheme={colorScheme} language={language}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
