import { getErrorCode } from '@drehpunkt/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translateError';
import { Banner } from '../display/Banner';
import { useErrorAnnouncement } from './useErrorAnnouncement';

interface ErrorBannerProps {
  error: unknown;
  /** For a failed query. A failed write is retried with its own button. */
  onRetry?: () => unknown;
}

/** Shows why a request failed, and nothing without an error. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  useErrorAnnouncement(error);
  if (!error) return null;

  const isOffline = getErrorCode(error) === 'offline';
  const action = onRetry && { label: t('common.actions.retry'), onPress: onRetry };
  if (isOffline && action) {
    return (
      <Banner icon={WifiOff} title={t('common.offline.title')} message={t('common.offline.message')} action={action} />
    );
  }

  return (
    <Banner
      tone="danger"
      icon={isOffline ? WifiOff : TriangleAlert}
      message={translateError(t, error)}
      action={action}
    />
  );
}
