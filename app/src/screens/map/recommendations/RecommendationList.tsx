import { EMPTY_FILTER, MAX_WALKING_MINUTES } from '@drehpunkt/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Moon from 'lucide-react-native/icons/moon';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateShopFilter } from '../../../catalog/filterStore';
import { useUserPosition } from '../../../catalog/locationStore';
import { useMapCenter } from '../../../catalog/mapStore';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/display/Banner';
import { Column } from '../../../components/layout/Column';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryStates } from '../../../components/states/QueryStates';
import { SkeletonRows } from '../../../components/states/Skeleton';
import { StaleDataBanner } from '../../../components/states/StaleDataBanner';
import { useActiveFilters } from '../filters/useActiveFilters';
import { RecommendationCard } from './RecommendationCard';
import { useRecommendations } from './useRecommendations';

interface RecommendationListProps {
  onShopPress: (shopId: string) => void;
  onShowList: () => void;
}

export function RecommendationList({ onShopPress, onShowList }: RecommendationListProps): ReactNode {
  const { t } = useTranslation();
  const userPosition = useUserPosition();
  const mapCenter = useMapCenter();
  const query = useRecommendations(userPosition ?? mapCenter);

  const emptyState = (
    <EmptyState
      artwork="durum"
      icon={Footprints}
      title={t('recommendations.empty.title')}
      message={t('recommendations.empty.message', { minutes: MAX_WALKING_MINUTES })}
      isCompact
    >
      <Button label={t('recommendations.empty.showList')} onPress={onShowList} />
    </EmptyState>
  );

  return (
    <Column gap="md">
      {query.data && <StaleDataBanner query={query} />}
      {!userPosition && <Banner icon={LocateOff} message={t('recommendations.fromMapCenter')} />}
      <ActiveFiltersBanner />
      <QueryStates query={query} layout="section" skeleton={<SkeletonRows rowCount={3} />} emptyState={emptyState}>
        {(recommendations) => (
          <>
            <Explanation isAllClosed={recommendations.some(({ reasons }) => reasons.includes('opensNext'))} />
            {recommendations.map((recommendation, index) => (
              <RecommendationCard
                key={recommendation.shop.id}
                recommendation={recommendation}
                medianCents={query.medianCents}
                isPrimary={index === 0}
                onPress={() => onShopPress(recommendation.shop.id)}
              />
            ))}
          </>
        )}
      </QueryStates>
    </Column>
  );
}

function ActiveFiltersBanner(): ReactNode {
  const { t } = useTranslation();
  const labels = useActiveFilters().map(({ label }) => label);
  if (labels.length === 0) return null;

  const action = { label: t('filters.reset'), onPress: () => updateShopFilter(EMPTY_FILTER) };
  return <Banner icon={SlidersHorizontal} message={labels.join(' · ')} action={action} />;
}

function Explanation({ isAllClosed }: { isAllClosed: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isAllClosed) {
    return (
      <Banner
        tone="accent"
        icon={Moon}
        title={t('recommendations.closed.title')}
        message={t('recommendations.closed.message')}
      />
    );
  }

  return (
    <AppText variant="caption" color="textMuted">
      {t('recommendations.explanation', { minutes: MAX_WALKING_MINUTES })}
    </AppText>
  );
}
