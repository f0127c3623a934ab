import type { ShopGrid, ShopSummary } from '@drehpunkt/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CatalogQuery } from '../../catalog/useCatalog';
import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { MAP_LOGO_HEIGHT_DP } from '../../services/map';
import { SPACING } from '../../theme';
import { NoMatchActions } from './filters/NoMatchActions';
import { useVisibleShops } from './filters/useVisibleShops';
import { MapActions } from './MapActions';
import { MapHeader } from './MapHeader';
import { MapNotices } from './MapNotices';
import { RecommendationsButton } from './recommendations/RecommendationsButton';
import { ShopLink } from './ShopLink';
import { useOverlayStyles } from './useOverlayStyles';

const RecommendationsRow = memo(function RecommendationsRow(): ReactNode {
  const overlayStyles = useOverlayStyles();
  return (
    <Row justify="flex-end" style={overlayStyles.row}>
      <RecommendationsButton />
    </Row>
  );
});

function NoMatchCard(): ReactNode {
  const { t } = useTranslation();
  const overlayStyles = useOverlayStyles();
  const { shops } = useVisibleShops();
  return (
    <Card gap="md" style={overlayStyles.card}>
      <AppText variant="bodyStrong" aria-live="polite" isCentered>
        {t('map.noMatch')}
      </AppText>
      <NoMatchActions shops={shops} isCompact />
    </Card>
  );
}

interface MapOverlayProps {
  grid: ShopGrid;
  catalog: CatalogQuery;
  selectedShop: ShopSummary | null;
  onOpenShop: (shop: ShopSummary) => void;
}

/** Everything that floats over the map. */
export function MapOverlay({ grid, catalog, selectedShop, onOpenShop }: MapOverlayProps): ReactNode {
  const overlayStyles = useOverlayStyles();
  const insets = useSafeAreaInsets();
  const hasNoMatch = grid.shopCount > 0 && grid.matchCount === 0 && !selectedShop;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + SPACING.sm }]}>
      <MapHeader />
      <MapNotices catalog={catalog} />
      <View style={styles.footer}>
        {!selectedShop && !hasNoMatch && <RecommendationsRow />}
        {hasNoMatch ? <NoMatchCard /> : <MapActions grid={grid} catalog={catalog} />}
        {selectedShop && (
          <Card style={overlayStyles.card}>
            <ShopLink shop={selectedShop} onPress={onOpenShop} />
          </Card>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { gap: SPACING.sm, paddingBottom: MAP_LOGO_HEIGHT_DP, pointerEvents: 'box-none' },
  footer: { marginTop: 'auto', gap: SPACING.md, pointerEvents: 'box-none' },
});
