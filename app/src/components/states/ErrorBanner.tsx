import { getErrorCode } from '@drehpunkt/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translateError';
import { Banner } from '../display/Banner';
import { useErrorAnnouncement } from './useErrorAnnouncement';

/** Shows why an action failed, and nothing without an error. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactNode {
  const { t } = useTranslation();
  useErrorAnnouncement(error);
  if (!error) return null;

  return (
    <Banner
      tone="danger"
      icon={getErrorCode(error) === 'offline' ? WifiOff : TriangleAlert}
      message={translateError(t, error)}
      action={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
