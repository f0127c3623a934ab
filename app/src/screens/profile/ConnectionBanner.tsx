import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../api/deviceState';
import type { QueryState } from '../../api/queryState';
import { Banner } from '../../components/display/Banner';
import { StaleDataBanner } from '../../components/states/StaleDataBanner';
import { useQueuedVisits } from '../../sync/useVisitQueue';

interface ConnectionBannerProps {
  query: QueryState<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** Offline with queued visits, it says that they will be sent. Otherwise it states the age of stale data. */
export function ConnectionBanner({ query, style }: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasQueuedVisits = useQueuedVisits().length > 0;

  if (!isOnline && hasQueuedVisits) {
    return (
      <Banner icon={WifiOff} title={t('common.offline.title')} message={t('profile.history.offline')} style={style} />
    );
  }
  return query.data === undefined ? null : <StaleDataBanner query={query} style={style} />;
}
