import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Appearance, I18nManager, Platform, Share } from 'react-native';
import type { HapticType, SystemService } from '../services/system';

const HAPTICS: Record<HapticType, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

// By default NetInfo polls a Google server to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeSystem: SystemService = {
  watchConnectivity: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

  async shareText(message) {
    await Share.share({ message });
  },

  openSettings: () => Linking.openSettings(),

  async openDirections({ lat, lng }, name) {
    // In a geo URI, parentheses delimit the label.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    const url =
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}(${label})`;
    await Linking.openURL(url);
  },

  triggerHaptic: (type) => void HAPTICS[type](),

  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

  setLayoutDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },

  reloadApp: () => reloadAppAsync(),
};
