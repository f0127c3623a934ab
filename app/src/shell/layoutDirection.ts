import { isRtlLanguage, type Language } from '@drehpunkt/domain';
import { I18nManager } from 'react-native';
import { showToast } from '../components/overlays/toastStore';
import { i18n } from '../i18n/i18n';
import type { SystemService } from '../services/system';
import { useSettingsStore } from '../session/settingsStore';

/** Reloads at most once per change of direction; if the reload had no effect, it asks for a restart. */
export async function applyLayoutDirection(system: SystemService, language: Language): Promise<void> {
  const direction = isRtlLanguage(language) ? 'rtl' : 'ltr';
  system.setLayoutDirection(direction);

  if (I18nManager.isRTL === isRtlLanguage(language)) {
    useSettingsStore.setState({ requestedDirection: null });
  } else if (useSettingsStore.getState().requestedDirection === direction) {
    showToast(i18n.t('common.restartHint'));
  } else {
    // The persist middleware returns the pending storage write, which must finish before the reload.
    await useSettingsStore.setState({ requestedDirection: direction });
    await system.reloadApp();
  }
}
