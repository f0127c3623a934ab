import type { Shop } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnerFigures } from '../../../api/owner';
import { StatsCard } from '../../../components/display/StatsCard';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import { LoadingState } from '../../../components/states/LoadingState';
import { Skeleton } from '../../../components/states/Skeleton';
import { StaleDataBanner } from '../../../components/states/StaleDataBanner';
import { useFormatters } from '../../../i18n/formatters';

export function ShopFigures({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatRating } = useFormatters();
  const query = useOwnerFigures(shop.id);

  if (!query.data) {
    if (query.error) return <ErrorBanner error={query.error} onRetry={query.refetch} />;
    return (
      <LoadingState>
        <Skeleton height={72} radius="card" />
      </LoadingState>
    );
  }
  return (
    <>
      <StaleDataBanner query={query} />
      <StatsCard
        stats={[
          { label: t('owner.dashboard.rating'), value: shop.ratingCount > 0 ? formatRating(shop.ratingAvg) : '–' },
          { label: t('owner.dashboard.recentVisits'), value: formatCount(query.data.recentVisitCount) },
          { label: t('owner.dashboard.watchers'), value: formatCount(query.data.watcherCount) },
        ]}
      />
    </>
  );
}
