import type { CatalogShop } from '@drehpunkt/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getMapCenter, getVisibleRadiusMeters, setMapMode, showAreaOnMap } from '../../../catalog/mapStore';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { useStackNavigation } from '../../../routes';
import { useRequireSignIn } from '../../../session/useRequireSignIn';
import { NoMatchActions } from '../filters/NoMatchActions';

const WIDENING_FACTOR = 4;
/** Covers Germany from its centre. */
const MAX_RADIUS_METERS = 450_000;

function widenVisibleArea(): void {
  showAreaOnMap(getMapCenter(), Math.min(getVisibleRadiusMeters() * WIDENING_FACTOR, MAX_RADIUS_METERS));
  setMapMode('list');
}

/** `shops` are those of the visible area before filtering. */
export function EmptyShopList({ shops }: { shops: CatalogShop[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();

  if (shops.length > 0) {
    return (
      <EmptyState artwork="box" title={t('list.noMatch.title')} message={t('list.noMatch.message')}>
        <NoMatchActions shops={shops} />
        <Button label={t('list.widenArea')} variant="plain" onPress={widenVisibleArea} />
      </EmptyState>
    );
  }

  return (
    <EmptyState artwork="plate" icon={MapPinOff} title={t('list.noShops.title')} message={t('list.noShops.message')}>
      <Button label={t('list.widenArea')} onPress={widenVisibleArea} />
      <Button
        label={t('map.addShop')}
        variant="secondary"
        onPress={() => requireSignIn(() => navigation.navigate('AddShop', { position: getMapCenter() }))}
      />
    </EmptyState>
  );
}
