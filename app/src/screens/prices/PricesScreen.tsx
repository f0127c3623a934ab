import { GERMANY_AREA_ID, parseAreaId } from '@drehpunkt/domain';
import { useIsFocused } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePriceArea } from '../../api/priceIndex';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useBackHandler } from '../../components/overlays/useBackHandler';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryStates } from '../../components/states/QueryStates';
import { Skeleton, TitleSkeleton } from '../../components/states/Skeleton';
import { useStackNavigation, type TabScreenProps } from '../../routes';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { AreaContent } from './AreaContent';
import { getAreaPath } from './areaPath';
import { PricesHeader } from './PricesHeader';

export function PricesScreen({ navigation, route }: TabScreenProps<'Prices'>): ReactNode {
  const isFocused = useIsFocused();
  const reference = parseAreaId(route.params?.areaId ?? GERMANY_AREA_ID);
  const query = usePriceArea(reference, isFocused);
  const path = getAreaPath(reference, query.data);
  const parentId = path.ancestors.at(-1)?.id;
  const openArea = (areaId?: string): void => navigation.setParams({ areaId });

  useBackHandler(parentId !== undefined, () => openArea(parentId));

  return (
    <Screen isScrollable={false} header={<PricesHeader path={path} area={query.data} onOpenArea={openArea} />}>
      <QueryStates
        key={reference.id}
        query={query}
        layout="list"
        skeleton={<AreaSkeleton />}
        isEmpty={(area) => reference.level !== 'shop' && area.ranking.length === 0}
        emptyState={<NoShopsState />}
      >
        {(area) => <AreaContent area={area} reference={reference} query={query} onOpenArea={openArea} />}
      </QueryStates>
    </Screen>
  );
}

function AreaSkeleton(): ReactNode {
  return (
    <>
      <Card gap="md">
        <Skeleton width="45%" height={44} />
        <Skeleton width="75%" height={12} />
        <Skeleton height={168} radius="field" />
      </Card>
      <Skeleton height={24} width="40%" />
      {Array.from({ length: 4 }, (_, index) => (
        <Row key={index}>
          <TitleSkeleton />
          <Skeleton width={64} height={16} />
        </Row>
      ))}
    </>
  );
}

function NoShopsState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();

  return (
    <EmptyState artwork="doner" icon={ChartLine} title={t('prices.sparse.title')} message={t('prices.empty.message')}>
      <Button label={t('prices.empty.addShop')} onPress={() => requireSignIn(() => navigation.navigate('AddShop'))} />
      <Button
        variant="plain"
        label={t('prices.openMap')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
      />
    </EmptyState>
  );
}
