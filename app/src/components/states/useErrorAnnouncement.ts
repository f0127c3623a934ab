import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import { translateError } from '../../i18n/translateError';

/** Has VoiceOver read a new `error`, because `aria-live` has no effect on iOS. */
export function useErrorAnnouncement(error: unknown): void {
  const { t } = useTranslation();
  const message = error ? translateError(t, error) : null;

  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
