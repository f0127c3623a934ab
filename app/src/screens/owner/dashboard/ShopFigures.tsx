import type { Shop } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnerFigures } from '../../../api/owner';
import { StatsCard } from '../../../components/display/StatsCard';
import { InlineQueryStates } from '../../../components/states/InlineQueryStates';
import { StaleDataBanner } from '../../../components/states/StaleDataBanner';
import { useFormatters } from '../../../i18n/formatters';

export function ShopFigures({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatRating } = useFormatters();
  const query = useOwnerFigures(shop.id);

  return (
    <InlineQueryStates query={query} skeletonHeight={72}>
      {({ recentVisitCount, watcherCount }) => (
        <>
          <StaleDataBanner query={query} />
          <StatsCard
            stats={[
              { label: t('owner.dashboard.rating'), value: shop.ratingCount > 0 ? formatRating(shop.ratingAvg) : '–' },
              { label: t('owner.dashboard.recentVisits'), value: formatCount(recentVisitCount) },
              { label: t('owner.dashboard.watchers'), value: formatCount(watcherCount) },
            ]}
          />
        </>
      )}
    </InlineQueryStates>
  );
}
