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
  const text =
    isOffline && onRetry
      ? { title: t('common.offline.title'), message: t('common.offline.message') }
      : { message: translateError(t, error) };

  return (
    <Banner
      {...text}
      tone="danger"
      icon={isOffline ? WifiOff : TriangleAlert}
      action={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
