import { getErrorCode } from '@drehpunkt/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../api/deviceState';
import type { QueryState } from '../../api/queryState';
import { useNow } from '../../catalog/useNow';
import { useFormatters } from '../../i18n/formatters';
import { Banner } from '../display/Banner';

interface StaleDataBannerProps {
  query: Omit<QueryState<unknown>, 'data'>;
  style?: StyleProp<ViewStyle>;
}

/** States the age of cached content while the device is offline or after a failed refresh. */
export function StaleDataBanner({ query, style }: StaleDataBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return null;

  const isUnreachable = !isOnline || getErrorCode(query.error) === 'offline';
  return (
    <Banner
      icon={isUnreachable ? WifiOff : TriangleAlert}
      title={isUnreachable ? t('common.offline.title') : t('common.refreshFailed')}
      message={t('common.dataAge', { age: formatAge(query.dataUpdatedAt, now) })}
      action={isOnline ? { label: t('common.actions.retry'), onPress: query.refetch } : undefined}
      style={style}
    />
  );
}
