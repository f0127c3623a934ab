import type { AreaReference, PriceArea } from '@drehpunkt/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Column } from '../../components/layout/Column';
import { ScreenList } from '../../components/layout/ScreenList';
import { Section } from '../../components/layout/Section';
import { NextPageFooter } from '../../components/states/NextPageFooter';
import { useStackNavigation } from '../../routes';
import { AreaSummaryCard } from './AreaSummaryCard';
import { IndexInfoRow } from './IndexInfoRow';
import { OwnCityCard } from './OwnCityCard';
import { RankingRow } from './RankingRow';
import { StateMap } from './stateMap/StateMap';

interface AreaOverviewProps {
  area: PriceArea;
  reference: AreaReference;
  onOpenArea: (areaId: string) => void;
}

export function AreaContent({
  query,
  ...overviewProps
}: AreaOverviewProps & { query: UseInfiniteQueryResult }): ReactNode {
  const { area, onOpenArea } = overviewProps;
  return (
    <ScreenList
      separator="divider"
      data={area.ranking}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <RankingRow entry={item} onOpenArea={onOpenArea} />}
      onRefresh={query.refetch}
      ListHeaderComponent={<AreaOverview {...overviewProps} />}
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}

function AreaOverview({ area, reference, onOpenArea }: AreaOverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Column gap="xs">
      <AreaSummaryCard area={area} level={reference.level} />
      <IndexInfoRow updatedAtMs={area.updatedAtMs} />
      <Column gap="lg">
        {reference.level === 'country' && (
          <>
            <OwnCityCard onOpenArea={onOpenArea} />
            <StateMap ranking={area.ranking} onOpenArea={onOpenArea} />
          </>
        )}
        {reference.level === 'shop' ? (
          <Button
            label={t('prices.openShop')}
            onPress={() => navigation.navigate('ShopDetail', { shopId: reference.shopId })}
          />
        ) : (
          <Section
            title={t(`prices.ranking.${reference.level}`)}
            trailing={
              <AppText variant="caption" color="textMuted">
                {t('prices.ranking.order')}
              </AppText>
            }
          />
        )}
      </Column>
    </Column>
  );
}
