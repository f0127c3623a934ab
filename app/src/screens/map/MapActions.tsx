import { createBoundsAround, type ShopGrid } from '@drehpunkt/domain';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMapCenter, getVisibleRadiusMeters, moveCamera, setMapMode, showGermanyOnMap } from '../../catalog/mapStore';
import type { CatalogQuery } from '../../catalog/useCatalog';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/layout/Row';
import { useStackNavigation } from '../../routes';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { useLocateUser } from './useLocateUser';
import { useOverlayStyles } from './useOverlayStyles';

const ZOOM_OUT_FACTOR = 5;
const MAX_ZOOM_OUT_RADIUS_METERS = 100_000;

function zoomOut(): void {
  const radiusMeters = getVisibleRadiusMeters() * ZOOM_OUT_FACTOR;
  // An area this large without a shop lies abroad.
  if (radiusMeters > MAX_ZOOM_OUT_RADIUS_METERS) showGermanyOnMap();
  else moveCamera(createBoundsAround(getMapCenter(), radiusMeters));
}

const AddShopButton = memo(function AddShopButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();

  function openAddShop(): void {
    requireSignIn(() => navigation.navigate('AddShop', { position: getMapCenter() }));
  }

  return <IconButton variant="floating" icon={MapPinPlus} label={t('map.addShop')} onPress={openAddShop} />;
});

const LocateButton = memo(function LocateButton(): ReactNode {
  const { t } = useTranslation();
  const locateUser = useLocateUser();
  return <IconButton variant="floating" icon={LocateFixed} label={t('map.locate')} onPress={locateUser} />;
});

interface MapActionsProps {
  grid: ShopGrid;
  catalog: CatalogQuery;
}

function ShopCountButton({ grid, catalog }: MapActionsProps): ReactNode {
  const { t } = useTranslation();
  const buttonProps = { variant: 'inverse', isCompact: true, style: styles.countButton } as const;
  const isEmpty = grid.shopCount === 0;

  if (isEmpty && !catalog.isLoading) {
    return catalog.data && <Button {...buttonProps} icon={ZoomOut} label={t('map.zoomOut')} onPress={zoomOut} />;
  }
  const label = isEmpty ? t('map.loading') : t('map.shopCount', { count: grid.matchCount });
  return <Button {...buttonProps} icon={List} label={label} isLoading={isEmpty} onPress={() => setMapMode('list')} />;
}

export function MapActions(props: MapActionsProps): ReactNode {
  const overlayStyles = useOverlayStyles();
  return (
    <Row gap="sm" justify="space-between" style={overlayStyles.row}>
      <AddShopButton />
      <ShopCountButton {...props} />
      <LocateButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  countButton: { flexShrink: 1 },
});
